import { isolateDirection } from "@lovesprig/core";
import { createInstance } from "i18next";

import { ENGLISH_CATALOGUE } from "./en";
import { LANGUAGE_DEFINITIONS } from "./languages";
import type { Translate } from "./message-types";
import type { Locale } from "./resolve-locale";

export { LANGUAGE_DEFINITIONS, LANGUAGES, type Language } from "./languages";
export type { Translate } from "./message-types";
export { resolveLocale, type Locale } from "./resolve-locale";

const NAMESPACE = "translation";

const i18n = createInstance();
void i18n.init({
  lng: "en",
  fallbackLng: "en",
  load: "currentOnly",
  initAsync: false,
  resources: { en: { [NAMESPACE]: ENGLISH_CATALOGUE } },
  // Messages are plain text, so a value needs no HTML escaping.
  interpolation: { escape: (value) => isolateDirection(String(value)) },
});

export type Translator = Locale & { t: Translate };

/** For code that serves several languages at once, such as the server. The app uses `t`. */
export function createTranslator({
  language,
  formatTag = language,
}: Pick<Locale, "language"> & Partial<Locale>): Translator {
  if (!i18n.hasResourceBundle(language, NAMESPACE))
    i18n.addResourceBundle(language, NAMESPACE, LANGUAGE_DEFINITIONS[language].createCatalogue());
  return {
    language,
    formatTag,
    t: (key, ...[values]) =>
      i18n.t(key as string, { ...values, lng: language, locale: formatTag } as Record<string, unknown>),
  };
}

let activeTranslator = createTranslator({ language: "en", formatTag: "en-US" });

export function getActiveLocale(): Locale {
  return activeTranslator;
}

/** An equal `locale` has no effect, so the result of `getActiveLocale` can be compared by identity. */
export function setActiveLocale(locale: Locale): void {
  if (locale.language !== activeTranslator.language || locale.formatTag !== activeTranslator.formatTag)
    activeTranslator = createTranslator(locale);
}

/** Returns the message of `key` in the active locale. Never call it at module scope, which would fix the language. */
export const t: Translate = (key, ...values) => activeTranslator.t(key, ...values);

/** For a `key` that is derived from data, and may have no message. */
export function findMessage<Key extends string>(key: Key): string | undefined {
  return i18n.exists(key) ? i18n.t(key as string, { lng: activeTranslator.language }) : undefined;
}
