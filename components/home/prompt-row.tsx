import type { ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/ui/button";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { MAX_FONT_SCALE, RADII, SIZES, SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/ui/use-theme";

type PromptRowProps = {
  icon: IconName;
  label: string;
  detail?: string;
  onPress: () => void;
  dismissal?: { label: string; onPress: () => void };
};

/** The form of every prompt on Home. */
export function PromptRow({ icon, label, detail, onPress, dismissal }: PromptRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Touchable onPress={onPress} style={[styles.link, !dismissal && styles.wideLink]}>
        <Icon name={icon} size={16} />
        <View style={styles.labels}>
          <Text variant="label" color="primary" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
            {label}
          </Text>
          {detail !== undefined && (
            <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
              {detail}
            </Text>
          )}
        </View>
        {!dismissal && <Icon name="chevron-forward" size={18} color="textMuted" />}
      </Touchable>
      {dismissal && <IconButton icon="close" color="textMuted" {...dismissal} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: "row", alignItems: "center", borderRadius: RADII.control, backgroundColor: colors.surfaceTint },
  link: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  wideLink: { paddingRight: SPACING.md },
  labels: { flex: 1 },
}));
