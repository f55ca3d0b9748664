import { FREE_HISTORY_DAYS, NOTE_ASPECT_RATIO } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { MAX_FONT_SCALE, SIZES, SPACING } from "@/constants/theme";
import { useCouple } from "@/hooks/couple/use-couple";
import { useOriginalNote, type OriginalNote } from "@/hooks/replies/use-original-note";
import { createStylesHook } from "@/hooks/ui/use-theme";

import { NoteImage } from "./note-image";

const ICON_BY_STATUS = { deleted: "trash", locked: "lock-closed", unavailable: "arrow-undo" } as const;
const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE.compact } as const;

function describeOriginal(original: OriginalNote, partner: { id: string; displayName: string }): string {
  if (original.status === "locked") return t("replies.original.locked", { dayCount: FREE_HISTORY_DAYS });
  if (original.status !== "found") return t(`replies.original.${original.status}`);
  const { kind, senderId } = original.note;
  return senderId === partner.id
    ? t(`replies.original.partner.${kind}`, { partnerName: partner.displayName })
    : t(`replies.original.own.${kind}`);
}

type OriginalNoteLinkProps = { noteId: string };

/** Opens the note that a reply answers above the reply, so that Back returns to it. */
export function OriginalNoteLink({ noteId }: OriginalNoteLinkProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { partner } = useCouple().couple;
  const original = useOriginalNote(noteId);
  const isDeleted = original.status === "deleted";
  return (
    <Touchable
      disabled={isDeleted}
      onPress={() => navigation.dispatch(StackActions.push("NoteViewer", { noteId }))}
      style={styles.link}
    >
      <View aria-hidden style={styles.thumbnail}>
        {original.status === "found" ? (
          <NoteImage note={original.note} variant="thumbnail" />
        ) : (
          <Icon name={ICON_BY_STATUS[original.status]} size={16} color="textMuted" />
        )}
      </View>
      <View style={styles.labels}>
        <Text variant="caption" color="textMuted" {...TEXT_PROPS}>
          {t("replies.original.heading")}
        </Text>
        <Text variant="label" {...TEXT_PROPS}>
          {describeOriginal(original, partner)}
        </Text>
      </View>
      {!isDeleted && <Icon name="chevron-forward" size={16} color="textMuted" />}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  link: { maxWidth: "100%", minHeight: SIZES.touchTarget, flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  thumbnail: {
    width: 35,
    aspectRatio: NOTE_ASPECT_RATIO,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceTint,
    overflow: "hidden",
  },
  labels: { flexShrink: 1 },
}));
