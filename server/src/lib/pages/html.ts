import escapeHtml from "escape-html";

/** Markup that `html` inserts unchanged. */
export class Markup {
  constructor(readonly source: string) {}
}

type HtmlValue = Markup | string | false | undefined | HtmlValue[];

function serializeValue(value: HtmlValue): string {
  if (Array.isArray(value)) return value.map(serializeValue).join("");
  return value instanceof Markup ? value.source : escapeHtml(value || "");
}

/** A template tag that escapes every string, and omits `false` and `undefined`. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Markup {
  return new Markup(String.raw({ raw: strings }, ...values.map(serializeValue)));
}
