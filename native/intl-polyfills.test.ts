import { LANGUAGES } from "@lovesprig/locales";

const COUNTS = [0, 1, 2, 21, 100, 1000];

function listPluralForms() {
  return LANGUAGES.map((language) => COUNTS.map((count) => new Intl.PluralRules(language).select(count)));
}

it("gives an engine without Intl.PluralRules the plural forms of every language", () => {
  const { PluralRules } = Intl;
  const expectedForms = listPluralForms();
  Reflect.deleteProperty(Intl, "PluralRules");
  jest.requireActual("./intl-polyfills");
  expect(Intl.PluralRules).not.toBe(PluralRules);
  expect(Intl.PluralRules.supportedLocalesOf([...LANGUAGES])).toHaveLength(LANGUAGES.length);
  expect(listPluralForms()).toEqual(expectedForms);
});
