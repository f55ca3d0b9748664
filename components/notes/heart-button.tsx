import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { playHaptic } from "@/components/ui/haptics";
import { Touchable } from "@/components/ui/touchable";
import { SIZES } from "@/constants/theme";
import { useAddReaction, useNoteReaction } from "@/hooks/use-note-reaction";
import { useShowError } from "@/hooks/use-show-error";
import type { ListedNote } from "@/services/notes/note-list";

import { AnimatedHeart } from "./animated-heart";
import { RoundButton } from "./round-button";

const LABEL = "Heart";

type HeartButtonProps = { note: ListedNote; isCompact?: boolean };

export function HeartButton({ note, isCompact }: HeartButtonProps): ReactNode {
  const showError = useShowError();
  const { isLiked } = useNoteReaction(note);
  const addReaction = useAddReaction(note.id);

  function toggleHeart(): void {
    playHaptic(isLiked ? "selection" : "impact");
    addReaction({ seen: true, liked: !isLiked }).catch(showError);
  }

  const switchProps = {
    role: "switch",
    "aria-label": LABEL,
    "aria-checked": isLiked,
    onPress: toggleHeart,
    children: <AnimatedHeart isFilled={isLiked} size={26} />,
  } as const;
  return isCompact ? (
    <Touchable {...switchProps} style={styles.compact} />
  ) : (
    <RoundButton {...switchProps} caption={LABEL} />
  );
}

const styles = StyleSheet.create({
  compact: { width: SIZES.touchTarget, height: SIZES.touchTarget, alignItems: "center", justifyContent: "center" },
});
