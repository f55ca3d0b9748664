import * as z from "zod";

/** Kept in secure storage. It names its server, so that the tokens are never sent to another. */
export const sessionSchema = z.object({
  serverUrl: z.string(),
  userId: z.string(),
  token: z.string(),
  pushToken: z.string().nullable(),
  widgetToken: z.string().nullable(),
  /** A new recovery key, kept until the user confirms having saved it. */
  unconfirmedRecoveryKey: z.string().nullable(),
});
export type Session = z.infer<typeof sessionSchema>;
