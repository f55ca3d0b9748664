import { LANGUAGE_DEFINITIONS, type Language } from "@lovesprig/locales";

export const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

function flattenGroup(group: object, prefix: string): [string, string][] {
  return Object.entries(group).flatMap(([key, value]): [string, string][] =>
    typeof value === "string" ? [[prefix + key, value]] : flattenGroup(value, `${prefix}${key}.`),
  );
}

/** Returns every text of `language` by its full key, which includes any plural suffix. */
export function loadMessages(language: Language): Map<string, string> {
  return new Map(flattenGroup(LANGUAGE_DEFINITIONS[language].createCatalogue(), ""));
}
