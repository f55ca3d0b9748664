import { createTranslator, LANGUAGES, resolveLocale, type Language, type Translator } from "@lovesprig/locales";
import type { Request, Response } from "express";

/** The app names the language chosen in Settings with `?lang=`, since the browser's can differ. */
export function getChosenLanguage({ query }: Request): Language | undefined {
  return LANGUAGES.find((language) => language === query.lang);
}

/** Selects the language of `response`, and marks it as depending on `Accept-Language`. */
export function negotiateTranslator(request: Request, response: Response): Translator {
  const locale = resolveLocale(request.acceptsLanguages(), getChosenLanguage(request));
  response.vary("Accept-Language").set("Content-Language", locale.language);
  return createTranslator(locale);
}
