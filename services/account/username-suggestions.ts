import { foldTypedInput, MAX_USERNAME_LENGTH, MIN_USERNAME_LENGTH } from "@lovesprig/core";

const FALLBACK_STEM = "sprig";
/** The Latin letters that Unicode does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  þ: "th",
  ð: "d",
};

export function createUsernameSuffix(): string {
  return String(100 + Math.floor(Math.random() * 900));
}

/** Returns a valid username that ends in `suffix` if `needsSuffix` is set, or if the name alone gives none. */
export function suggestUsername(displayName: string, suffix: string, needsSuffix = false): string {
  const latinName = foldTypedInput(displayName)
    .toLowerCase()
    .normalize("NFD")
    .replace(/[^a-z0-9\s._-]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? "");
  const stem = (latinName.match(/[a-z0-9]+/g) ?? []).join(".").slice(0, MAX_USERNAME_LENGTH - suffix.length);
  return needsSuffix || stem.length < MIN_USERNAME_LENGTH ? (stem || FALLBACK_STEM) + suffix : stem;
}
