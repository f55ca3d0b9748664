const DIGIT_PATTERN = /\p{Nd}/u;

/** Unicode encodes the digits of each script in order, in adjacent blocks of ten. */
function convertDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DIGIT_PATTERN.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return String(offset % 10);
}

/**
 * Reverses what keyboards and messengers substitute in a value that must match exactly: full-width forms, the digits
 * of other scripts, typographic quotes and dashes, and invisible characters.
 */
export function foldTypedInput(input: string): string {
  return input
    .normalize("NFKC")
    .replace(/\p{Default_Ignorable_Code_Point}/gu, "")
    .replace(/(?![0-9])\p{Nd}/gu, convertDigit)
    .replace(/[‘’‚‛ʼ‹›]/g, "'")
    .replace(/[“”„‟«»]/g, '"')
    .replace(/—/g, "--")
    .replace(/\p{Dash}/gu, "-")
    .replace(/。/g, ".");
}
