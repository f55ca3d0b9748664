import { clamp, NOTE_ASPECT_RATIO, type NoteText } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";
import { View, type ViewStyle } from "react-native";
import { Gesture, GestureDetector, type ComposedGesture } from "react-native-gesture-handler";

import { getMoveTranslation, listMoveActions } from "@/components/drawing/move-actions";
import { Icon, type IconName } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { SELECTION_COLOR } from "@/constants/brush";
import { RADII, SIZES, SPACING, type ColorName } from "@/constants/theme";
import { useStore } from "@/hooks/ui/use-store";
import { createStylesHook } from "@/hooks/ui/use-theme";
import type { NoteEditor } from "@/services/editor/NoteEditor";
import type { TextSize } from "@/services/editor/text-placement";
import type { TextController } from "@/services/editor/TextController";

const HANDLE_DIAMETER = 28;
/** Keeps a touch target between the handles of the smallest text. */
const MIN_FRAME = { width: 76, height: 52 };
const DRAG_THRESHOLD = 4;
const MAX_TAP_DURATION_MS = 10_000;
const MOVE_STEP = 0.1;
const SCALE_STEP = 1.25;

type Frame = { left: number; top: number; width: number; height: number };

function getFrame({ x, y }: NoteText, size: TextSize | undefined, noteWidth: number): Frame {
  const noteHeight = noteWidth / NOTE_ASPECT_RATIO;
  const width = clamp((size?.width ?? 0) * noteWidth + SPACING.sm, MIN_FRAME.width, noteWidth);
  const height = clamp((size?.height ?? 0) * noteHeight + SPACING.sm, MIN_FRAME.height, noteHeight);
  const left = clamp(x * noteWidth - width / 2, 0, noteWidth - width);
  return { left, top: clamp(y * noteHeight - height / 2, 0, noteHeight - height), width, height };
}

/** Centres a handle on `x` and `y`, as far as its circle stays on the note. */
function getHandlePosition(x: number, y: number, noteWidth: number): ViewStyle {
  const getOffset = (center: number, length: number): number =>
    clamp(center, HANDLE_DIAMETER / 2, length - HANDLE_DIAMETER / 2) - SIZES.touchTarget / 2;
  return { left: getOffset(x, noteWidth), top: getOffset(y, noteWidth / NOTE_ASPECT_RATIO) };
}

type TextControlProps = { editor: NoteEditor; text: NoteText; index: number; frame: Frame; noteWidth: number };

function createTextGesture(
  { editor: { texts }, index, noteWidth }: TextControlProps,
  dragMethod: "moveText" | "resizeText",
  onTap: () => void,
): ComposedGesture {
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(DRAG_THRESHOLD)
    .maxPointers(1)
    .onStart(() => texts.beginGesture(index))
    .onUpdate(({ translationX, translationY }) =>
      texts[dragMethod]({ x: translationX / noteWidth, y: (translationY * NOTE_ASPECT_RATIO) / noteWidth }),
    )
    .onEnd(() => texts.finishGesture());
  return Gesture.Race(drag, Gesture.Tap().runOnJS(true).maxDuration(MAX_TAP_DURATION_MS).onStart(onTap));
}

function runAsGesture(texts: TextController, index: number, changeText: () => void): void {
  texts.beginGesture(index);
  changeText();
  texts.finishGesture();
}

type TextControlsProps = { editor: NoteEditor; texts: readonly NoteText[]; noteWidth: number };

/** Touch targets above the texts of a note, and the handles of the selected one. */
export function TextControls({ editor, texts, noteWidth }: TextControlsProps): ReactNode {
  const sizes = useStore(editor.texts.sizes);
  const selectedIndex = useStore(editor.texts.selectedIndex);
  const controls = texts.map((text, index) => {
    return { editor, text, index, noteWidth, frame: getFrame(text, sizes[index], noteWidth) };
  });
  const selectedControl = controls.find(({ index }) => index === selectedIndex);
  return (
    <>
      {controls.map((control) => (
        <TextTarget key={control.index} {...control} isSelected={control === selectedControl} />
      ))}
      {selectedControl && <TextHandles {...selectedControl} />}
    </>
  );
}

function TextTarget({ isSelected, ...props }: TextControlProps & { isSelected: boolean }): ReactNode {
  const { editor, text, index, frame } = props;
  const styles = useStyles();
  const handleTap = (): void => (isSelected ? editor.openInput(index) : editor.texts.selectedIndex.setValue(index));
  return (
    <GestureDetector gesture={createTextGesture(props, "moveText", handleTap)}>
      <View
        accessible
        role="button"
        aria-label={t("editor.textLabel", { text: text.text })}
        aria-expanded={isSelected}
        accessibilityActions={[{ name: "activate" }, ...listMoveActions()]}
        onAccessibilityAction={({ nativeEvent }) => {
          const translation = getMoveTranslation(nativeEvent.actionName, MOVE_STEP);
          if (translation) runAsGesture(editor.texts, index, () => editor.texts.moveText(translation));
          else handleTap();
        }}
        style={[styles.target, frame, isSelected && styles.selectedTarget]}
      />
    </GestureDetector>
  );
}

function TextHandles(props: TextControlProps): ReactNode {
  const { editor, text, index, frame, noteWidth } = props;
  const styles = useStyles();
  const [right, bottom] = [frame.left + frame.width, frame.top + frame.height];
  const scalePercent = Math.round(text.scale * 100);
  const scaleText = (factor: number): void => runAsGesture(editor.texts, index, () => editor.texts.scaleText(factor));
  return (
    <>
      <Touchable
        aria-label={t("editor.deleteText")}
        onPress={() => editor.texts.deleteText(index)}
        style={[styles.handle, getHandlePosition(frame.left, frame.top, noteWidth)]}
      >
        <HandleIcon name="trash" color="danger" />
      </Touchable>
      <Touchable
        aria-label={t("editor.editText")}
        onPress={() => editor.openInput(index)}
        style={[styles.handle, getHandlePosition(right, frame.top, noteWidth)]}
      >
        <HandleIcon name="pencil" />
      </Touchable>
      <GestureDetector gesture={createTextGesture(props, "resizeText", () => scaleText(SCALE_STEP))}>
        <View
          accessible
          // iOS derives no adjustable trait from `role="slider"`.
          accessibilityRole="adjustable"
          aria-label={t("editor.textSize")}
          aria-valuenow={scalePercent}
          aria-valuetext={`${scalePercent}%`}
          accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
          onAccessibilityAction={({ nativeEvent }) =>
            scaleText(nativeEvent.actionName === "increment" ? SCALE_STEP : 1 / SCALE_STEP)
          }
          style={[styles.handle, getHandlePosition(right, bottom, noteWidth)]}
        >
          <HandleIcon name="resize" style={styles.resizeIcon} />
        </View>
      </GestureDetector>
    </>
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
  target: { position: "absolute", borderRadius: RADII.control },
  selectedTarget: { borderWidth: 1.5, borderStyle: "dashed", borderColor: SELECTION_COLOR },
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
  resizeIcon: { transform: [{ rotate: "90deg" }] },
}));
