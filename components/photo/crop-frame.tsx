import { NOTE_ASPECT_RATIO } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { Image } from "expo-image";
import { useMemo, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";

import { getMoveTranslation, listMoveActions } from "@/components/drawing/move-actions";
import { CROP_COLORS } from "@/constants/crop-colors";
import { getMaxCropWidth, panPhoto, zoomPhoto, type CropTransform } from "@/services/photo/crop-geometry";
import type { MeasuredPhoto } from "@/services/photo/process-photo";

/** An image is decoded at its layout size, so it is laid out larger and scaled down to stay sharp when zoomed. */
const OVERSAMPLING = 1.5;
/** In frame widths. */
const MOVE_STEP = 0.15;
const THIRDS = ["33.33%", "66.67%"] as const;

type CropFrameProps = { photo: MeasuredPhoto; transform: SharedValue<CropTransform>; width: number };

/** The photo under a fixed 4:5 frame. The photo and the mask overflow the frame; an ancestor clips them. */
export function CropFrame({ photo, transform, width }: CropFrameProps): ReactNode {
  const height = width / NOTE_ASPECT_RATIO;
  const window = useWindowDimensions();
  const maskSize = Math.max(window.width, window.height);
  const layoutScale = (OVERSAMPLING * width) / getMaxCropWidth(photo);
  const imageSize = { width: photo.width * layoutScale, height: photo.height * layoutScale };
  const imagePosition = { left: (width - imageSize.width) / 2, top: (height - imageSize.height) / 2 };

  const animatedStyle = useAnimatedStyle(() => {
    const { zoom, x, y } = transform.get();
    return { transform: [{ translateX: x * width }, { translateY: y * width }, { scale: zoom / OVERSAMPLING }] };
  });

  const gesture = useMemo(() => {
    const pan = Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        transform.set(panPhoto(transform.get(), photo, changeX / width, changeY / width));
      });
    const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
      const [focusX, focusY] = [(focalX - width / 2) / width, (focalY - height / 2) / width];
      transform.set(zoomPhoto(transform.get(), photo, scaleChange, focusX, focusY));
    });
    return Gesture.Simultaneous(pan, pinch);
  }, [photo, transform, width, height]);

  return (
    <>
      <Animated.View aria-hidden style={[styles.image, imageSize, imagePosition, animatedStyle]}>
        {/* Without early resizing, iOS decodes the file at its full size. */}
        <Image
          source={photo.uri}
          contentFit="cover"
          cachePolicy="none"
          enforceEarlyResizing
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <View style={[styles.mask, { bottom: "100%", height: maskSize, left: -maskSize, right: -maskSize }]} />
      <View style={[styles.mask, { top: "100%", height: maskSize, left: -maskSize, right: -maskSize }]} />
      <View style={[styles.mask, { right: "100%", width: maskSize, height }]} />
      <View style={[styles.mask, { left: "100%", width: maskSize, height }]} />
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t("photo.photoToCrop")}
          accessibilityActions={listMoveActions()}
          onAccessibilityAction={({ nativeEvent }) => {
            const translation = getMoveTranslation(nativeEvent.actionName, MOVE_STEP);
            if (translation) transform.set(panPhoto(transform.get(), photo, translation.x, translation.y));
          }}
          style={styles.frame}
        >
          {THIRDS.flatMap((offset) => [
            <View key={`column ${offset}`} style={[styles.gridLine, { left: offset, width: 1, height: "100%" }]} />,
            <View key={`row ${offset}`} style={[styles.gridLine, { top: offset, width: "100%", height: 1 }]} />,
          ])}
        </View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  image: { position: "absolute", backgroundColor: CROP_COLORS.matte, pointerEvents: "none" },
  mask: { position: "absolute", backgroundColor: CROP_COLORS.mask, pointerEvents: "none" },
  frame: { flex: 1, borderWidth: 2, borderColor: CROP_COLORS.frame },
  gridLine: { position: "absolute", backgroundColor: CROP_COLORS.grid },
});
