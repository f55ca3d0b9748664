import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Banner } from "@/components/ui/banner";
import { SPACING } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/ui/use-announcement";
import { useStore } from "@/hooks/ui/use-store";
import { getCapacityWarning } from "@/services/editor/drawing-capacity";
import type { NoteEditor } from "@/services/editor/NoteEditor";

const NOTICES = {
  sendFailed: {
    icon: "alert-circle",
    color: "danger",
  },
  saveFailed: { icon: "alert-circle", color: "danger" },
  full: { icon: "warning" },
  almostFull: { icon: "warning" },
  textRequired: { icon: "text", color: "primary" },
} as const;

type EditorNoticeProps = { editor: NoteEditor; hasSendFailed: boolean };

/** Floats above the note, because a banner in the layout would resize the note under the finger. */
export function EditorNotice({ editor, hasSendFailed }: EditorNoticeProps): ReactNode {
  const { draft, hasSaveFailed } = useStore(editor.document.state);

  function getNoticeName(): keyof typeof NOTICES | null {
    if (hasSendFailed) return "sendFailed";
    if (hasSaveFailed) return "saveFailed";
    if (draft.kind === "photo" && draft.texts.length === 0 && !draft.pendingInput) return "textRequired";
    return getCapacityWarning(draft.strokes);
  }

  const noticeName = getNoticeName();
  const message = noticeName ? t(`editor.notice.${noticeName}`) : "";
  useAnnouncement(message);
  return noticeName && <Banner {...NOTICES[noticeName]} message={message} style={styles.notice} />;
}

const styles = StyleSheet.create({
  notice: { position: "absolute", top: SPACING.sm, left: SPACING.sm, right: SPACING.sm, pointerEvents: "none" },
});
