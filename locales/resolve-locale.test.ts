import fc from "fast-check";
import { expect, it } from "vitest";

import { resolveLocale } from "./resolve-locale";

it.each([
  [["en-US"], null, "en", "en-US"],
  [["en-AU", "de-DE"], null, "en", "en-AU"],
  [["it-IT", "de-CH"], null, "de", "de-CH"],
  [["it-IT"], null, "en", "en-GB"],
  [["vi-US"], null, "en", "en-US"],
  [[], null, "en", "en-GB"],
  [["es-419"], null, "es", "es-419"],
  [["pt-PT"], null, "pt-BR", "pt-PT"],
  [["pt"], null, "pt-BR", "pt-BR"],
  [["zh_cn"], null, "zh-Hans", "zh-Hans-CN"],
  [["zh-Hans-HK"], null, "zh-Hans", "zh-Hans-HK"],
  [["zh-TW", "zh-Hant-US", "ja"], null, "ja", "ja"],
  [["fr-CA-u-fw-mon-mu-celsius"], null, "fr", "fr-CA"],
  [["en-US"], "ko", "ko", "ko"],
  [["en-US", "de-AT"], "de", "de", "de-AT"],
  [["de-DE"], "en", "en", "en-GB"],
] as const)("resolves %j with the choice %s to %s, formatted as %s", (tags, chosenLanguage, language, formatTag) => {
  expect(resolveLocale(tags, chosenLanguage)).toEqual({ language, formatTag });
});

it("gives a tag that Intl accepts for any input", () => {
  const tagArbitrary = fc.tuple(fc.constantFrom("", "en", "zh-", "pt_"), fc.string()).map((parts) => parts.join(""));
  fc.assert(
    fc.property(fc.array(tagArbitrary), (tags) => {
      expect(Intl.DateTimeFormat.supportedLocalesOf(resolveLocale(tags).formatTag)).toHaveLength(1);
    }),
  );
});
