import { setStringAsync } from "expo-clipboard";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useShowToast } from "@/components/ui/toast";
import { MAX_FONT_SCALE, RADII, SPACING } from "@/constants/theme";
import { useServices } from "@/hooks/use-services";
import { createStylesHook } from "@/hooks/use-theme";

type CodePlaceholderProps = { children: ReactNode };

/** Its minimum height is that of a `CodeBox` with an invite code, so that loading does not move the form below it. */
export function CodePlaceholder({ children }: CodePlaceholderProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.box, styles.placeholder]}>{children}</View>;
}

type CodeBoxProps = {
  label: string;
  /** One tile each: the characters of an invite code, or the groups of a recovery key. */
  segments: string[];
  caption?: string;
  copiedText: string;
  sharedText: string;
};

export function CodeBox({ label, segments, caption, copiedText, sharedText }: CodeBoxProps): ReactNode {
  const styles = useStyles();
  const { sharing } = useServices().platform;
  const showToast = useShowToast();
  const hasGroups = segments.some((segment) => segment.length > 1);

  async function copyCode(): Promise<void> {
    const isCopied = await setStringAsync(copiedText).catch(() => false);
    showToast(isCopied ? "Copied" : "Couldn’t copy. Try Share instead.");
  }

  function shareCode(): Promise<void> {
    return sharing.shareText(sharedText).catch(() => showToast("Couldn’t share. Try Copy instead."));
  }

  return (
    <View style={styles.container}>
      <View style={styles.box}>
        <Text variant="label" color="textMuted" align="center" aria-hidden>
          {label}
        </Text>
        {/* The spaces make a screen reader spell the code. */}
        <View accessible role="img" aria-label={`${label}: ${[...segments.join("")].join(" ")}`} style={styles.tiles}>
          {segments.map((segment, index) => (
            <View key={index} style={[styles.tile, hasGroups ? styles.groupTile : styles.characterTile]}>
              <Text
                variant={hasGroups ? "heading" : "numeral"}
                color="primary"
                align="center"
                maxFontSizeMultiplier={hasGroups ? MAX_FONT_SCALE.content : 1}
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
        <Button label="Copy" icon="copy" variant="secondary" isCompact style={styles.action} onPress={copyCode} />
        <Button label="Share" icon="share" variant="secondary" isCompact style={styles.action} onPress={shareCode} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { gap: SPACING.sm },
  box: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADII.control, backgroundColor: colors.surfaceTint },
  placeholder: { minHeight: 180, alignItems: "center", justifyContent: "center" },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs },
  tile: { paddingVertical: SPACING.sm, borderRadius: RADII.control - SPACING.xs, backgroundColor: colors.surface },
  characterTile: { flex: 1 },
  groupTile: { flexGrow: 1, minWidth: "31%" },
  actions: { flexDirection: "row", gap: SPACING.sm },
  action: { flex: 1 },
}));
