import type { Stroke } from "@lovesprig/core";
import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { HeartButton } from "@/components/notes/heart-button";
import { RemoveNoteDialog } from "@/components/notes/remove-note-dialog";
import { RoundButton } from "@/components/notes/round-button";
import { Icon } from "@/components/ui/icon";
import { useCouple } from "@/hooks/use-couple";
import { useServices } from "@/hooks/use-services";
import { useShowError } from "@/hooks/use-show-error";
import { getSharedNoteImage } from "@/services/notes/note-image-uri";
import { getNoteStatus } from "@/services/notes/note-labels";
import { isUnsent, type ListedNote } from "@/services/notes/note-list";

const ICON_SIZE = 22;

type NoteToolbarProps = { note: ListedNote; onReplay: (strokes: Stroke[]) => void; onRemove: () => void };

/** Must be keyed by the note's id, so that a confirmation never applies to another note. */
export function NoteToolbar({ note, onReplay, onRemove }: NoteToolbarProps): ReactNode {
  const { platform } = useServices();
  const scope = useCouple();
  const showError = useShowError();
  const isMotionReduced = useReducedMotion();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const strokes = useMutation({ mutationFn: () => scope.images.getStrokes(note.id), onError: showError });
  const sharedImage = useMutation({ mutationFn: () => getSharedNoteImage(scope, note), onError: showError });
  const isOwn = note.senderId === scope.user.id;

  // Callbacks passed to `mutate` do not run once the user has left this note.
  const replayNote = (): void => strokes.mutate(undefined, { onSuccess: onReplay });
  const shareNote = (): void =>
    sharedImage.mutate(undefined, {
      onSuccess: ({ uri, mimeType }) => void platform.sharing.shareFile(uri, mimeType).catch(showError),
    });

  return (
    <View style={styles.toolbar}>
      {note.kind === "drawing" && !note.outboxEntry && !isMotionReduced && (
        <RoundButton caption="Replay" isLoading={strokes.isPending} onPress={replayNote}>
          <Icon name="play" size={ICON_SIZE} />
        </RoundButton>
      )}
      <RoundButton aria-label="Share or save" caption="Share" isLoading={sharedImage.isPending} onPress={shareNote}>
        <Icon name="share" size={ICON_SIZE} />
      </RoundButton>
      {!isOwn && <HeartButton note={note} />}
      {isOwn && getNoteStatus(note) !== "failed" && (
        <RoundButton caption={isUnsent(note) ? "Cancel" : "Delete"} onPress={() => setIsConfirmingDeletion(true)}>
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
