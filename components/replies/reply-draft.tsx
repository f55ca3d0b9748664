import { t } from "@lovesprig/locales";
import { CommonActions, useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";

import { ConfirmDialog } from "@/components/ui/dialog";
import { useCouple } from "@/hooks/couple/use-couple";
import { useShowToast } from "@/hooks/ui/use-show-toast";
import type { NoteEditor } from "@/services/editor/NoteEditor";
import { reportUnexpectedError } from "@/services/errors/errors";
import { discardUnusedReply, startReply, wouldReplaceDraft, type ReplyRequest } from "@/services/replies/reply-drafts";

type RequestState = { request: ReplyRequest | undefined; isConfirming: boolean };

type ReplyDraftProps = { editor: NoteEditor; request: ReplyRequest | undefined };

/** Makes the open draft the reply that `request` describes, and asks first if that would replace the user's work. */
export function ReplyDraft({ editor, request }: ReplyDraftProps): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const showToast = useShowToast();
  const partnerName = useCouple().couple.partner.displayName;
  const getInitialState = (): RequestState => ({
    request,
    isConfirming: request !== undefined && wouldReplaceDraft(editor, request),
  });
  const [state, setState] = useState(getInitialState);
  if (state.request !== request) setState(getInitialState());

  const applyRequest = useEffectEvent(() => {
    if (request) startReply(editor, request);
    if (editor.document.getDraft().replyToId) showToast(t("replies.replyingToPartner", { partnerName }));
  });
  useEffect(() => {
    if (!state.isConfirming) applyRequest();
  }, [state]);
  useEffect(
    () => navigation.addListener("beforeRemove", () => void discardUnusedReply(editor).catch(reportUnexpectedError)),
    [navigation, editor],
  );

  return (
    state.isConfirming &&
    isFocused && (
      <ConfirmDialog
        isDestructive
        icon="brush"
        title={t("editor.replaceDraftQuestion")}
        message={t("replies.replaceDraftMessage", { partnerName })}
        confirmLabel={t("replies.replaceDraft")}
        cancelLabel={t("editor.keepDraft")}
        onConfirm={() => setState({ request, isConfirming: false })}
        onClose={() => navigation.dispatch(CommonActions.setParams({ reply: undefined }))}
      />
    )
  );
}
