import { createEmptyContent } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useIsFocused } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAnimatedReaction, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { NoteArea } from "@/components/drawing/note-area";
import { Banner } from "@/components/ui/banner";
import { Button, IconButton } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { CROP_COLORS } from "@/constants/crop-colors";
import { MAX_FONT_SCALE, SIZES, SPACING } from "@/constants/theme";
import { useDevice } from "@/hooks/device/use-device";
import { useCaptureNote } from "@/hooks/drawing/use-capture-note";
import { reportUnexpectedError } from "@/services/errors/errors";
import { CENTERED_TRANSFORM, MAX_ZOOM, zoomPhoto } from "@/services/photo/crop-geometry";
import { cropPhoto, type FlattenImage, type MeasuredPhoto } from "@/services/photo/process-photo";
import type { Bytes } from "@/services/platform";

import { CropFrame } from "./crop-frame";

const ZOOM_STEP = Math.SQRT2;
const TEXT_PROPS = { color: "toastText", align: "center", maxFontSizeMultiplier: MAX_FONT_SCALE.compact } as const;

type CropViewProps = {
  photo: MeasuredPhoto;
  /** Drops a crop that finishes meanwhile: iOS cannot present the editor's dialog while another one is open. */
  isSuspended: boolean;
  onConfirm: (jpegBytes: Bytes) => Promise<void>;
  onCancel: () => void;
};

export function CropView({ photo, isSuspended, onConfirm, onCancel }: CropViewProps): ReactNode {
  const { temporaryFiles } = useDevice();
  const captureNote = useCaptureNote();
  const transform = useSharedValue(CENTERED_TRANSFORM);
  const [reachedZoomLimit, setReachedZoomLimit] = useState<number | null>(1);
  useAnimatedReaction(
    () => [1, MAX_ZOOM].find((limit) => Math.abs(transform.get().zoom - limit) < 0.001) ?? null,
    (limit, previousLimit) => {
      if (limit !== previousLimit) scheduleOnRN(setReachedZoomLimit, limit);
    },
  );

  const flattenImage: FlattenImage = (photoUri, { width, height }) =>
    captureNote({
      content: createEmptyContent("photo"),
      photoUri,
      widthPx: width,
      heightPx: height,
      format: "jpg",
    });
  const crop = useMutation({
    mutationFn: () => cropPhoto(photo, transform.get(), temporaryFiles, flattenImage),
    onError: reportUnexpectedError,
  });
  const save = useMutation({
    mutationFn: async (jpegBytes: Bytes) => (isSuspended ? undefined : onConfirm(jpegBytes)),
    onError: reportUnexpectedError,
  });
  const isPending = crop.isPending || save.isPending;

  return (
    <Screen style={styles.screen}>
      {useIsFocused() && <StatusBar style="light" />}
      <View style={styles.header}>
        <IconButton icon="chevron-back" label={t("common.back")} color="toastText" onPress={onCancel} />
        <Text {...TEXT_PROPS} variant="heading" role="heading" style={styles.title}>
          {t("photo.crop")}
        </Text>
      </View>
      <View style={[styles.viewport, isPending && styles.lockedViewport]}>
        <NoteArea>{(width) => <CropFrame photo={photo} transform={transform} width={width} />}</NoteArea>
      </View>
      <View style={styles.footer}>
        {!isPending && (crop.isError || save.isError) && (
          <Banner icon="alert-circle" color="danger" message={t("photo.saveFailure")} />
        )}
        <View style={styles.zoomRow}>
          <IconButton
            icon="remove"
            label={t("photo.zoomOut")}
            color="toastText"
            disabled={isPending || reachedZoomLimit === 1}
            onPress={() => transform.set(zoomPhoto(transform.get(), photo, 1 / ZOOM_STEP))}
            style={styles.zoomButton}
          />
          <Text {...TEXT_PROPS} variant="caption" style={styles.hint}>
            {t("photo.cropHint")}
          </Text>
          <IconButton
            icon="add"
            label={t("photo.zoomIn")}
            color="toastText"
            disabled={isPending || reachedZoomLimit === MAX_ZOOM}
            onPress={() => transform.set(zoomPhoto(transform.get(), photo, ZOOM_STEP))}
            style={styles.zoomButton}
          />
        </View>
        {/* A callback passed to `mutate` does not run after unmount, so a cancelled crop changes nothing. */}
        <Button
          label={t("photo.usePhoto")}
          isLoading={isPending}
          onPress={() => crop.mutate(undefined, { onSuccess: (jpegBytes) => save.mutate(jpegBytes) })}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: CROP_COLORS.background },
  header: { height: SIZES.header, flexDirection: "row", alignItems: "center", paddingHorizontal: SPACING.sm },
  title: { flex: 1, marginRight: SIZES.touchTarget },
  viewport: { flex: 1, padding: SPACING.lg, overflow: "hidden" },
  lockedViewport: { pointerEvents: "none" },
  footer: { width: "100%", maxWidth: SIZES.contentWidth, alignSelf: "center", gap: SPACING.md, padding: SPACING.lg },
  zoomRow: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  zoomButton: { backgroundColor: CROP_COLORS.control },
  hint: { flex: 1 },
});
