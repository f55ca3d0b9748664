import { t } from "@lovesprig/locales";
import { setStringAsync } from "expo-clipboard";
import { useState, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { RADII, SPACING } from "@/constants/theme";
import { useDevice } from "@/hooks/device/use-device";
import { useAnnouncement } from "@/hooks/ui/use-announcement";
import { useShowToast } from "@/hooks/ui/use-show-toast";
import { createStylesHook } from "@/hooks/ui/use-theme";
import { useTimeout } from "@/hooks/ui/use-timeout";

/** Without its artwork. */
const INVITE_BOX_HEIGHT = 188;
const COPIED_LABEL_DURATION_MS = 2000;
/** Two groups of a recovery key fit a 320 dp screen up to this scale. */
const MAX_GROUP_FONT_SCALE = 1.5;

type CodePlaceholderProps = { artworkHeight: number; children: ReactNode };

/** Its minimum height is that of a `CodeBox` with an invite code, so that loading does not move the form below it. */
export function CodePlaceholder({ artworkHeight, children }: CodePlaceholderProps): ReactNode {
  const styles = useStyles();
  const minHeight = INVITE_BOX_HEIGHT + artworkHeight;
  return <View style={[styles.box, styles.placeholder, { minHeight }]}>{children}</View>;
}

type CodeBoxProps = {
  label: string;
  /** One tile each: the characters of an invite code, or the groups of a recovery key. */
  segments: string[];
  /** Shown above the label. With it, Share is the main action. */
  artwork?: ReactNode;
  caption?: string;
  copiedText: string;
  sharedText: string;
};

export function CodeBox({ label, segments, artwork, caption, copiedText, sharedText }: CodeBoxProps): ReactNode {
  const styles = useStyles();
  const { sharing } = useDevice();
  const showToast = useShowToast();
  const hasGroups = segments.some((segment) => segment.length > 1);
  const groupStyle = useWindowDimensions().fontScale > 1 ? styles.halfTile : styles.thirdTile;
  // The button confirms the copy, because a toast would cover the main action below it.
  const [isCopied, setIsCopied] = useState(false);
  useTimeout(() => setIsCopied(false), isCopied ? COPIED_LABEL_DURATION_MS : null);
  useAnnouncement(isCopied ? t("forms.copied") : null);

  async function copyCode(): Promise<void> {
    if (await setStringAsync(copiedText).catch(() => false)) setIsCopied(true);
    else showToast(t("forms.copyFailure"));
  }

  function shareCode(): Promise<void> {
    return sharing.shareText(sharedText).catch(() => showToast(t("forms.shareFailure")));
  }

  return (
    <View style={styles.container}>
      <View style={styles.box}>
        {artwork}
        <Text variant="label" color="textMuted" align="center" aria-hidden>
          {label}
        </Text>
        {/* The spaces make a screen reader spell the code. */}
        <View accessible role="img" aria-label={`${label}: ${[...segments.join("")].join(" ")}`} style={styles.tiles}>
          {segments.map((segment, index) => (
            <View key={index} style={[styles.tile, hasGroups ? groupStyle : styles.characterTile]}>
              <Text
                variant={hasGroups ? "heading" : "numeral"}
                color="primary"
                align="center"
                maxFontSizeMultiplier={hasGroups ? MAX_GROUP_FONT_SCALE : 1}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {segment}
              </Text>
            </View>
          ))}
        </View>
        {caption !== undefined && (
          <Text variant="caption" color="textMuted" align="center">
            {caption}
          </Text>
        )}
      </View>
      <View style={styles.actions}>
        <Button
          label={isCopied ? t("forms.copied") : t("forms.copy")}
          icon={isCopied ? "checkmark-circle" : "copy"}
          variant="secondary"
          isCompact
          style={styles.action}
          onPress={copyCode}
        />
        <Button
          label={t("common.share")}
          icon="share"
          variant={artwork ? "primary" : "secondary"}
          isCompact
          style={styles.action}
          onPress={shareCode}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { gap: SPACING.sm },
  box: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADII.control, backgroundColor: colors.surfaceTint },
  placeholder: { alignItems: "center", justifyContent: "center" },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs },
  tile: { paddingVertical: SPACING.sm, borderRadius: RADII.control - SPACING.xs, backgroundColor: colors.surface },
  characterTile: { flex: 1 },
  thirdTile: { flexGrow: 1, flexBasis: "30%" },
  halfTile: { flexGrow: 1, flexBasis: "45%" },
  actions: { flexDirection: "row", gap: SPACING.sm },
  action: { flex: 1 },
}));
