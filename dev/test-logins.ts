export type TestLogin = { username: string; displayName: string };

/** `npm run dev:phone` replaces it with a random one for its database. */
export const TEST_LOGIN_PASSWORD = "lovesprig";

export const PAIRED_LOGINS = [
  { username: "test-maya", displayName: "Maya" },
  { username: "test-theo", displayName: "Theo" },
] as const;

export const PREMIUM_LOGINS = [
  { username: "test-ines", displayName: "Inês" },
  { username: "test-kai", displayName: "Kai" },
] as const;

export const UNPAIRED_LOGINS = [
  { username: "test-noor", displayName: "Noor" },
  { username: "test-jules", displayName: "Jules" },
] as const;

export const TEST_LOGINS: readonly TestLogin[] = [...PAIRED_LOGINS, ...PREMIUM_LOGINS, ...UNPAIRED_LOGINS];
