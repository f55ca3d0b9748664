import * as z from "zod";

export const ERROR_STATUS_BY_CODE = {
  VALIDATION_FAILED: 400,
  SELF_PAIRING: 400,
  UNAUTHORIZED: 401,
  SIGN_IN_FAILED: 401,
  INVALID_SIGNATURE: 401,
  REGISTRATION_CLOSED: 403,
  WRONG_PASSWORD: 403,
  PREMIUM_REQUIRED: 403,
  QUOTA_EXCEEDED: 403,
  NOT_RECIPIENT: 403,
  NOT_SENDER: 403,
  NOT_FOUND: 404,
  CODE_NOT_FOUND: 404,
  NOT_PAIRED: 409,
  USERNAME_TAKEN: 409,
  ALREADY_PAIRED: 409,
  COUPLE_MISMATCH: 409,
  NOTE_ID_CONFLICT: 409,
  CANVAS_FULL: 409,
  CODE_EXPIRED: 410,
  PAYLOAD_TOO_LARGE: 413,
  INVALID_IMAGE: 422,
  MEDIA_NOT_FOUND: 422,
  RATE_LIMITED: 429,
  INTERNAL_ERROR: 500,
  UNAVAILABLE: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS_BY_CODE;

export const SESSION_END_REASONS = ["signedOut", "passwordChanged", "accountDeleted", "expired", "replaced"] as const;
export type SessionEndReason = (typeof SESSION_END_REASONS)[number];

/** A code or reason of a newer version is read as absent. */
export const errorBodySchema = z.object({
  code: z
    .enum(Object.keys(ERROR_STATUS_BY_CODE) as ErrorCode[])
    .optional()
    .catch(undefined),
  message: z.string(),
  /** Accompanies `UNAUTHORIZED` when the server knows why the session ended. */
  reason: z.enum(SESSION_END_REASONS).optional().catch(undefined),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

/** The messages whose exact text is part of the API. */
export const FIXED_ERROR_MESSAGES = {
  SIGN_IN_FAILED: "Sign-in failed, try again",
  CODE_EXPIRED: "Code expired",
  CODE_NOT_FOUND: "Code not found",
  SELF_PAIRING: "You cannot pair with yourself",
} as const satisfies Partial<Record<ErrorCode, string>>;
