import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Touchable } from "@/components/ui/touchable";
import { SIZES } from "@/constants/theme";
import { useAddReaction, useNoteReaction } from "@/hooks/notes/use-note-reaction";
import { playHaptic } from "@/hooks/ui/haptics";
import { useShowError } from "@/hooks/ui/use-show-error";
import type { ListedNote } from "@/services/notes/note-list";

import { AnimatedHeart } from "./animated-heart";
import { RoundButton } from "./round-button";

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
    "aria-label": t("notes.heart"),
    "aria-checked": isLiked,
    onPress: toggleHeart,
    children: <AnimatedHeart isFilled={isLiked} size={26} />,
  } as const;
  return isCompact ? (
    <Touchable {...switchProps} style={styles.compact} />
  ) : (
    <RoundButton {...switchProps} caption={t("notes.heart")} />
  );
}

const styles = StyleSheet.create({
  compact: { width: SIZES.touchTarget, height: SIZES.touchTarget, alignItems: "center", justifyContent: "center" },
});
