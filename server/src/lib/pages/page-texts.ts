import { DISSOLVED_RETENTION_DAYS } from "@lovesprig/core";
import escapeHtml from "escape-html";
import { readFile } from "node:fs/promises";
import path from "node:path";

import { html, Markup } from "./html";
import type { DocumentName, PageOptions } from "./page-layout";

const SECTIONS_BY_DOCUMENT = {
  privacy: ["operator", "readers", "storedData", "tracking", "retention", "phone", "rights"],
  terms: ["agreement", "account", "ownership", "conduct", "premium", "availability", "termination"],
  support: ["problem", "abuse"],
  "delete-account": ["deletedData", "beforeDeletion"],
} as const satisfies Record<DocumentName, string[]>;

function readReplacement(directory: string, name: DocumentName): Promise<string | null> {
  return readFile(path.join(directory, `${name}.html`), "utf8").catch((error: NodeJS.ErrnoException) => {
    if (error.code === "ENOENT") return null;
    throw error;
  });
}

/** Returns the operator's HTML fragment for `name`, or the catalogue's text when there is none. */
export async function renderDocumentText({ t, ...config }: PageOptions, name: DocumentName): Promise<Markup> {
  const values = {
    operatorName: config.operatorName ?? t("pages.unnamedOperator"),
    operatorContact: config.operatorContact ?? "",
    dayCount: String(DISSOLVED_RETENTION_DAYS),
  };
  const replacement = config.directory && (await readReplacement(config.directory, name));
  const content = replacement
    ? new Markup(
        replacement.replace(/\{(operatorName|operatorContact)\}/g, (_, key: keyof typeof values) =>
          escapeHtml(values[key]),
        ),
      )
    : SECTIONS_BY_DOCUMENT[name].map(
        (section) =>
          html`<h2>${t(`pages.section.${section}.title`)}</h2>
            <p>${t(`pages.section.${section}.text`, values)}</p>`,
      );
  return html`<article class="card">${content}</article>`;
}
