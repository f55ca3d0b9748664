import { INVITE_CODE_LENGTH } from "@lovesprig/core";
import { t } from "@lovesprig/locales";

import { useAccountState } from "@/hooks/account/use-account";
import { useServices } from "@/hooks/services/use-services";
import { useRequestForm, type RequestForm } from "@/hooks/ui/use-request-form";
import { isCodeRefusal, isInviteCode } from "@/services/account/invitation-links";
import { joinFormSchema, parsePastedInvitation } from "@/services/account/shared-messages";

type CodeForm = RequestForm<{ code: string }>;

class CodeFormatError extends Error {}

/**
 * Redeems the partner's code or, before sign-in, stores it for then; either way it calls `onAccept`.
 * A pasted invitation of another server goes to its confirmation instead.
 */
export function useCodeForm(onAccept: () => void): CodeForm {
  const { couple, invitations } = useServices();
  const { isSignedIn, serverUrl } = useAccountState();
  const form: CodeForm = useRequestForm({
    schema: joinFormSchema,
    defaultValues: { code: "" },
    sendRequest: async ({ code }) => {
      const invitation = parsePastedInvitation(form.getValues().code);
      if (invitation && invitation.serverUrl !== serverUrl) return invitations.receiveInvitation(invitation);
      if (isSignedIn) await couple.joinCouple(code);
      else if (serverUrl && isInviteCode(code)) await invitations.acceptInvitation({ code, serverUrl });
      else throw new CodeFormatError(`code: Expected ${INVITE_CODE_LENGTH} characters of CODE_ALPHABET`);
      onAccept();
    },
    describeFailure: (error) =>
      error instanceof CodeFormatError
        ? { fieldName: "code", message: t("onboarding.codeFormat", { length: INVITE_CODE_LENGTH }) }
        : isCodeRefusal(error) && { fieldName: "code" },
  });
  return form;
}
