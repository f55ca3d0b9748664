import { NOTE_ASPECT_RATIO } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { memo, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { NoteImage } from "@/components/notes/note-image";
import { STATUS_APPEARANCES, StatusLabel } from "@/components/notes/status-label";
import { CommentMark } from "@/components/replies/comment-bubble";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { estimateWidthEm } from "@/constants/text-width";
import { MAX_FONT_SCALE, RADII, SPACING, TEXT_VARIANTS } from "@/constants/theme";
import type { ClockReading } from "@/hooks/device/use-clock";
import { useNoteCaption } from "@/hooks/notes/use-note-caption";
import { useNoteReaction } from "@/hooks/notes/use-note-reaction";
import { createStylesHook } from "@/hooks/ui/use-theme";
import { getNoteStatus, getStatusLabel } from "@/services/notes/note-labels";
import type { ListedNote } from "@/services/notes/note-list";

const FOOTER_HEIGHT = 28;
const BADGE_SIZE = 24;
/** The mean advance in Nunito. */
const LETTER_WIDTH_EM = 0.56;

const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE.compact } as const;

export function getTileHeight(width: number): number {
  return Math.round(width / NOTE_ASPECT_RATIO) + FOOTER_HEIGHT;
}

type NoteTileProps = { note: ListedNote; width: number; clock: ClockReading; onPress: (noteId: string) => void };

export const NoteTile = memo(function NoteTile({ note, width, clock, onPress }: NoteTileProps): ReactNode {
  const styles = useStyles();
  const { isOwn, authorLabel, accessibleName } = useNoteCaption(note, clock);
  const { isSeen, isLiked, comment } = useNoteReaction(note);
  const status = getNoteStatus(note);
  const isNew = !isOwn && !isSeen;
  const fontSize = TEXT_VARIANTS.label.fontSize * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE.compact);
  const fitsStatusText =
    estimateWidthEm(`${authorLabel} ${getStatusLabel(status)}`, LETTER_WIDTH_EM) * fontSize <= width - 2 * SPACING.sm;
  const labelParts = [
    accessibleName,
    isOwn && getStatusLabel(status),
    isNew && t("history.new"),
    isLiked && t("common.hearted"),
    comment && t("replies.commented"),
  ];
  return (
    <Card
      aria-label={labelParts.filter(Boolean).join(". ")}
      onPress={() => onPress(note.id)}
      style={[styles.tile, { width, height: getTileHeight(width) }]}
    >
      <View style={styles.image}>
        <NoteImage note={note} variant="thumbnail" />
        {isNew && (
          <View style={styles.newBadge}>
            <Text variant="label" color="surface" {...TEXT_PROPS}>
              {t("history.new")}
            </Text>
          </View>
        )}
        {isLiked && (
          <View style={[styles.badge, styles.heartBadge]}>
            <Icon name="heart" size={14} />
          </View>
        )}
        {comment !== null && (
          <View aria-hidden style={[styles.badge, styles.commentBadge]}>
            <CommentMark comment={comment} size={14} />
          </View>
        )}
      </View>
      {note.outboxEntry ? (
        <View style={[styles.footer, styles.outboxFooter]}>
          <StatusLabel note={note} />
        </View>
      ) : (
        <View style={[styles.footer, !isOwn && styles.partnerFooter]}>
          <Text variant="label" color={isOwn ? "text" : "primary"} {...TEXT_PROPS} style={styles.senderName}>
            {authorLabel}
          </Text>
          {isOwn && !fitsStatusText && (
            <Icon name={STATUS_APPEARANCES[status].icon} size={16} color={STATUS_APPEARANCES[status].color} />
          )}
          {isOwn && fitsStatusText && (
            <Text variant="caption" color={STATUS_APPEARANCES[status].color} {...TEXT_PROPS}>
              {getStatusLabel(status)}
            </Text>
          )}
        </View>
      )}
    </Card>
  );
});

const useStyles = createStylesHook((colors) => ({
  tile: { padding: 0, borderRadius: RADII.control, overflow: "hidden" },
  image: { flex: 1 },
  footer: {
    height: FOOTER_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  outboxFooter: { paddingHorizontal: 0 },
  partnerFooter: { backgroundColor: colors.surfaceTint },
  senderName: { flex: 1 },
  newBadge: {
    position: "absolute",
    top: SPACING.xs,
    left: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 1,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
  heartBadge: { top: SPACING.xs },
  commentBadge: { bottom: SPACING.xs },
  badge: {
    position: "absolute",
    right: SPACING.xs,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceTint,
  },
}));
