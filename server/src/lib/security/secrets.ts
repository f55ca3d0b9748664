import { CODE_ALPHABET, foldTypedInput } from "@lovesprig/core";
import { hash, verify } from "@node-rs/argon2";
import { createHash, randomBytes, randomInt } from "node:crypto";

const TOKEN_BYTES = 32;

export function generateToken(): string {
  return randomBytes(TOKEN_BYTES).toString("base64url");
}

export function generateCode(length: number): string {
  return Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join("");
}

/** SHA-256 suffices for random tokens and recovery keys, which have at least 122 bits of entropy. */
export function hashSecret(secret: string): string {
  return createHash("sha256").update(secret).digest("hex");
}

/** The algorithm defaults to Argon2id; `memoryCost` is in KiB. */
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

export function hashPassword(password: string): Promise<string> {
  return hash(foldTypedInput(password), ARGON2_OPTIONS);
}

/** Version 1.0 hashed a password as it was typed, so a stored hash may be of a keyboard's typographic punctuation. */
function listPasswordForms(password: string): Set<string> {
  const folded = foldTypedInput(password);
  const closeQuotes = (text: string): string => text.replace(/'/g, "’").replace(/"/g, "”").replace(/--/g, "—");
  const withOpeningQuotes = folded.replace(/(?<=^|[\s([{])'/g, "‘").replace(/(?<=^|[\s([{])"/g, "“");
  return new Set([folded, password, closeQuotes(withOpeningQuotes), closeQuotes(folded)]);
}

/** Takes the same time without a `passwordHash`, so that timing does not reveal whether a username exists. */
export async function verifyPassword(passwordHash: string | undefined, password: string): Promise<boolean> {
  for (const form of listPasswordForms(password)) {
    if (!passwordHash) await hashPassword(form);
    else if (await verify(passwordHash, form)) return true;
  }
  return false;
}
