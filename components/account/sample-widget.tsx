import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { NoteReplay } from "@/components/drawing/note-replay";
import { Icon, type IconName } from "@/components/ui/icon";
import { NOTE_BACKGROUNDS } from "@/constants/note-backgrounds";
import { createSampleNote } from "@/constants/sample-note";
import { OPACITY, RADII, SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/ui/use-theme";

/** The neighbouring apps on each side. */
const ICON_COLUMNS: IconName[][] = [
  ["camera", "musical-notes"],
  ["sunny", "chatbubble"],
];
const NOTE_WIDTH_RATIO = 0.9;
const ICON_SIZE_RATIO = 0.22;

type SampleWidgetProps = { size: number };

/** A part of a home screen, whose widget draws a note once. */
export function SampleWidget({ size }: SampleWidgetProps): ReactNode {
  const styles = useStyles();
  const [note] = useState(createSampleNote);
  const iconSize = size * ICON_SIZE_RATIO;
  const [leftColumn, rightColumn] = ICON_COLUMNS.map((names, index) => (
    <View key={index} style={styles.column}>
      {names.map((name) => (
        <View key={name} style={[styles.appIcon, { width: iconSize, height: iconSize, borderRadius: iconSize / 3.5 }]}>
          <Icon name={name} size={iconSize / 2} />
        </View>
      ))}
    </View>
  ));
  return (
    <View style={styles.row}>
      {leftColumn}
      <View style={styles.widget}>
        <View style={[styles.frame, { width: size, height: size }]}>
          <NoteReplay note={note} width={size * NOTE_WIDTH_RATIO} onFinish={() => {}} />
        </View>
      </View>
      {rightColumn}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: "row", gap: SPACING.md, marginBottom: SPACING.md },
  column: { justifyContent: "space-around", opacity: OPACITY.disabled },
  appIcon: { alignItems: "center", justifyContent: "center", backgroundColor: colors.border },
  widget: { borderRadius: RADII.dialog, boxShadow: `0 12px 28px -16px ${colors.scrim}` },
  frame: {
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: NOTE_BACKGROUNDS.plain.paperColor,
    borderRadius: RADII.dialog,
    overflow: "hidden",
  },
}));
