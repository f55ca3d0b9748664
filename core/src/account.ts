import { z } from "zod";

import { isValidTimeZone } from "./calendar";
import { canonicalizeCode } from "./codes";
import type { Couple } from "./couple";
import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MAX_PUSH_TOKEN_LENGTH,
  MAX_USERNAME_LENGTH,
  MIN_PASSWORD_LENGTH,
  MIN_PUSH_TOKEN_LENGTH,
  MIN_USERNAME_LENGTH,
} from "./limits";
import type { Instant } from "./scalars";
import { countGraphemes, createNameSchema, createTextSchema } from "./text";
import { foldTypedInput } from "./typed-input";

export const SERVICE_NAME = "lovesprig";

export type User = {
  id: string;
  username: string;
  displayName: string;
  timeZone: string;
  coupleId: string | null;
  notifyNotes: boolean;
  notifyDates: boolean;
  notifyPlant: boolean;
  createdAt: Instant;
};

export type Profile = {
  user: User;
  couple: Couple | null;
  /** The user's most recently dissolved couple. */
  endedCoupleId: string | null;
};

export type SessionResponse = { token: string; user: User };
export type AccountResponse = SessionResponse & { recoveryKey: string };

const USERNAME_LENGTH_MESSAGE = `Use ${MIN_USERNAME_LENGTH} to ${MAX_USERNAME_LENGTH} characters`;

const canonicalUsernameSchema = z.string().overwrite(foldTypedInput).trim().toLowerCase();

export const usernameSchema = canonicalUsernameSchema
  .min(MIN_USERNAME_LENGTH, USERNAME_LENGTH_MESSAGE)
  .max(MAX_USERNAME_LENGTH, USERNAME_LENGTH_MESSAGE)
  .regex(/^[a-z0-9._-]*$/, "Use only letters a–z, digits, dots, hyphens and underscores");

/** NFC makes a password match whether a keyboard composes accents or not. */
const canonicalPasswordSchema = createTextSchema(MAX_PASSWORD_LENGTH, z.string().normalize("NFC"));

export const passwordSchema = canonicalPasswordSchema.refine(
  (password) => countGraphemes(password) >= MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters`,
);

// An existing credential is not checked against the creation rules: a wrong one fails authentication.
const enteredUsernameSchema = createTextSchema(MAX_USERNAME_LENGTH, canonicalUsernameSchema).min(
  1,
  "Enter your username",
);
const enteredPasswordSchema = canonicalPasswordSchema.min(1, "Enter your password");

export const displayNameSchema = createNameSchema(MAX_DISPLAY_NAME_LENGTH, "Enter your name");

export const timeZoneSchema = z
  .string()
  .max(64, { abort: true })
  .refine(isValidTimeZone, "Expected an IANA time zone name");

export const createAccountSchema = z.object({
  username: usernameSchema,
  password: passwordSchema,
  displayName: displayNameSchema,
  timeZone: timeZoneSchema,
});

export const signInSchema = z.object({ username: enteredUsernameSchema, password: enteredPasswordSchema });

export const recoverAccountSchema = z.object({
  username: enteredUsernameSchema,
  recoveryKey: z.string().overwrite(canonicalizeCode).min(1, "Enter your recovery key"),
  password: passwordSchema,
});

export const updateUserSchema = z
  .object({
    displayName: displayNameSchema,
    timeZone: timeZoneSchema,
    notifyNotes: z.boolean(),
    notifyDates: z.boolean(),
    notifyPlant: z.boolean(),
  })
  .partial();

export const changePasswordSchema = z.object({ currentPassword: enteredPasswordSchema, password: passwordSchema });

export const replaceRecoveryKeySchema = z.object({ password: enteredPasswordSchema });

export const setPushTokenSchema = z.object({
  pushToken: z
    .string()
    .min(MIN_PUSH_TOKEN_LENGTH)
    .max(MAX_PUSH_TOKEN_LENGTH)
    .regex(/^[!-~]*$/, "Expected printable ASCII characters without spaces")
    .nullable(),
});

export type CreateAccountRequest = z.infer<typeof createAccountSchema>;
export type SignInRequest = z.infer<typeof signInSchema>;
export type RecoverAccountRequest = z.infer<typeof recoverAccountSchema>;
export type UpdateUserRequest = z.infer<typeof updateUserSchema>;
export type ChangePasswordRequest = z.infer<typeof changePasswordSchema>;
