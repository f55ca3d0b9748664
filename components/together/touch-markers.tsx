import { clamp, NOTE_ASPECT_RATIO, type Point } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from "react-native-reanimated";

import { AnimatedHeart } from "@/components/notes/animated-heart";
import { FadeInView } from "@/components/ui/fade-in-view";
import { Text } from "@/components/ui/text";
import { RADII, SPACING } from "@/constants/theme";
import { useCouple } from "@/hooks/couple/use-couple";
import { playHaptic } from "@/hooks/ui/haptics";
import { useAnnouncement } from "@/hooks/ui/use-announcement";
import { useStore } from "@/hooks/ui/use-store";
import { createStylesHook } from "@/hooks/ui/use-theme";
import type { Vector } from "@/services/editor/vector";
import type { CanvasSession } from "@/services/together/CanvasSession";

const DOT_SIZE = 14;
const TAG_HEIGHT = 24;
/** The name outlasts the pause between two strokes. */
const FADE_DELAY_MS = 600;
const FADE_DURATION_MS = 250;
/** Large enough to show around a fingertip. */
const HEART_SIZE = 96;

type MarkerProps = { session: CanvasSession; noteWidth: number };

/** Returns the position of `point` in the editor's frame, at the current zoom. */
function getOffset({ session, noteWidth }: MarkerProps, [x, y]: Point): Vector {
  const { left, top, size } = session.editor.viewport.region.getValue();
  return { x: ((x - left) * noteWidth) / size, y: ((y - top) * noteWidth) / NOTE_ASPECT_RATIO / size };
}

function PartnerTip({ session, noteWidth }: MarkerProps): ReactNode {
  const styles = useStyles();
  const { partner } = useCouple().couple;
  const [tagWidth, setTagWidth] = useState(0);
  const offset = useSharedValue<Vector>({ x: 0, y: 0 });
  const opacity = useSharedValue(0);

  useEffect(() => {
    const { position } = session.partnerInk;
    return position.subscribe(() => {
      const point = position.getValue();
      if (point) offset.set(getOffset({ session, noteWidth }, point));
      opacity.set(point ? 1 : withDelay(FADE_DELAY_MS, withTiming(0, { duration: FADE_DURATION_MS })));
    });
  }, [session, noteWidth, offset, opacity]);

  const dotStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ translateX: offset.get().x - DOT_SIZE / 2 }, { translateY: offset.get().y - DOT_SIZE / 2 }],
  }));
  const tagStyle = useAnimatedStyle(() => {
    const { x, y } = offset.get();
    const translateY = y < TAG_HEIGHT + DOT_SIZE ? y + DOT_SIZE : y - TAG_HEIGHT - DOT_SIZE;
    const translateX = clamp(x - tagWidth / 2, 0, noteWidth - tagWidth);
    return { opacity: opacity.get(), transform: [{ translateX }, { translateY }] };
  });

  return (
    <>
      <Animated.View style={[styles.dot, dotStyle]} />
      <Animated.View
        testID="partner-tip"
        onLayout={({ nativeEvent }) => setTagWidth(nativeEvent.layout.width)}
        style={[styles.tag, tagStyle]}
      >
        <Text variant="label" color="surface" numberOfLines={1} allowFontScaling={false}>
          {partner.displayName}
        </Text>
      </Animated.View>
    </>
  );
}

function MeetingHeart({ offset }: { offset: Vector }): ReactNode {
  useAnnouncement(t("together.fingersMet"));
  useEffect(() => playHaptic("impact"), []);
  return (
    <FadeInView
      testID="meeting-heart"
      style={[useStyles().heart, { left: offset.x - HEART_SIZE / 2, top: offset.y - HEART_SIZE / 2 }]}
    >
      <AnimatedHeart isFilled pulsesOnMount size={HEART_SIZE} />
    </FadeInView>
  );
}

/** The partner's name at their finger, and the heart where both fingers meet. Neither grows with the zoom. */
export function TouchMarkers(props: MarkerProps): ReactNode {
  const heartPosition = useStore(props.session.sharedTouch.heartPosition);
  return (
    <View aria-hidden style={useStyles().layer}>
      <PartnerTip {...props} />
      {heartPosition && <MeetingHeart offset={getOffset(props, heartPosition)} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  layer: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "none" },
  dot: {
    position: "absolute",
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
  tag: {
    position: "absolute",
    maxWidth: "50%",
    height: TAG_HEIGHT,
    justifyContent: "center",
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
  heart: { position: "absolute" },
}));
