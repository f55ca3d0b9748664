import { countGraphemes } from "unicode-segmenter/grapheme";
import * as z from "zod";

import { createRuleCheck, type InputRule } from "./input-rules";
import { MAX_CODE_UNITS_PER_GRAPHEME } from "./limits";

/** NUL and unpaired surrogates, neither of which PostgreSQL can store. */
const UNSTORABLE_PATTERN = /[\0\p{Surrogate}]/u;
const LINE_BREAK_PATTERN = /[\r\n\t\u2028\u2029]+/g;
const VISIBLE_PATTERN = /[^\s\p{Default_Ignorable_Code_Point}\p{Control}]/u;
const RIGHT_TO_LEFT_PATTERN =
  /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u200f\u202b\u202e\u2067\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;

export { countGraphemes };

/** The UTF-16 bound is checked first, so an oversized `text` is never segmented. */
export function isWithinLength(text: string, maxLength: number): boolean {
  if (text.length <= maxLength) return true;
  return text.length <= maxLength * MAX_CODE_UNITS_PER_GRAPHEME && countGraphemes(text) <= maxLength;
}

export function isBlank(text: string): boolean {
  return !VISIBLE_PATTERN.test(text);
}

/** Keeps right-to-left `text` from reordering the left-to-right sentence that it is inserted into. */
export function isolateDirection(text: string): string {
  return RIGHT_TO_LEFT_PATTERN.test(text) ? `\u200e\u2068${text}\u2069` : text;
}

export function getUtf8ByteLength(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Accepts 0 to `maxLength` grapheme clusters. */
export function createTextSchema(maxLength: number, baseSchema: z.ZodString = z.string()): z.ZodString {
  return baseSchema.check(
    createRuleCheck("maxLength", (text) => isWithinLength(text, maxLength), { maximum: maxLength }),
    createRuleCheck("storableCharacters", (text) => !UNSTORABLE_PATTERN.test(text)),
  );
}

/** Accepts a non-blank name or title; trims it and replaces pasted line breaks with a space. */
export function createNameSchema(maxLength: number, blankRule: InputRule): z.ZodString {
  const singleLineSchema = z.string().overwrite((text) => text.trim().replace(LINE_BREAK_PATTERN, " "));
  return createTextSchema(maxLength, singleLineSchema).check(createRuleCheck(blankRule, (text) => !isBlank(text)));
}
