import { canReplayNote } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ErrorMessage } from "@/components/ui/error-message";
import { Icon, type IconName } from "@/components/ui/icon";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { MAX_FONT_SCALE, OPACITY, RADII, SPACING } from "@/constants/theme";
import { useNoteCommands } from "@/hooks/notes/use-note-commands";
import { createStylesHook } from "@/hooks/ui/use-theme";
import { getErrorMessage } from "@/services/errors/error-messages";
import type { ListedNote } from "@/services/notes/note-list";
import { createContinuation, type ReplyRequest } from "@/services/replies/reply-drafts";

export type ReplyTarget = { routeName: "Canvas" | "Photo"; reply: ReplyRequest };

type ActionTileProps = { icon: IconName; label: string; isLoading?: boolean; disabled?: boolean; onPress: () => void };

function ActionTile({ icon, label, isLoading, disabled, onPress }: ActionTileProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[styles.tile, disabled && styles.disabledTile]}
    >
      <View style={styles.icon}>{isLoading ? <Spinner /> : <Icon name={icon} size={22} />}</View>
      <Text variant="label" color="primary" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
        {label}
      </Text>
    </Touchable>
  );
}

type ReplyActionsProps = { note: ListedNote; onSelect: (target: ReplyTarget) => void };

/** The ways to answer `note` with another note. A photo is never copied, so it has no "Draw on it". */
export function ReplyActions({ note, onSelect }: ReplyActionsProps): ReactNode {
  const styles = useStyles();
  const { loadStrokes } = useNoteCommands(note);
  const { mutate, data, error, isPending } = useMutation({
    mutationFn: async () => createContinuation(note, await loadStrokes()),
    gcTime: 0,
  });
  const reply = { replyToId: note.id };
  const isDrawing = note.kind === "drawing";
  // A copy would lack the fields that this version does not know.
  const needsUpdate = isDrawing && !canReplayNote(note);

  const continueDrawing = (): void =>
    mutate(undefined, {
      onSuccess: (content) => content && onSelect({ routeName: "Canvas", reply: { ...reply, content } }),
    });

  return (
    <>
      <View style={styles.row}>
        {isDrawing && (
          <ActionTile
            icon="color-wand"
            label={t("replies.drawOnIt")}
            isLoading={isPending}
            disabled={needsUpdate}
            onPress={continueDrawing}
          />
        )}
        <ActionTile
          icon="brush"
          label={t("replies.newDrawing")}
          onPress={() => onSelect({ routeName: "Canvas", reply })}
        />
        <ActionTile
          icon="camera"
          label={t("replies.newPhoto")}
          onPress={() => onSelect({ routeName: "Photo", reply })}
        />
      </View>
      {error && <ErrorMessage message={getErrorMessage(error)} />}
      {data === null && <ErrorMessage message={t("replies.tooFullToDrawOn")} />}
      {needsUpdate && (
        <Text variant="caption" color="textMuted">
          {t("replies.updateToDrawOnIt")}
        </Text>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: "row", gap: SPACING.sm },
  tile: {
    flex: 1,
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: 2,
    paddingVertical: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceTint,
  },
  disabledTile: { opacity: OPACITY.disabled },
  icon: { height: SPACING.xl, justifyContent: "center" },
}));
