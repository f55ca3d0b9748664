import {
  canonicalizeCode,
  foldTypedInput,
  INVITE_CODE_LENGTH,
  pairSchema,
  recoverAccountSchema,
  RECOVERY_KEY_LENGTH,
} from "@lovesprig/core";
import { createTranslator, LANGUAGES, t, type Translate } from "@lovesprig/locales";
import * as z from "zod";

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

const VALUE_MARKER = "%s";

function createSentencePattern(sentence: string, valuePattern: string): RegExp {
  const escapedSentence = foldTypedInput(sentence).replace(/[$()*+.?[\\\]^{|}]/g, "\\$&");
  return new RegExp(escapedSentence.replaceAll(" ", "\\s*").replace(VALUE_MARKER, `(${valuePattern})`), "i");
}

/** Reduces a whole pasted message, in any language, to the value in its sentence. Other input is unchanged. */
function createExtractionSchema(
  formatSentence: (t: Translate) => string,
  valuePattern: string,
  valueLength: number,
): z.ZodString {
  return z.string().overwrite((input) => {
    // A typed value must not load every catalogue.
    if (canonicalizeCode(input).length <= valueLength) return input;
    const foldedInput = foldTypedInput(input);
    const values = LANGUAGES.map(
      (language) =>
        createSentencePattern(formatSentence(createTranslator({ language }).t), valuePattern).exec(foldedInput)?.[1],
    );
    return values.find(Boolean) ?? input;
  });
}

export const joinFormSchema = z.object({
  code: z
    .string()
    .overwrite((input) => findInvitation(input)?.code ?? input)
    .pipe(
      createExtractionSchema(
        (t) => t("couple.invitationCode", { code: VALUE_MARKER }),
        `\\w{${INVITE_CODE_LENGTH}}`,
        INVITE_CODE_LENGTH,
      ),
    )
    .pipe(pairSchema.shape.code),
});

/** Returns null unless `text` names both a code and a server. */
export function parsePastedInvitation(text: string): Invitation | null {
  const code = joinFormSchema.shape.code.safeParse(text).data;
  return findInvitation(text) ?? (code && text.includes("://") ? createInvitation(code, text) : null);
}

export const recoveryFormSchema = recoverAccountSchema.extend({
  recoveryKey: createExtractionSchema(
    (t) => t("account.sharedRecoveryKey", { recoveryKey: VALUE_MARKER }),
    "\\S+",
    RECOVERY_KEY_LENGTH,
  ).pipe(recoverAccountSchema.shape.recoveryKey),
});
