import { foldTypedInput, INVITE_CODE_LENGTH, pairSchema, recoverAccountSchema } from "@lovesprig/core";
import { z } from "zod";

const INVITE_CODE_PREFIX = "My code is";
const RECOVERY_KEY_PREFIX = "Recovery key:";

/** Pass `serverUrl` when the partner has to enter it: both accounts must be on one server. */
export function formatInvitation(code: string, serverUrl: string | null): string {
  const invitation = `Pair with me on Lovesprig! ${INVITE_CODE_PREFIX} ${code}`;
  return serverUrl ? `${invitation}\nOur server is ${serverUrl}` : invitation;
}

/** Recovery needs the username too, and there is no email address to look it up by. */
export function formatRecoveryMessage(recoveryKey: string, username: string | null): string {
  return ["Lovesprig", username && `Username: ${username}`, `${RECOVERY_KEY_PREFIX} ${recoveryKey}`]
    .filter(Boolean)
    .join("\n");
}

/** Reduces a whole pasted message to the first capture group of `pattern`, and leaves other input unchanged. */
function createExtractionSchema(pattern: string): z.ZodString {
  return z.string().overwrite((input) => new RegExp(pattern, "i").exec(foldTypedInput(input))?.[1] ?? input);
}

export const joinFormSchema = z.object({
  code: createExtractionSchema(`${INVITE_CODE_PREFIX}\\s+(\\w{${INVITE_CODE_LENGTH}})`).pipe(pairSchema.shape.code),
});

export const recoveryFormSchema = recoverAccountSchema.extend({
  recoveryKey: createExtractionSchema(`${RECOVERY_KEY_PREFIX}\\s*(\\S+)`).pipe(recoverAccountSchema.shape.recoveryKey),
});
