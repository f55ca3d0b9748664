import { ENGLISH_CATALOGUE } from "./en";
import type { MessageGroup } from "./message-types";
import { createGermanCatalogue } from "./translations/de";
import { createSpanishCatalogue } from "./translations/es";
import { createFrenchCatalogue } from "./translations/fr";
import { createJapaneseCatalogue } from "./translations/ja";
import { createKoreanCatalogue } from "./translations/ko";
import { createPortugueseCatalogue } from "./translations/pt-BR";
import { createChineseCatalogue } from "./translations/zh-Hans";

/** BCP 47 tags, in the order of the list in Settings. No two share a primary subtag. */
export const LANGUAGES = ["de", "en", "es", "fr", "pt-BR", "ja", "ko", "zh-Hans"] as const;
export type Language = (typeof LANGUAGES)[number];

/** `name` is in the language itself. A catalogue is a function, so that it is evaluated only when it is used. */
export const LANGUAGE_DEFINITIONS: Record<Language, { name: string; createCatalogue: () => MessageGroup }> = {
  de: { name: "Deutsch", createCatalogue: createGermanCatalogue },
  en: { name: "English", createCatalogue: () => ENGLISH_CATALOGUE },
  es: { name: "Español", createCatalogue: createSpanishCatalogue },
  fr: { name: "Français", createCatalogue: createFrenchCatalogue },
  "pt-BR": { name: "Português (Brasil)", createCatalogue: createPortugueseCatalogue },
  ja: { name: "日本語", createCatalogue: createJapaneseCatalogue },
  ko: { name: "한국어", createCatalogue: createKoreanCatalogue },
  "zh-Hans": { name: "简体中文", createCatalogue: createChineseCatalogue },
};
