import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CommentMark } from "@/components/replies/comment-bubble";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { MAX_FONT_SCALE, SPACING, type ColorName } from "@/constants/theme";
import { getNoteStatus, getStatusLabel, type NoteStatus } from "@/services/notes/note-labels";
import type { ListedNote } from "@/services/notes/note-list";

import { AnimatedHeart } from "./animated-heart";
import { UploadProgressBar } from "./upload-progress-bar";

const ICON_SIZE = 16;

export const STATUS_APPEARANCES: Record<NoteStatus, { icon: IconName; color: ColorName }> = {
  queued: { icon: "time", color: "warning" },
  uploading: { icon: "arrow-up-circle", color: "textMuted" },
  sent: { icon: "checkmark", color: "textMuted" },
  seen: { icon: "checkmark-done", color: "success" },
  failed: { icon: "alert-circle", color: "danger" },
};

type StatusLabelProps = { note: ListedNote; hasIcon?: boolean; hasCommentMark?: boolean };

/** The delivery state of the user's own note, and the partner's heart. */
export function StatusLabel({ note, hasIcon = true, hasCommentMark }: StatusLabelProps): ReactNode {
  const status = getNoteStatus(note);
  const { icon, color } = STATUS_APPEARANCES[status];
  return (
    <View style={styles.container}>
      <View aria-live="polite" style={styles.row}>
        {hasIcon && <Icon name={icon} size={ICON_SIZE} color={color} />}
        <Text
          variant="label"
          color={color}
          numberOfLines={1}
          style={styles.label}
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        >
          {getStatusLabel(status)}
        </Text>
        {/* Always mounted, so that a heart animates when it arrives but not when the screen opens. */}
        <View accessible role="img" aria-label={t("common.hearted")} style={!note.liked && styles.hidden}>
          <AnimatedHeart isFilled={note.liked} size={ICON_SIZE} />
        </View>
        {hasCommentMark && note.comment !== null && <CommentMark comment={note.comment} size={ICON_SIZE} />}
      </View>
      {/* Outside the live region, so that a screen reader does not announce every step. */}
      {status === "uploading" && <UploadProgressBar noteId={note.id} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1 },
  row: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  label: { flexShrink: 1 },
  hidden: { display: "none" },
});
