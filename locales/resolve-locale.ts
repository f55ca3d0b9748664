import { LANGUAGES, type Language } from "./languages";

const TAG_PATTERN = /^([a-z]{2,3})(?:-([a-z]{4}))?(?:-([a-z]{2}|\d{3}))?(?:-|$)/i;
const TRADITIONAL_CHINESE_REGIONS = ["TW", "HK", "MO"];

/** `language` selects the messages, and the BCP 47 tag `formatTag` the formats of dates, times and numbers. */
export type Locale = { language: Language; formatTag: string };

type Preference = { language: Language | undefined; region: string | undefined };

/** Drops extensions, such as Android's `-u-fw-mon`. A malformed `tag` gives neither a language nor a region. */
function parsePreference(tag: string): Preference {
  const [, primarySubtag, script, lowercaseRegion] = TAG_PATTERN.exec(tag.toLowerCase().replaceAll("_", "-")) ?? [];
  const region = lowercaseRegion?.toUpperCase();
  const isTraditionalChinese =
    primarySubtag === "zh" && (script ? script === "hant" : TRADITIONAL_CHINESE_REGIONS.includes(region ?? ""));
  const language = LANGUAGES.find((candidate) => candidate.split("-")[0] === primarySubtag);
  return { language: isTraditionalChinese ? undefined : language, region };
}

/** Selects `chosenLanguage`, or else the first of `preferredTags` that has a catalogue, or else English. */
export function resolveLocale(preferredTags: readonly string[], chosenLanguage?: Language | null): Locale {
  const preferences = preferredTags.map(parsePreference);
  const language = chosenLanguage ?? preferences.find((preference) => preference.language)?.language ?? "en";
  const match = preferences.find((preference) => preference.language === language);
  if (match?.region) return { language, formatTag: `${language.replace(/-[A-Z]{2}$/, "")}-${match.region}` };
  // Plain `en` puts the month first, which most readers outside the US misread.
  if (!match && language === "en") return { language, formatTag: preferences[0]?.region === "US" ? "en-US" : "en-GB" };
  return { language, formatTag: language };
}
