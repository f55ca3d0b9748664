/** Alphabet of invite codes and recovery keys. */
export const CODE_ALPHABET = "ABCDEFGHIJKLMNOPQRSTUVWXYZ23456789";

const SEPARATOR_PATTERN = /[\s\p{Dash}\p{Default_Ignorable_Code_Point}]/gu;

/** Maps a typed or pasted invite code or recovery key to its stored form. NFKC folds full-width input. */
export function canonicalizeCode(input: string): string {
  return input.normalize("NFKC").replace(SEPARATOR_PATTERN, "").toUpperCase().replace(/0/g, "O").replace(/1/g, "I");
}

/** Inserts a hyphen after every fourth character of `key`. */
export function formatRecoveryKey(key: string): string {
  return key.replace(/(.{4})(?=.)/g, "$1-");
}
