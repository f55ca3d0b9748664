import { clamp } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { Image, type ImageProps } from "expo-image";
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

/** expo-image's own caches are disabled, because they would outlive sign-out and deletion. */
const IMAGE_PROPS = { cachePolicy: "none", loading: "eager", draggable: false, accessibilityLabel: "" } as const;
const EDGE_STRETCH_FACTOR = 200;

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

/** In a parent that is wider than the note, a drawing stays whole, and a photo is cropped towards its caption. */
function getFraming(
  { kind, texts }: ListedNote,
  variant: DisplayVariant,
): Pick<ImageProps, "contentFit" | "contentPosition"> {
  if (variant === "thumbnail") return { contentFit: "cover" };
  if (kind === "drawing") return { contentFit: "contain" };
  const offsetPercent = clamp(50 + ((texts[0]?.y ?? 0.5) - 0.5) * 150, 0, 100);
  return { contentFit: "cover", contentPosition: { left: "50%", top: `${offsetPercent}%` } };
}

/** Fills each half of its parent with the image's outermost column on that side, so that a background continues. */
function ExtendedEdges({ uri }: { uri: string }): ReactNode {
  const styles = useStyles();
  return (["left", "right"] as const).map((side) => (
    <View key={side} style={[styles.edge, { [side]: 0 }]}>
      <Image {...IMAGE_PROPS} source={uri} contentFit="fill" style={[styles.edgeImage, { transformOrigin: side }]} />
    </View>
  ));
}

type NoteImageProps = {
  note: ListedNote;
  variant: DisplayVariant;
  isParentWider?: boolean;
  onLoad?: () => void;
};

/** Fills its parent, which carries the accessible name and must be keyed by the note's id. */
export function NoteImage({ note, variant, isParentWider, onLoad }: NoteImageProps): ReactNode {
  const { uri, hasFailed, reloadCount, reloadImage } = useNoteImage(note, variant);
  if (uri === null) return <Placeholder variant={variant} hasFailed={hasFailed} />;
  return (
    <Fragment key={reloadCount}>
      {isParentWider && note.kind === "drawing" && <ExtendedEdges uri={uri} />}
      <Image
        {...IMAGE_PROPS}
        testID="note-image"
        source={uri}
        {...getFraming(note, variant)}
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
  edge: { position: "absolute", width: "50%", height: "100%", overflow: "hidden" },
  edgeImage: { flex: 1, transform: [{ scaleX: EDGE_STRETCH_FACTOR }] },
}));
