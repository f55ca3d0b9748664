import { NOTE_ASPECT_RATIO } from "@lovesprig/core";
import { type ReactNode, useState } from "react";
import { type LayoutChangeEvent, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

type NoteAreaProps = { children: (noteWidth: number) => ReactNode; style?: StyleProp<ViewStyle> };

/** Takes the free space of its parent, and centres in it the largest 4:5 box that fits. */
export function NoteArea({ children, style }: NoteAreaProps): ReactNode {
  const [width, setWidth] = useState(0);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const fittingWidth = Math.floor(Math.min(layout.width, layout.height * NOTE_ASPECT_RATIO));
    // A screen that another one covers can report a size of 0.
    if (fittingWidth > 0) setWidth(fittingWidth);
  }

  return (
    <View testID="note-area" onLayout={handleLayout} style={[styles.area, style]}>
      {width > 0 && <View style={{ width, height: width / NOTE_ASPECT_RATIO }}>{children(width)}</View>}
    </View>
  );
}

const styles = StyleSheet.create({ area: { flex: 1, alignItems: "center", justifyContent: "center" } });
