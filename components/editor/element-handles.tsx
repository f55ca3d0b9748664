import { clamp, NOTE_ASPECT_RATIO } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";
import { View, type ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { Icon, type IconName } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { SELECTION_COLOR } from "@/constants/brush";
import { type ColorName, RADII, SIZES } from "@/constants/theme";
import { type ElementFrame, useElementFrames } from "@/hooks/editor/use-element-frames";
import { createStylesHook } from "@/hooks/ui/use-theme";
import type { NoteEditor } from "@/services/editor/NoteEditor";
import { addVectors, rotateVector, scaleVector, type Vector } from "@/services/editor/vector";

const HANDLE_DIAMETER = 28;
const DRAG_THRESHOLD = 4;
const MAX_TAP_DURATION_MS = 10_000;
const SCALE_STEP = 1.25;
const ROTATION_STEP_DEGREES = 15;

/** Centres a handle on the `corner` of `frame`, as far as its circle stays on the note. */
function getHandlePosition(
  { center, size, rotationDegrees }: ElementFrame,
  corner: Vector,
  noteWidth: number,
): ViewStyle {
  const { x, y } = addVectors(
    center,
    rotateVector({ x: (corner.x * size.x) / 2, y: (corner.y * size.y) / 2 }, rotationDegrees),
  );
  const getOffset = (position: number, length: number): number =>
    clamp(position, HANDLE_DIAMETER / 2, length - HANDLE_DIAMETER / 2) - SIZES.touchTarget / 2;
  return { left: getOffset(x, noteWidth), top: getOffset(y, noteWidth / NOTE_ASPECT_RATIO) };
}

type ElementHandlesProps = { editor: NoteEditor; noteWidth: number };

/** The controls at the corners of the selected text or sticker. */
export function ElementHandles({ editor, noteWidth }: ElementHandlesProps): ReactNode {
  const { elements } = editor;
  const styles = useStyles();
  const frame = useElementFrames(editor, noteWidth).find(({ isSelected }) => isSelected);
  if (!frame) return null;
  const { field, index, rotationDegrees } = frame;
  const percent = Math.round(100 * editor.document.getDraft()[field][index]!.scale);
  const getPosition = (x: number, y: number): ViewStyle => getHandlePosition(frame, { x, y }, noteWidth);
  const dragProps = { editor, noteWidth, frame };
  return (
    <>
      <Touchable
        aria-label={t(`editor.element.${field}.delete`)}
        onPress={() => elements.deleteElement(frame)}
        style={[styles.handle, getPosition(-1, -1)]}
      >
        <HandleIcon name="trash" color="danger" />
      </Touchable>
      {field === "texts" && (
        <Touchable
          aria-label={t("editor.editText")}
          onPress={() => editor.openInput(index)}
          style={[styles.handle, getPosition(1, -1)]}
        >
          <HandleIcon name="pencil" />
        </Touchable>
      )}
      {elements.canRotate && (
        <DragHandle
          {...dragProps}
          label={t(`editor.element.${field}.rotation`)}
          value={rotationDegrees}
          valueText={t("editor.degrees", { degrees: rotationDegrees })}
          position={getPosition(-1, 1)}
          onDrag={(translation) => elements.dragRotateHandle(translation)}
          onStep={(direction) => elements.stepElement(frame, { rotationDegrees: direction * ROTATION_STEP_DEGREES })}
        >
          <HandleIcon name="sync" />
        </DragHandle>
      )}
      <DragHandle
        {...dragProps}
        label={t(`editor.element.${field}.size`)}
        value={percent}
        valueText={t("editor.percentage", { percent })}
        position={getPosition(1, 1)}
        onDrag={(translation) => elements.dragResizeHandle(translation)}
        onStep={(direction) => elements.stepElement(frame, { scaleFactor: SCALE_STEP ** direction })}
      >
        <HandleIcon name="resize" style={{ transform: [{ rotate: `${90 + rotationDegrees}deg` }] }} />
      </DragHandle>
    </>
  );
}

type DragHandleProps = ElementHandlesProps & {
  frame: ElementFrame;
  label: string;
  value: number;
  valueText: string;
  position: ViewStyle;
  onDrag: (translation: Vector) => void;
  /** Called for a tap and for a screen reader's adjustment. */
  onStep: (direction: 1 | -1) => void;
  children: ReactNode;
};

function DragHandle({
  editor: { elements, viewport },
  noteWidth,
  frame,
  label,
  value,
  valueText,
  position,
  onDrag,
  onStep,
  children,
}: DragHandleProps): ReactNode {
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(DRAG_THRESHOLD)
    .maxPointers(1)
    .onStart(() => elements.beginGesture(frame))
    .onUpdate(({ translationX: x, translationY: y }) =>
      onDrag(scaleVector({ x, y }, viewport.region.getValue().size / noteWidth)),
    )
    .onEnd(() => elements.finishGesture());
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onStart(() => onStep(1));
  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        // iOS derives no adjustable trait from `role="slider"`.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuenow={value}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) => onStep(nativeEvent.actionName === "increment" ? 1 : -1)}
        style={[useStyles().handle, position]}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

type HandleIconProps = { name: IconName; color?: ColorName; style?: ViewStyle };

function HandleIcon({ style, ...props }: HandleIconProps): ReactNode {
  return (
    <View style={[useStyles().handleIcon, style]}>
      <Icon {...props} size={15} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  handle: {
    position: "absolute",
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    padding: (SIZES.touchTarget - HANDLE_DIAMETER) / 2,
    // Gives the view a background on Android. Without one, the ink gesture below also receives a touch on the padding.
    borderRadius: RADII.pill,
  },
  handleIcon: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderColor: SELECTION_COLOR,
    backgroundColor: colors.surface,
  },
}));
