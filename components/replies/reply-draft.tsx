import { t } from "@lovesprig/locales";
import { CommonActions, useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Banner } from "@/components/ui/banner";
import { ConfirmDialog } from "@/components/ui/dialog";
import { REPLY_NOTICE_DURATION_MS } from "@/constants/notices";
import { SIZES, SPACING } from "@/constants/theme";
import { useCouple } from "@/hooks/couple/use-couple";
import { useAnnouncement } from "@/hooks/ui/use-announcement";
import { useStore } from "@/hooks/ui/use-store";
import { useTimeout } from "@/hooks/ui/use-timeout";
import type { NoteEditor } from "@/services/editor/NoteEditor";
import { reportUnexpectedError } from "@/services/errors/errors";
import { discardUnusedReply, startReply, wouldReplaceDraft, type ReplyRequest } from "@/services/replies/reply-drafts";

type ReplyNoticeProps = { message: string };

/** Floats below the header for a moment. Touches pass through it. */
function ReplyNotice({ message }: ReplyNoticeProps): ReactNode {
  const top = useSafeAreaInsets().top + SIZES.header + SPACING.sm;
  const [isVisible, setIsVisible] = useState(true);
  useAnnouncement(message);
  useTimeout(() => setIsVisible(false), REPLY_NOTICE_DURATION_MS);
  return isVisible && <Banner icon="chatbubble" color="primary" message={message} style={[styles.notice, { top }]} />;
}

type RequestState = { request: ReplyRequest | undefined; isConfirming: boolean };

type ReplyDraftProps = { editor: NoteEditor; request: ReplyRequest | undefined };

/** Makes the open draft the reply that `request` describes, and asks first if that would replace the user's work. */
export function ReplyDraft({ editor, request }: ReplyDraftProps): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const partnerName = useCouple().couple.partner.displayName;
  const getInitialState = (): RequestState => ({
    request,
    isConfirming: request !== undefined && wouldReplaceDraft(editor, request),
  });
  const [state, setState] = useState(getInitialState);
  if (state.request !== request) setState(getInitialState());

  const { replyToId } = useStore(editor.document.state).draft;

  useEffect(() => {
    if (state.request && !state.isConfirming) startReply(editor, state.request);
  }, [editor, state]);
  useEffect(
    () => navigation.addListener("beforeRemove", () => void discardUnusedReply(editor).catch(reportUnexpectedError)),
    [navigation, editor],
  );

  if (!state.isConfirming)
    return replyToId ? <ReplyNotice key={replyToId} message={t("replies.replyingToPartner", { partnerName })} /> : null;
  return (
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

const styles = StyleSheet.create({
  notice: { position: "absolute", alignSelf: "center", maxWidth: "80%", pointerEvents: "none" },
});
