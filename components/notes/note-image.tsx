import { t } from "@lovesprig/locales";
import { Image } from "expo-image";
import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { MAX_FONT_SCALE, SPACING } from "@/constants/theme";
import { useIsOnline } from "@/hooks/device/use-device-state";
import { useNoteImage, type DisplayVariant } from "@/hooks/notes/use-note-image";
import { createStylesHook } from "@/hooks/ui/use-theme";
import type { ListedNote } from "@/services/notes/note-list";

const BACKDROP_BLUR_RADIUS = 24;

/** expo-image's own caches are disabled, because they would outlive sign-out and deletion. */
const IMAGE_PROPS = { cachePolicy: "none", loading: "eager", draggable: false, accessibilityLabel: "" } as const;

type PlaceholderProps = { variant: DisplayVariant; hasFailed: boolean };

function Placeholder({ variant, hasFailed }: PlaceholderProps): ReactNode {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const isFull = variant === "full";
  if (!hasFailed) return <View style={styles.placeholder}>{isFull && <Spinner />}</View>;
  return (
    <View style={styles.placeholder}>
      <Icon name={isOnline ? "image" : "cloud-offline"} size={isFull ? 32 : 18} color="textMuted" />
      {isFull && (
        <Text color="textMuted" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE.compact} style={styles.message}>
          {isOnline ? t("notes.loadFailure") : t("notes.offlinePlaceholder")}
        </Text>
      )}
    </View>
  );
}

type NoteImageProps = {
  note: ListedNote;
  variant: DisplayVariant;
  /** Fills a parent that is wider than the note with a blurred copy. */
  hasBackdrop?: boolean;
  onLoad?: () => void;
};

/** Fills its parent, which carries the accessible name and must be keyed by the note's id. */
export function NoteImage({ note, variant, hasBackdrop, onLoad }: NoteImageProps): ReactNode {
  const styles = useStyles();
  const { uri, hasFailed, reloadCount, reloadImage } = useNoteImage(note, variant);
  if (uri === null) return <Placeholder variant={variant} hasFailed={hasFailed} />;
  return (
    <Fragment key={reloadCount}>
      {hasBackdrop && <Image {...IMAGE_PROPS} source={uri} blurRadius={BACKDROP_BLUR_RADIUS} style={styles.backdrop} />}
      <Image
        {...IMAGE_PROPS}
        testID="note-image"
        source={uri}
        contentFit={variant === "full" ? "contain" : "cover"}
        style={StyleSheet.absoluteFill}
        onLoad={onLoad}
        onError={() => void reloadImage()}
      />
    </Fragment>
  );
}

const useStyles = createStylesHook((colors) => ({
  placeholder: {
    ...StyleSheet.absoluteFill,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    backgroundColor: colors.surfaceTint,
  },
  message: { paddingHorizontal: SPACING.xxl },
  // A blur fades out at the image's edges, so they lie outside the parent.
  backdrop: { position: "absolute", inset: -2 * BACKDROP_BLUR_RADIUS, opacity: 0.85 },
}));
