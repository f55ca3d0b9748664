import type { NoteText } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useCallback, useDeferredValue, type ReactNode } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import type { VisibleRange } from "@/components/drawing/note-area";
import { NoteSurface } from "@/components/drawing/note-surface";
import { RADII } from "@/constants/theme";
import { usePendingText, type PendingText } from "@/hooks/editor/use-pending-text";
import { useTouchGesture } from "@/hooks/editor/use-touch-gesture";
import { useStore } from "@/hooks/ui/use-store";
import { createStylesHook } from "@/hooks/ui/use-theme";
import type { NoteEditor } from "@/services/editor/NoteEditor";
import type { Vector } from "@/services/editor/vector";

import { ActiveInk, EraserCursor } from "./active-ink";
import { ElementFrames } from "./element-frames";
import { ElementHandles } from "./element-handles";
import { NoteTextInput } from "./note-text-input";
import { WordMeasurer } from "./word-measurer";
import { ResetZoomButton, ZoomedView } from "./zoomed-view";

/** The text is upright while it is typed. A trailing line break would otherwise add no line. */
function includePendingText(texts: NoteText[], { index, text }: PendingText): NoteText[] {
  const value = text.text.replace(/\n$/, "\n ") || t("editor.writeSomething");
  return Object.assign([...texts], { [index]: { ...text, text: value, rotationDegrees: 0 } });
}

type DrawingSurfaceProps = { editor: NoteEditor; width: number; visibleRange: VisibleRange; partnerInk?: ReactNode };

/** The editable note. */
export function DrawingSurface({ editor, width, visibleRange, partnerInk }: DrawingSurfaceProps): ReactNode {
  const { ink, elements, viewport } = editor;
  const styles = useStyles();
  const { draft } = useStore(editor.document.state);
  const previewStrokes = useStore(ink.previewStrokes);
  // The eraser can create hundreds of strokes at once, which React then renders over several frames.
  const deferredStrokes = useDeferredValue(previewStrokes ?? draft.strokes);
  const strokes = previewStrokes ?? deferredStrokes;
  const { isEraser } = useStore(ink.tool);
  const photoUri = useStore(editor.photoUri);
  const pendingText = usePendingText(editor);
  const texts = pendingText ? includePendingText(draft.texts, pendingText) : draft.texts;
  const gesture = useTouchGesture(editor.touches, width);
  const reportTextSize = useCallback((index: number, size: Vector) => elements.reportTextSize(index, size), [elements]);

  return (
    <>
      <WordMeasurer texts={texts} elements={elements} />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.paper}>
          <View accessible role="img" aria-label={t("editor.drawingArea", { count: draft.strokes.length })}>
            <ZoomedView viewport={viewport} noteWidth={width}>
              <NoteSurface
                content={{ ...draft, strokes, texts }}
                width={width}
                photoUri={photoUri}
                typedTextIndex={pendingText?.index}
                onTextLayout={reportTextSize}
              >
                {partnerInk}
                <ActiveInk ink={ink} />
                {isEraser && <EraserCursor ink={ink} noteWidth={width} />}
              </NoteSurface>
            </ZoomedView>
          </View>
          {!pendingText && <ElementFrames editor={editor} noteWidth={width} />}
        </View>
      </GestureDetector>
      <View style={styles.border} />
      <ResetZoomButton viewport={viewport} />
      {pendingText ? (
        <NoteTextInput editor={editor} pendingText={pendingText} visibleRange={visibleRange} noteWidth={width} />
      ) : (
        <ElementHandles editor={editor} noteWidth={width} />
      )}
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
