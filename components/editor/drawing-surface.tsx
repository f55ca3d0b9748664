import { NOTE_ASPECT_RATIO, type Point } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useMemo, type ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { NoteSurface } from "@/components/drawing/note-surface";
import { RADII } from "@/constants/theme";
import { useStore } from "@/hooks/ui/use-store";
import { createStylesHook } from "@/hooks/ui/use-theme";
import type { NoteEditor } from "@/services/editor/NoteEditor";

import { ActiveInk, EraserCursor } from "./active-ink";
import { TextControls } from "./text-controls";

type DrawingSurfaceProps = { editor: NoteEditor; width: number };

/** The editable note. */
export function DrawingSurface({ editor, width }: DrawingSurfaceProps): ReactNode {
  const styles = useStyles();
  const { draft } = useStore(editor.document.state);
  const { isEraser } = useStore(editor.ink.tool);
  const photoUri = useStore(editor.photoUri);

  // A tap may never activate the pan, so ink runs from `onBegin` to `onFinalize`.
  const inkGesture = useMemo(() => {
    const toPoint = ({ x, y }: { x: number; y: number }): Point => [x / width, (y * NOTE_ASPECT_RATIO) / width];
    return Gesture.Pan()
      .withTestId("ink")
      .runOnJS(true)
      .minDistance(0)
      .maxPointers(1)
      .onBegin((event) => editor.beginInkGesture(toPoint(event)))
      .onStart((event) => editor.ink.extendGesture(toPoint(event)))
      .onUpdate((event) => editor.ink.extendGesture(toPoint(event)))
      .onFinalize(() => editor.ink.finishGesture());
  }, [editor, width]);

  return (
    <>
      <GestureDetector gesture={inkGesture}>
        <View
          accessible
          role="img"
          aria-label={t("editor.drawingArea", { count: draft.strokes.length })}
          style={styles.paper}
        >
          <NoteSurface
            content={draft}
            width={width}
            photoUri={photoUri}
            onTextLayout={(index, size) => editor.texts.reportSize(index, size)}
          >
            <ActiveInk ink={editor.ink} />
            {isEraser && <EraserCursor ink={editor.ink} noteWidth={width} />}
          </NoteSurface>
        </View>
      </GestureDetector>
      <View style={styles.border} />
      {!isEraser && <TextControls editor={editor} texts={draft.texts} noteWidth={width} />}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  paper: { borderRadius: RADII.card, overflow: "hidden" },
  border: {
    position: "absolute",
    inset: 0,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    pointerEvents: "none",
  },
}));
