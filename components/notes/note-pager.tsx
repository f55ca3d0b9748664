import { type ReactNode, useEffect, useMemo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { ListedNote } from "@/services/notes/note-list";

const SLIDE_CONFIG = { duration: 260, easing: Easing.out(Easing.cubic) };
const ACTIVATION_DISTANCE = 12;
const CANCELLATION_DISTANCE = 24;
/** The fraction of the width that a swipe must cover, including the distance that its velocity projects. */
const SWIPE_THRESHOLD = 0.3;
const VELOCITY_PROJECTION_SECONDS = 0.2;
const OVERSCROLL_FACTOR = 0.25;
const PAGE_OFFSETS = [-1, 0, 1] as const;

export type PageStep = -1 | 1;

type PageProps = { pageNumber: number; position: SharedValue<number>; isCurrent: boolean; children: ReactNode };

function Page({ pageNumber, position, isCurrent, children }: PageProps): ReactNode {
  const { width } = useWindowDimensions();
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (pageNumber - position.get()) * width }] }));
  return (
    <Animated.View aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, slideStyle]}>
      {children}
    </Animated.View>
  );
}

type NotePagerProps = {
  notes: readonly ListedNote[];
  index: number;
  /** The sum of all steps. Unlike `index`, it is unaffected by notes that arrive or are deleted, so nothing slides then. */
  pageNumber: number;
  onStep: (step: PageStep) => void;
  renderPage: (note: ListedNote, isCurrent: boolean, pageHeight: number) => ReactNode;
};

/** Mounts only `notes[index]` and its two neighbours. */
export function NotePager({ notes, index, pageNumber, onStep, renderPage }: NotePagerProps): ReactNode {
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const position = useSharedValue(pageNumber);
  useEffect(() => position.set(withTiming(pageNumber, SLIDE_CONFIG)), [pageNumber, position]);

  const hasPrevious = index > 0;
  const hasNext = index < notes.length - 1;
  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-CANCELLATION_DISTANCE, CANCELLATION_DISTANCE])
        .onUpdate(({ translationX }) => {
          const distance = clamp(-translationX / width, -1, 1);
          const hasTarget = distance > 0 ? hasNext : hasPrevious;
          position.set(pageNumber + distance * (hasTarget ? 1 : OVERSCROLL_FACTOR));
        })
        .onEnd(({ translationX, velocityX }, isSuccessful) => {
          const distance = -(translationX + velocityX * VELOCITY_PROJECTION_SECONDS) / width;
          const step = distance > 0 ? 1 : -1;
          const shouldStep = isSuccessful && Math.abs(distance) > SWIPE_THRESHOLD && (step > 0 ? hasNext : hasPrevious);
          position.set(withTiming(pageNumber + (shouldStep ? step : 0), SLIDE_CONFIG));
          if (shouldStep) scheduleOnRN(onStep, step);
        }),
    [hasNext, hasPrevious, onStep, pageNumber, position, width],
  );

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View
        testID="note-pager"
        collapsable={false}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={styles.pager}
      >
        {PAGE_OFFSETS.map((offset) => {
          const note = notes[index + offset];
          return (
            note && (
              <Page key={note.id} pageNumber={pageNumber + offset} position={position} isCurrent={offset === 0}>
                {height > 0 && renderPage(note, offset === 0, height)}
              </Page>
            )
          );
        })}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1, overflow: "hidden" } });
