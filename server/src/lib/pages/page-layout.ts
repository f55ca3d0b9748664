import type { Language, Translator } from "@lovesprig/locales";
import { createHash } from "node:crypto";

import { html, Markup } from "./html";
import { DELETION_SCRIPT, JOIN_SCRIPT } from "./page-scripts";
import { PAGE_STYLE } from "./page-style";
import type { PagesConfig } from "../../config";

export const DOCUMENT_NAMES = ["privacy", "terms", "support", "delete-account"] as const;
export type DocumentName = (typeof DOCUMENT_NAMES)[number];
export type PageName = DocumentName | "join";

/** The links between the pages keep `chosenLanguage`. */
export type PageOptions = PagesConfig & Translator & { chosenLanguage?: Language };

const SCRIPT_BY_PAGE: Partial<Record<PageName, string>> = { join: JOIN_SCRIPT, "delete-account": DELETION_SCRIPT };

function formatHashSource(source: string): string {
  return `'sha256-${createHash("sha256").update(source).digest("base64")}'`;
}

/** Allows the pages' own style, scripts and assets, and nothing from another origin. */
export const PAGE_SECURITY_POLICY = [
  "default-src 'none'",
  `style-src ${formatHashSource(PAGE_STYLE)}`,
  `script-src ${Object.values(SCRIPT_BY_PAGE).map(formatHashSource).join(" ")}`,
  ...["img-src", "font-src", "connect-src"].map((directive) => `${directive} 'self'`),
  ...["base-uri", "form-action", "frame-ancestors"].map((directive) => `${directive} 'none'`),
].join("; ");

/** `subject` applies only when `contact` is an email address. */
export function formatContactUrl(contact: string, subject?: string): string {
  if (URL.canParse(contact)) return contact;
  return `mailto:${contact}${subject ? `?subject=${encodeURIComponent(subject)}` : ""}`;
}

/** Every URL is relative, so that the server can stand behind a path prefix. */
export function renderLayout(
  { operatorName, operatorContact, t, language, chosenLanguage }: PageOptions,
  name: PageName,
  content: Markup,
): string {
  const title = t(`pages.${name}.title`);
  const script = SCRIPT_BY_PAGE[name];
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${t("pages.documentTitle", { title })}</title>
        <meta name="description" property="og:description" content="${t(`pages.${name}.summary`)}" />
        <link rel="icon" href="page-assets/logo.png" />
        ${new Markup(`<style>${PAGE_STYLE}</style>`)}
      </head>
      <body>
        <header>
          <img src="page-assets/logo.png" width="96" height="96" alt="" />
          <h1>${title}</h1>
          <p>${t(`pages.${name}.summary`)}</p>
        </header>
        <main>${content}</main>
        <footer>
          <nav>
            ${DOCUMENT_NAMES.map((target) => html`<a href="${target}${chosenLanguage && `?lang=${chosenLanguage}`}">${t(`pages.${target}.link`)}</a>`)}
          </nav>
          ${operatorName && html`<p>${t("pages.operator", { operatorName })}</p>`}
          ${operatorContact && html`<a href="${formatContactUrl(operatorContact)}">${operatorContact}</a>`}
        </footer>
        ${script && new Markup(`<script type="module">${script}</script>`)}
      </body>
    </html>`.source;
}
