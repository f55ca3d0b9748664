import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { playHaptic } from "@/components/ui/haptics";
import { useShowToast } from "@/components/ui/toast";
import { useAddReaction, useNoteReaction } from "@/hooks/use-note-reaction";
import { getErrorMessage } from "@/services/api/error-messages";
import type { ListedNote } from "@/services/notes/note-list";

import { AnimatedHeart } from "./animated-heart";
import { RoundButton } from "./round-button";

const LABEL = "Heart";

type HeartButtonProps = { note: ListedNote; hasCaption?: boolean; style?: StyleProp<ViewStyle> };

export function HeartButton({ note, hasCaption, style }: HeartButtonProps): ReactNode {
  const showToast = useShowToast();
  const { isLiked } = useNoteReaction(note);
  const addReaction = useAddReaction(note.id);

  function toggleHeart(): void {
    playHaptic(isLiked ? "selection" : "impact");
    addReaction({ seen: true, liked: !isLiked }).catch((error: unknown) => showToast(getErrorMessage(error)));
  }

  return (
    <RoundButton
      role="switch"
      aria-label={LABEL}
      aria-checked={isLiked}
      caption={hasCaption ? LABEL : undefined}
      onPress={toggleHeart}
      style={style}
    >
      <AnimatedHeart isFilled={isLiked} size={26} />
    </RoundButton>
  );
}
