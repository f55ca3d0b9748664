import { describe, expect, it } from "vitest";

import { loadMessages, PLURAL_SUFFIX_PATTERN } from "@/test/support/messages";

import { LANGUAGES, type Language } from "./index";

/** No count reaches a million, where Spanish, French and Portuguese have a further form. */
const MAX_COUNT = 100_000;
const ENGLISH_MESSAGES = loadMessages("en");

function listExpectedKeys(language: Language): string[] {
  const rules = new Intl.PluralRules(language);
  const forms = new Set([...Array(1000).keys(), MAX_COUNT].map((count) => rules.select(count)));
  const keys = [...ENGLISH_MESSAGES.keys()].flatMap((key) =>
    [...forms].map((form) => key.replace(PLURAL_SUFFIX_PATTERN, `_${form}`)),
  );
  return [...new Set(keys)];
}

/** Square brackets mark the part of a message that is shown large. */
function listPlaceholders(text: string): string {
  return [...new Set(text.match(/\{\{.*?\}\}|[[\]{}]/g))].sort().join(" ");
}

describe.each(LANGUAGES)("catalogue %s", (language) => {
  const messages = loadMessages(language);
  const expectedKeys = listExpectedKeys(language);

  it("has every message, in every plural form", () => {
    expect(expectedKeys.filter((key) => !messages.get(key)?.trim())).toEqual([]);
  });

  it("has no message or plural form that is never read", () => {
    expect([...messages.keys()].filter((key) => !expectedKeys.includes(key))).toEqual([]);
  });

  it("has no character that the album or a native strings file would need to escape", () => {
    expect([...messages.values()].filter((text) => /["<>\\]/.test(text))).toEqual([]);
  });

  it("keeps the placeholders of English", () => {
    const mismatches = [...messages].flatMap(([key, text]) => {
      const englishText =
        ENGLISH_MESSAGES.get(key) ?? ENGLISH_MESSAGES.get(key.replace(PLURAL_SUFFIX_PATTERN, "_other")) ?? text;
      const [actual, expected] = [text, englishText].map(listPlaceholders);
      return actual === expected ? [] : [{ key, actual, expected }];
    });
    expect(mismatches).toEqual([]);
  });
});
