import { instantSchema } from "@lovesprig/core";
import * as z from "zod";

/** An invitation that was opened on this device, kept through account creation and restarts. */
export const receivedInvitationSchema = z.object({
  code: z.string(),
  serverUrl: z.string(),
  receivedAt: instantSchema,
  /** Whether the user has confirmed the pairing and its server. */
  isAccepted: z.boolean(),
});
export type ReceivedInvitation = z.infer<typeof receivedInvitationSchema>;
