import * as z from "zod";

import { isValidTimeZone } from "./calendar";
import { canonicalizeCode } from "./codes";
import { coupleSchema } from "./couple";
import { createRuleCheck } from "./input-rules";
import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MAX_PUSH_TOKEN_LENGTH,
  MAX_USERNAME_LENGTH,
  MIN_PASSWORD_LENGTH,
  MIN_PUSH_TOKEN_LENGTH,
  MIN_USERNAME_LENGTH,
} from "./limits";
import { instantSchema } from "./scalars";
import { countGraphemes, createNameSchema, createTextSchema } from "./text";
import { foldTypedInput } from "./typed-input";

const MAX_DEVICE_NAME_LENGTH = 60;

export const userSchema = z.object({
  id: z.string(),
  username: z.string(),
  displayName: z.string(),
  timeZone: z.string(),
  coupleId: z.string().nullable(),
  notifyNotes: z.boolean(),
  notifyDates: z.boolean(),
  notifyPlant: z.boolean(),
  createdAt: instantSchema,
});

export const profileSchema = z.object({
  user: userSchema,
  couple: coupleSchema.nullable(),
  /** The user's most recently dissolved couple. */
  endedCoupleId: z.string().nullable().default(null),
  /** The server's API level, which the app thereby also knows offline. */
  apiLevel: z.int().default(1),
});

export const deviceSessionSchema = z.object({
  id: z.string(),
  /** Null when the app that signed in sent none. */
  deviceName: z.string().nullable(),
  createdAt: instantSchema,
  /** Accurate to an hour. */
  lastUsedAt: instantSchema,
  isCurrent: z.boolean(),
});

export const sessionResponseSchema = z.object({ token: z.string(), user: userSchema });
export const accountResponseSchema = sessionResponseSchema.extend({ recoveryKey: z.string() });

export type User = z.infer<typeof userSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type DeviceSession = z.infer<typeof deviceSessionSchema>;
export type SessionResponse = z.infer<typeof sessionResponseSchema>;
export type AccountResponse = z.infer<typeof accountResponseSchema>;

const canonicalUsernameSchema = z.string().overwrite(foldTypedInput).trim().toLowerCase();

export const usernameSchema = canonicalUsernameSchema.check(
  createRuleCheck("lengthRange", ({ length }) => length >= MIN_USERNAME_LENGTH && length <= MAX_USERNAME_LENGTH, {
    minimum: MIN_USERNAME_LENGTH,
    maximum: MAX_USERNAME_LENGTH,
  }),
  createRuleCheck("usernameCharacters", (username) => /^[a-z0-9._-]*$/.test(username)),
);

/** NFC makes a password match whether a keyboard composes accents or not. */
const canonicalPasswordSchema = createTextSchema(MAX_PASSWORD_LENGTH, z.string().normalize("NFC"));

export const passwordSchema = canonicalPasswordSchema.check(
  createRuleCheck("minLength", (password) => countGraphemes(password) >= MIN_PASSWORD_LENGTH, {
    minimum: MIN_PASSWORD_LENGTH,
  }),
);

// An existing credential is not checked against the creation rules: a wrong one fails authentication.
const enteredUsernameSchema = createTextSchema(MAX_USERNAME_LENGTH, canonicalUsernameSchema).check(
  createRuleCheck("usernameRequired", Boolean),
);
const enteredPasswordSchema = canonicalPasswordSchema.check(createRuleCheck("passwordRequired", Boolean));

export const displayNameSchema = createNameSchema(MAX_DISPLAY_NAME_LENGTH, "displayNameRequired");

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
  recoveryKey: z.string().overwrite(canonicalizeCode).check(createRuleCheck("recoveryKeyRequired", Boolean)),
  password: passwordSchema,
});

/** Every request that starts a session can also hold these fields. */
export const deviceFieldsSchema = z.object({
  deviceName: createNameSchema(MAX_DEVICE_NAME_LENGTH, "nameRequired").nullish(),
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
export type DeviceFields = z.infer<typeof deviceFieldsSchema>;
export type UpdateUserRequest = z.infer<typeof updateUserSchema>;
export type ChangePasswordRequest = z.infer<typeof changePasswordSchema>;
