import type { NoteWithStrokes } from "@lovesprig/core";
import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { HeartButton } from "@/components/notes/heart-button";
import { RoundButton } from "@/components/notes/round-button";
import { Icon } from "@/components/ui/icon";
import { useCouple } from "@/hooks/use-couple";
import { useServices } from "@/hooks/use-services";
import { useShowError } from "@/hooks/use-show-error";
import { getNoteImageUri } from "@/services/notes/note-image-uri";
import type { ListedNote } from "@/services/notes/note-list";

import { DeleteNoteDialog } from "./delete-note-dialog";

const ICON_SIZE = 22;

type NoteToolbarProps = { note: ListedNote; onReplay: (content: NoteWithStrokes) => void };

/** Must be keyed by the note's id, so that a confirmation never applies to another note. */
export function NoteToolbar({ note, onReplay }: NoteToolbarProps): ReactNode {
  const { api, platform } = useServices();
  const scope = useCouple();
  const showError = useShowError();
  const isMotionReduced = useReducedMotion();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const strokes = useMutation({ mutationFn: () => api.getNote(note.id), onError: showError });
  const original = useMutation({ mutationFn: () => getNoteImageUri(scope, note, "original"), onError: showError });
  const isOwn = note.senderId === scope.user.id;

  // Callbacks passed to `mutate` do not run once the user has left this note.
  const replayNote = (): void => strokes.mutate(undefined, { onSuccess: (response) => onReplay(response.note) });
  const shareNote = (): void =>
    original.mutate(undefined, {
      onSuccess: (uri) => void platform.sharing.shareFile(uri, "image/png").catch(showError),
    });

  return (
    <View style={styles.toolbar}>
      {note.kind === "drawing" && !note.outboxEntry && !isMotionReduced && (
        <RoundButton caption="Replay" isLoading={strokes.isPending} onPress={replayNote}>
          <Icon name="play" size={ICON_SIZE} />
        </RoundButton>
      )}
      <RoundButton aria-label="Share or save" caption="Share" isLoading={original.isPending} onPress={shareNote}>
        <Icon name="share" size={ICON_SIZE} />
      </RoundButton>
      {!isOwn && <HeartButton note={note} />}
      {isOwn && !note.outboxEntry && (
        <RoundButton caption="Delete" onPress={() => setIsConfirmingDeletion(true)}>
          <Icon name="trash" size={ICON_SIZE} color="danger" />
        </RoundButton>
      )}
      {isConfirmingDeletion && <DeleteNoteDialog noteId={note.id} onClose={() => setIsConfirmingDeletion(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ toolbar: { flex: 1, flexDirection: "row", justifyContent: "space-evenly" } });
