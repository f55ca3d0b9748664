import type { ReactNode } from "react";
import { View } from "react-native";

import { RADII } from "@/constants/theme";
import { useUploadPercentage } from "@/hooks/outbox/use-upload-percentage";
import { createStylesHook } from "@/hooks/ui/use-theme";
import { getStatusLabel } from "@/services/notes/note-labels";

const BAR_HEIGHT = 3;

type UploadProgressBarProps = { noteId: string };

/** Underlines its parent during a slow upload, without changing the layout. */
export function UploadProgressBar({ noteId }: UploadProgressBarProps): ReactNode {
  const styles = useStyles();
  const percentage = useUploadPercentage(noteId);
  if (percentage === null) return null;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={getStatusLabel("uploading")}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => {
  const bar = { height: BAR_HEIGHT, borderRadius: RADII.pill };
  return {
    track: { ...bar, position: "absolute", left: 0, right: 0, top: "100%", backgroundColor: colors.border },
    fill: { ...bar, minWidth: 2 * BAR_HEIGHT, backgroundColor: colors.primary },
  };
});
