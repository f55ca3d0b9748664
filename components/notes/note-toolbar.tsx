import { canReplayNote, type Stroke } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { Icon } from "@/components/ui/icon";
import { useCouple } from "@/hooks/couple/use-couple";
import { useDevice } from "@/hooks/device/use-device";
import { useNoteCommands } from "@/hooks/notes/use-note-commands";
import { useShowError } from "@/hooks/ui/use-show-error";
import { getNoteStatus } from "@/services/notes/note-labels";
import { isUnsent, type ListedNote } from "@/services/notes/note-list";

import { HeartButton } from "./heart-button";
import { RemoveNoteDialog } from "./remove-note-dialog";
import { RoundButton } from "./round-button";
import { SaveButton } from "./save-button";

const ICON_SIZE = 22;

type NoteToolbarProps = { note: ListedNote; onReplay: (strokes: Stroke[]) => void; onRemove: () => void };

/** Must be keyed by the note's id, so that a confirmation never applies to another note. */
export function NoteToolbar({ note, onReplay, onRemove }: NoteToolbarProps): ReactNode {
  const { sharing } = useDevice();
  const { user } = useCouple();
  const { loadStrokes, loadSharedImage } = useNoteCommands(note);
  const showError = useShowError();
  const isMotionReduced = useReducedMotion();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const strokes = useMutation({ mutationFn: loadStrokes, onError: showError });
  const sharedImage = useMutation({ mutationFn: loadSharedImage, onError: showError });
  const isOwn = note.senderId === user.id;

  // Callbacks passed to `mutate` do not run once the user has left this note.
  const replayNote = (): void => strokes.mutate(undefined, { onSuccess: onReplay });
  const shareNote = (): void =>
    sharedImage.mutate(undefined, {
      onSuccess: ({ uri, mimeType }) => void sharing.shareFile(uri, mimeType).catch(showError),
    });

  return (
    <View style={styles.toolbar}>
      {canReplayNote(note) && !note.outboxEntry && !isMotionReduced && (
        <RoundButton caption={t("notes.replay")} isLoading={strokes.isPending} onPress={replayNote}>
          <Icon name="play" size={ICON_SIZE} />
        </RoundButton>
      )}
      <RoundButton
        aria-label={t("notes.shareOrSave")}
        caption={t("common.share")}
        isLoading={sharedImage.isPending}
        onPress={shareNote}
      >
        <Icon name="share" size={ICON_SIZE} />
      </RoundButton>
      <SaveButton note={note} iconSize={ICON_SIZE} />
      {!isOwn && <HeartButton note={note} />}
      {isOwn && getNoteStatus(note) !== "failed" && (
        <RoundButton
          caption={isUnsent(note) ? t("common.cancel") : t("common.delete")}
          onPress={() => setIsConfirmingDeletion(true)}
        >
          <Icon name={isUnsent(note) ? "close" : "trash"} size={ICON_SIZE} color="danger" />
        </RoundButton>
      )}
      {isConfirmingDeletion && (
        <RemoveNoteDialog note={note} onConfirm={onRemove} onClose={() => setIsConfirmingDeletion(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ toolbar: { flex: 1, flexDirection: "row", justifyContent: "space-evenly" } });
