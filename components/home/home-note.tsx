import { t } from "@lovesprig/locales";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { HeartButton } from "@/components/notes/heart-button";
import { NoteFrame } from "@/components/notes/note-frame";
import { CommentBubble } from "@/components/replies/comment-bubble";
import { CollapsibleButton } from "@/components/ui/collapsible-button";
import { Text } from "@/components/ui/text";
import { MAX_FONT_SCALE, SIZES, SPACING } from "@/constants/theme";
import { useClock } from "@/hooks/device/use-clock";
import { useNoteCaption } from "@/hooks/notes/use-note-caption";
import { useCanReply } from "@/hooks/replies/use-replies";
import { useAnnouncement } from "@/hooks/ui/use-announcement";
import { useTimeout } from "@/hooks/ui/use-timeout";
import type { ListedNote } from "@/services/notes/note-list";

import { OwnNoteStatus } from "./own-note-status";

export const NOTE_FOOTER_HEIGHT = SIZES.touchTarget;

const FADE_DURATION_MS = 260;
/** How long the previous note stays while the next one loads. */
const LOAD_TIMEOUT_MS = 2000;

const FOOTER_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE.compact } as const;

type NoteLayerProps = {
  note: ListedNote;
  phase: "entering" | "current" | "exiting";
  isVisible: boolean;
  onEntered: (note: ListedNote) => void;
  onReply: (noteId: string) => void;
};

function NoteLayer({ note, phase, isVisible, onEntered, onReply }: NoteLayerProps): ReactNode {
  const navigation = useNavigation();
  const canReply = useCanReply(note);
  const { isOwn, senderName, authorLabel, time } = useNoteCaption(note, useClock());
  const [isLoaded, setIsLoaded] = useState(false);
  const isReady = isLoaded || phase !== "entering";
  const opacity = useSharedValue(isReady ? 1 : 0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const isFading = isReady && phase === "entering";
  const isExiting = phase === "exiting";

  useTimeout(() => setIsLoaded(true), isReady ? null : LOAD_TIMEOUT_MS);
  useTimeout(() => onEntered(note), isFading ? FADE_DURATION_MS : null);
  useEffect(() => {
    if (isReady) opacity.set(isFading ? withTiming(1, { duration: FADE_DURATION_MS }) : 1);
  }, [isReady, isFading, opacity]);
  useAnnouncement(isFading && !isOwn && note.seenAt === null ? t("home.newNoteFromSender", { senderName }) : null);

  return (
    <Animated.View
      testID={isExiting ? undefined : `${isOwn ? "own" : "partner"}-note`}
      aria-hidden={isExiting}
      style={[StyleSheet.absoluteFill, fadeStyle]}
    >
      <NoteFrame
        note={note}
        isVisible={isVisible}
        onReady={() => setIsLoaded(true)}
        onPress={() => navigation.navigate("NoteViewer", { noteId: note.id })}
        footer={
          <View style={styles.footer}>
            <View aria-hidden style={styles.labels}>
              <Text variant="bodyBold" color="primary" {...FOOTER_TEXT_PROPS} style={styles.senderName}>
                {authorLabel}
              </Text>
              <Text variant="caption" color="textMuted" {...FOOTER_TEXT_PROPS} style={styles.time}>
                {time}
              </Text>
            </View>
            {isReady && canReply && (
              <CollapsibleButton
                icon="chatbubble"
                collapsedIcon="chatbubble"
                label={t("replies.reply")}
                onPress={() => onReply(note.id)}
                style={styles.replyButton}
              />
            )}
            {isReady && !isOwn && <HeartButton note={note} isCompact />}
            {isOwn && !isExiting && <OwnNoteStatus isPlain />}
          </View>
        }
      />
      <View style={styles.comment}>
        <CommentBubble note={note} isCompact />
      </View>
    </Animated.View>
  );
}

type HomeNoteProps = Pick<NoteLayerProps, "note" | "isVisible" | "onReply">;

/** Fills its parent. While visible, the previous note stays until a new one has loaded and faded in above it. */
export function HomeNote({ note, isVisible, onReply }: HomeNoteProps): ReactNode {
  const [enteredNote, setEnteredNote] = useState(note);
  const isEntering = enteredNote.id !== note.id;
  if (enteredNote !== note && !(isEntering && isVisible)) setEnteredNote(note);
  const layerProps = { isVisible, onReply, onEntered: setEnteredNote };
  return (
    <>
      {isEntering && <NoteLayer key={enteredNote.id} note={enteredNote} phase="exiting" {...layerProps} />}
      <NoteLayer key={note.id} note={note} phase={isEntering ? "entering" : "current"} {...layerProps} />
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    height: NOTE_FOOTER_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  labels: { flex: 1, flexDirection: "row", alignItems: "baseline", gap: SPACING.sm },
  senderName: { maxWidth: "60%" },
  time: { flexShrink: 1 },
  replyButton: { paddingHorizontal: SPACING.sm },
  comment: {
    position: "absolute",
    right: SPACING.sm,
    bottom: NOTE_FOOTER_HEIGHT + SPACING.xs,
    maxWidth: "70%",
    pointerEvents: "none",
  },
});
