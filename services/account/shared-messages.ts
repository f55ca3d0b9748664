import { foldTypedInput, INVITE_CODE_LENGTH, pairSchema, recoverAccountSchema } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { z } from "zod";

/** Pass `serverUrl` when the partner has to enter it: both accounts must be on one server. */
export function formatInvitation(code: string, serverUrl: string | null): string {
  const invitation = t("couple.invitation", { codeSentence: t("couple.invitationCode", { code }) });
  return serverUrl ? `${invitation}\n${t("couple.invitationServer", { serverUrl })}` : invitation;
}

/** Recovery needs the username too, and there is no email address to look it up by. */
export function formatRecoveryMessage(recoveryKey: string, username: string | null): string {
  return [
    t("common.appName"),
    username && t("account.sharedUsername", { username }),
    t("account.sharedRecoveryKey", { recoveryKey }),
  ]
    .filter(Boolean)
    .join("\n");
}

/** Reduces a whole pasted message to the first capture group of the pattern, and leaves other input unchanged. */
function createExtractionSchema(getPattern: () => string): z.ZodString {
  return z
    .string()
    .overwrite(
      (input) => new RegExp(getPattern().replaceAll(" ", "\\s*"), "i").exec(foldTypedInput(input))?.[1] ?? input,
    );
}

export const joinFormSchema = z.object({
  code: createExtractionSchema(() => t("couple.invitationCode", { code: `(\\w{${INVITE_CODE_LENGTH}})` })).pipe(
    pairSchema.shape.code,
  ),
});

export const recoveryFormSchema = recoverAccountSchema.extend({
  recoveryKey: createExtractionSchema(() => t("account.sharedRecoveryKey", { recoveryKey: "(\\S+)" })).pipe(
    recoverAccountSchema.shape.recoveryKey,
  ),
});
