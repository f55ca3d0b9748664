// Lets a test that names controls in English drive the app in another language.
import type { Language } from "@lovesprig/locales";
import type { Locator, Page } from "@playwright/test";

import { loadMessages } from "../../support/messages";

const PLACEHOLDER_PATTERN = /\{\{(\w+).*?\}\}/g;
const ENGLISH_MESSAGES = loadMessages("en");

type Query = string | RegExp;
type MessagePair = { english: string; translation: string };

function escapePattern(text: string): string {
  return text.replace(/[$()*+.?[\\\]^{|}]/g, "\\$&").replace(/\s/g, "\\s");
}

function createMessagePattern(message: string, getValuePattern: (name: string) => string): string {
  return message
    .split(PLACEHOLDER_PATTERN)
    .map((part, index) => (index % 2 === 0 ? escapePattern(part) : getValuePattern(part)))
    .join("");
}

/** Returns the patterns of the translations of `text`, which is a whole message or a month. */
function translateWholeText(text: string, pairs: MessagePair[], language: Language): string[] {
  if (/^[A-Z][a-z]+ \d{4}$/.test(text))
    return [escapePattern(new Date(`15 ${text}`).toLocaleDateString(language, { month: "long", year: "numeric" }))];
  return pairs.flatMap(({ english, translation }) => {
    const match = new RegExp(`^${createMessagePattern(english, (name) => `(?<${name}>.+)`)}$`).exec(text);
    if (!match) return [];
    return createMessagePattern(translation, (name) => {
      const value = match.groups?.[name];
      return value ? `(${[escapePattern(value), ...translateWholeText(value, pairs, language)].join("|")})` : ".+";
    });
  });
}

/** Returns the patterns of the messages that `pattern` finds, trying each of `values` for their placeholders. */
function translatePartialText(pattern: RegExp, values: string[], pairs: MessagePair[]): string[] {
  const patternsByValue = values.map((value) =>
    pairs
      .filter(({ english }) => pattern.test(english.replace(PLACEHOLDER_PATTERN, value)))
      .map(({ translation }) =>
        createMessagePattern(translation, (name) => (/count$/i.test(name) && /^\d+$/.test(value) ? value : ".+")),
      ),
  );
  return patternsByValue.find(({ length }) => length > 0) ?? [];
}

/** The result also matches what `query` matched, such as a user's own text. */
function translateQuery(query: Query, isExact: boolean, pairs: MessagePair[], language: Language): RegExp {
  const isText = typeof query === "string";
  const source = isText ? escapePattern(query) : query.source;
  const wholePatterns = isText ? translateWholeText(query, pairs, language) : [];
  if (isText && isExact) return new RegExp(`^(${[source, ...wholePatterns].join("|")})$`);
  const text = isText ? query : source;
  // A query can end inside a value, as "Renews on Dec" does, or contain a count.
  const values = [/\d+/, /(?<= )\w+$/].map((valuePattern) => valuePattern.exec(text)?.[0] ?? "…");
  const patterns = [...wholePatterns, ...translatePartialText(new RegExp(source), values, pairs)];
  const anchor = source.startsWith("^") ? "^" : "";
  return new RegExp([source, ...patterns.map((pattern) => anchor + pattern)].join("|"));
}

/** Makes `page`, and every locator derived from it, look for the translations of the texts that it is given. */
export function translateQueries(page: Page, language: Language): void {
  const messages = loadMessages(language);
  const pairs = [...ENGLISH_MESSAGES].map(([key, english]) => ({
    english,
    translation: messages.get(key) ?? messages.get(key.replace(/_one$/, "_other")) ?? english,
  }));
  // Accessibility labels list messages in this way in every language.
  pairs.push({ english: "{{first}}, {{second}}", translation: "{{first}}, {{second}}" });
  const translate = (query: Query, isExact = false) => translateQuery(query, isExact, pairs, language);

  const translateArguments: Record<string, (...parameters: any[]) => unknown[]> = {
    getByRole: (role, options) => [role, { ...options, name: options?.name && translate(options.name, options.exact) }],
    getByText: (query, options) => [translate(query, options?.exact)],
    getByLabel: (query, options) => [translate(query, options?.exact)],
    filter: (options) => [{ ...options, hasText: options.hasText && translate(options.hasText) }],
  };
  function wrapMethods(target: Page | Locator): void {
    for (const name of [...Object.keys(translateArguments), "getByTestId", "locator", "first", "last", "nth"]) {
      const method = Reflect.get(target, name);
      if (!method) continue;
      Reflect.set(target, name, (...parameters: unknown[]) => {
        const locator: Locator = method.apply(target, translateArguments[name]?.(...parameters) ?? parameters);
        wrapMethods(locator);
        return locator;
      });
    }
  }
  wrapMethods(page);
}
