import { clamp, NOTE_ASPECT_RATIO } from "@lovesprig/core";
import { type ReactNode, useState } from "react";
import { type LayoutChangeEvent, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { RADII } from "@/constants/theme";

/** A horizontal band of the note, as fractions of its height. */
type Band = { center: number; height: number };

/** Centres `band` in an area that is shorter than the note, or shows its end when it does not fit. */
function getNoteTop(band: Band, noteHeight: number, areaHeight: number): number {
  if (areaHeight >= noteHeight) return (areaHeight - noteHeight) / 2;
  const overflow = Math.max(0, band.height * noteHeight - areaHeight);
  return clamp((areaHeight - overflow) / 2 - band.center * noteHeight, areaHeight - noteHeight, 0);
}

/** The part of the note that is not cropped, in points from its top. */
export type VisibleRange = { top: number; bottom: number };

type NoteAreaProps = {
  children: (noteWidth: number, visibleRange: VisibleRange) => ReactNode;
  /** With it, the note takes the whole width and is cropped around this band instead of shrinking. */
  focusedBand?: Band | null;
  style?: StyleProp<ViewStyle>;
};

/** Takes the free space of its parent, and centres in it the largest 4:5 box that fits. */
export function NoteArea({ children, focusedBand, style }: NoteAreaProps): ReactNode {
  const [area, setArea] = useState({ width: 0, height: 0 });
  const width = Math.floor(focusedBand ? area.width : Math.min(area.width, area.height * NOTE_ASPECT_RATIO));
  const height = width / NOTE_ASPECT_RATIO;
  const top = focusedBand ? getNoteTop(focusedBand, height, area.height) : 0;

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another one covers can report a size of 0.
    if (layout.width > 0 && layout.height > 0) setArea(layout);
  }

  return (
    <View testID="note-area" onLayout={handleLayout} style={[styles.area, focusedBand && styles.croppedArea, style]}>
      {width > 0 && (
        <View style={[{ width, height }, focusedBand && { position: "absolute", top }]}>
          {children(width, { top: Math.max(0, -top), bottom: Math.min(height, area.height - top) })}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: "center", justifyContent: "center" },
  croppedArea: { borderRadius: RADII.card, overflow: "hidden" },
});
