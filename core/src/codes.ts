import { foldTypedInput } from "./typed-input";

/** Alphabet of invite codes and recovery keys. */
export const CODE_ALPHABET = "ABCDEFGHIJKLMNOPQRSTUVWXYZ23456789";

const SEPARATOR_PATTERN = /[\s\p{Punctuation}\p{Symbol}]/gu;

/** Maps a typed or pasted invite code or recovery key to its stored form. */
export function canonicalizeCode(input: string): string {
  return foldTypedInput(input).replace(SEPARATOR_PATTERN, "").toUpperCase().replace(/0/g, "O").replace(/1/g, "I");
}

/** Inserts a hyphen after every fourth character of `key`. */
export function formatRecoveryKey(key: string): string {
  return key.replace(/(.{4})(?=.)/g, "$1-");
}
