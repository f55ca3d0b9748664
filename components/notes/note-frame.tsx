import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Touchable } from "@/components/ui/touchable";
import { RADII } from "@/constants/theme";
import { useClock } from "@/hooks/use-clock";
import { useNoteCaption } from "@/hooks/use-note-caption";
import { useAddReaction, useNoteReaction } from "@/hooks/use-note-reaction";
import { createStylesHook } from "@/hooks/use-theme";
import { reportUnexpectedError } from "@/services/api/errors";
import type { ListedNote } from "@/services/notes/note-list";

import { NoteImage } from "./note-image";

type NoteFrameProps = {
  note: ListedNote;
  /** Whether the user can see the frame. Only then is a received note marked as seen. */
  isVisible: boolean;
  /** Called once there is something to show. */
  onReady?: () => void;
  onPress?: () => void;
};

/** A note at full size. It fills its parent, and must be keyed by the note's id. */
export function NoteFrame({ note, isVisible, onReady, onPress }: NoteFrameProps): ReactNode {
  const styles = useStyles();
  const { isOwn, accessibleName } = useNoteCaption(note, useClock());
  const { isSeen } = useNoteReaction(note);
  const addReaction = useAddReaction(note.id);
  const [isImageLoaded, setIsImageLoaded] = useState(false);
  const shouldMarkSeen = !isOwn && !isSeen && isVisible && isImageLoaded;
  useEffect(() => {
    if (shouldMarkSeen) addReaction({ seen: true }).catch(reportUnexpectedError);
  }, [shouldMarkSeen, addReaction]);
  useEffect(() => {
    if (isImageLoaded) onReady?.();
  }, [isImageLoaded, onReady]);
  return (
    <View testID={`note-${note.id}`} style={styles.frame}>
      <Touchable aria-label={accessibleName} onPress={onPress} style={StyleSheet.absoluteFill}>
        <NoteImage note={note} variant="full" hasBackdrop onLoad={() => setIsImageLoaded(true)} />
      </Touchable>
      <View style={styles.border} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { ...StyleSheet.absoluteFill, borderRadius: RADII.card, overflow: "hidden" },
  border: {
    ...StyleSheet.absoluteFill,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    pointerEvents: "none",
  },
}));
