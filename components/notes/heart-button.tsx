import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { playHaptic } from "@/components/ui/haptics";
import { useShowToast } from "@/components/ui/toast";
import { Touchable } from "@/components/ui/touchable";
import { RADII, SIZES } from "@/constants/theme";
import { useAddReaction, useNoteReaction } from "@/hooks/use-note-reaction";
import { createStylesHook } from "@/hooks/use-theme";
import { getErrorMessage } from "@/services/api/error-messages";
import type { ListedNote } from "@/services/notes/note-list";

import { AnimatedHeart } from "./animated-heart";

type HeartButtonProps = { note: ListedNote; style?: StyleProp<ViewStyle> };

export function HeartButton({ note, style }: HeartButtonProps): ReactNode {
  const styles = useStyles();
  const showToast = useShowToast();
  const { isLiked } = useNoteReaction(note);
  const addReaction = useAddReaction(note.id);

  function toggleHeart(): void {
    playHaptic(isLiked ? "selection" : "impact");
    addReaction({ seen: true, liked: !isLiked }).catch((error: unknown) => showToast(getErrorMessage(error)));
  }

  return (
    <Touchable
      role="switch"
      aria-label="Heart"
      aria-checked={isLiked}
      onPress={toggleHeart}
      style={[styles.button, style]}
    >
      <AnimatedHeart isFilled={isLiked} size={26} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: SIZES.button,
    height: SIZES.button,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceTint,
  },
}));
