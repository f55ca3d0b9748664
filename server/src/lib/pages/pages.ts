import { html, type Markup } from "./html";
import { formatContactUrl, type PageName, type PageOptions, renderLayout } from "./page-layout";
import { renderDocumentText } from "./page-texts";

function renderLinkButton(label: string, url: string | undefined): Markup {
  return html`${url && html`<a class="button secondary" href="${url}">${label}</a>`}`;
}

function renderInvitation({ iosInstallUrl, androidInstallUrl, t }: PageOptions): Markup {
  return html`<section id="invitation" class="card centered" hidden>
      <p class="code"><small>${t("couple.partnersCode")}</small> <strong id="code"></strong></p>
      <a id="open" class="button">${t("pages.join.open")}</a>
    </section>
    <p id="incomplete" class="card centered" hidden>${t("pages.join.incomplete")}</p>
    <noscript><p class="card centered">${t("pages.join.withoutScript")}</p></noscript>
    <section class="card centered">
      <h2>${t("pages.join.installTitle")}</h2>
      <p>${iosInstallUrl || androidInstallUrl ? t("pages.join.installText") : t("pages.join.noInstallLink")}</p>
      ${renderLinkButton(t("pages.join.installIos"), iosInstallUrl)}
      ${renderLinkButton(t("pages.join.installAndroid"), androidInstallUrl)}
    </section>`;
}

function renderReportLinks({ operatorContact, t }: PageOptions): Markup {
  if (!operatorContact) return html`<p class="card centered">${t("pages.support.noContact")}</p>`;
  const links = (["problem", "abuse"] as const).map((kind) =>
    renderLinkButton(
      t(`pages.support.${kind}.action`),
      formatContactUrl(operatorContact, t(`pages.support.${kind}.subject`)),
    ),
  );
  return html`<section class="card">${links}</section>`;
}

function renderDeletionForm({ t }: PageOptions): Markup {
  return html`<form
      id="deletion"
      class="card"
      method="post"
      hidden
      data-refused="${t("pages.delete-account.refused")}"
      data-limited="${t("pages.delete-account.limited", { waitTime: "%s" })}"
      data-unavailable="${t("pages.delete-account.unavailable")}"
    >
      <label>
        ${t("forms.username")}
        <input name="username" autocomplete="username" autocapitalize="none" spellcheck="false" required />
      </label>
      <label>
        ${t("account.password")}
        <input name="password" type="password" autocomplete="current-password" required />
      </label>
      <label class="checkbox"><input type="checkbox" required /> ${t("forms.acknowledgement")}</label>
      <p role="alert"></p>
      <button class="button danger">${t("common.deleteAccount")}</button>
      <small class="centered">${t("pages.delete-account.forgottenPassword")}</small>
    </form>
    <noscript><p class="card centered">${t("pages.delete-account.withoutScript")}</p></noscript>
    <section id="deleted" class="card centered" tabindex="-1" hidden>
      <h2>${t("account.yourAccountWasDeleted")}</h2>
      <p>${t("pages.delete-account.result")}</p>
    </section>`;
}

export async function renderPage(options: PageOptions, name: PageName): Promise<string> {
  const parts = [
    name === "support" && renderReportLinks(options),
    name === "join" ? renderInvitation(options) : await renderDocumentText(options, name),
    name === "delete-account" && renderDeletionForm(options),
  ];
  return renderLayout(options, name, html`${parts}`);
}
