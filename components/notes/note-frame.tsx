import { NOTE_ASPECT_RATIO, type Stroke } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useEffect, useState, type ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { NoteReplay } from "@/components/drawing/note-replay";
import { Touchable } from "@/components/ui/touchable";
import { getPaperColor } from "@/constants/note-backgrounds";
import { RADII } from "@/constants/theme";
import { useClock } from "@/hooks/device/use-clock";
import { useFirstReplay } from "@/hooks/notes/use-first-replay";
import { useNoteCaption } from "@/hooks/notes/use-note-caption";
import { useAddReaction, useNoteReaction } from "@/hooks/notes/use-note-reaction";
import { createStylesHook } from "@/hooks/ui/use-theme";
import { reportUnexpectedError } from "@/services/errors/errors";
import type { ListedNote } from "@/services/notes/note-list";

import { NoteImage } from "./note-image";

export type NoteFrameProps = {
  note: ListedNote;
  /** Whether the user can see the frame. Only then does a new note replay and become seen. */
  isVisible: boolean;
  /** Strokes to replay on demand, until `onReplayEnd`. */
  requestedReplay?: Stroke[] | null;
  onReplayEnd?: () => void;
  /** Called once the note or its replay is displayed. */
  onReady?: () => void;
  onPress?: () => void;
  /** A row inside the frame, below the note. */
  footer?: ReactNode;
};

/** A note at full size. It fills its parent, which may be wider than 4:5 and must be keyed by the note's id. */
export function NoteFrame({
  note,
  isVisible,
  requestedReplay,
  onReplayEnd,
  onReady,
  onPress,
  footer,
}: NoteFrameProps): ReactNode {
  const styles = useStyles();
  const { isOwn, accessibleName } = useNoteCaption(note, useClock());
  const isUnseen = !useNoteReaction(note).isSeen && !isOwn;
  const addReaction = useAddReaction(note.id);
  const firstReplay = useFirstReplay(note, isUnseen, isVisible);
  const [isImageLoaded, setIsImageLoaded] = useState(false);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const noteWidth = height * NOTE_ASPECT_RATIO;

  const replayStrokes = requestedReplay ?? firstReplay.strokes;
  const isImageHidden = firstReplay.isPending || replayStrokes !== null;
  const isImageDisplayed = isImageLoaded && !isImageHidden;
  const isReady = isImageDisplayed || replayStrokes !== null;
  const shouldMarkSeen = isUnseen && isVisible && isImageDisplayed;
  useEffect(() => {
    if (isReady) onReady?.();
  }, [isReady, onReady]);
  useEffect(() => {
    if (shouldMarkSeen) addReaction({ seen: true }).catch(reportUnexpectedError);
  }, [shouldMarkSeen, addReaction]);

  function endReplay(): void {
    firstReplay.endReplay();
    onReplayEnd?.();
  }

  const isPhoto = note.kind === "photo";
  const imageProps = {
    "aria-label": accessibleName,
    style: StyleSheet.absoluteFill,
    children: (
      <View collapsable={false} style={[StyleSheet.absoluteFill, isImageHidden && styles.hidden]}>
        <NoteImage
          note={note}
          variant="full"
          isParentWider={width > noteWidth + 1}
          onLoad={() => setIsImageLoaded(true)}
        />
      </View>
    ),
  };
  return (
    <View style={styles.frame}>
      <View
        testID="note-frame"
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        style={[styles.paper, !isPhoto && { backgroundColor: getPaperColor(note) }]}
      >
        {onPress ? <Touchable {...imageProps} onPress={onPress} /> : <View {...imageProps} accessible role="img" />}
        {isImageHidden && (
          <Pressable role="button" aria-label={t("notes.skipReplay")} onPress={endReplay} style={styles.replayLayer}>
            {replayStrokes && height > 0 && (
              <View testID="note-replay">
                <NoteReplay note={{ ...note, strokes: replayStrokes }} width={noteWidth} onFinish={endReplay} />
              </View>
            )}
          </Pressable>
        )}
      </View>
      {footer}
      <View style={styles.border} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    ...StyleSheet.absoluteFill,
    borderRadius: RADII.card,
    overflow: "hidden",
    backgroundColor: colors.surfaceTint,
  },
  paper: { flex: 1, overflow: "hidden" },
  hidden: { opacity: 0 },
  replayLayer: { ...StyleSheet.absoluteFill, alignItems: "center" },
  border: {
    ...StyleSheet.absoluteFill,
    borderRadius: RADII.card,
    borderWidth: 1,
    // Translucent, so that it suits light and dark paper in both schemes.
    borderColor: colors.primary,
    opacity: 0.18,
    pointerEvents: "none",
  },
}));
