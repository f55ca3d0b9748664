import { foldTypedInput, INVITE_CODE_LENGTH, pairSchema, recoverAccountSchema } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { z } from "zod";

import { createInvitation, findInvitation, formatWebInvitationLink, type Invitation } from "./invitation-links";

/** The code sentence stays beside the link, because version 1.0.0 reads a pasted code from it. */
export function formatInvitation(invitation: Invitation, hasJoinPage: boolean): string {
  const { code, serverUrl } = invitation;
  return [
    t("couple.invitation", { codeSentence: t("couple.invitationCode", { code }) }),
    hasJoinPage
      ? t("couple.invitationLink", { url: formatWebInvitationLink(invitation) })
      : t("couple.invitationServer", { serverUrl }),
  ].join("\n");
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
  code: z
    .string()
    .overwrite((input) => findInvitation(input)?.code ?? input)
    .pipe(createExtractionSchema(() => t("couple.invitationCode", { code: `(\\w{${INVITE_CODE_LENGTH}})` })))
    .pipe(pairSchema.shape.code),
});

/** Returns null unless `text` names both a code and a server. */
export function parsePastedInvitation(text: string): Invitation | null {
  const code = joinFormSchema.shape.code.safeParse(text).data;
  return findInvitation(text) ?? (code && text.includes("://") ? createInvitation(code, text) : null);
}

export const recoveryFormSchema = recoverAccountSchema.extend({
  recoveryKey: createExtractionSchema(() => t("account.sharedRecoveryKey", { recoveryKey: "(\\S+)" })).pipe(
    recoverAccountSchema.shape.recoveryKey,
  ),
});
