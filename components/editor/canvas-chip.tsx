import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { MAX_FONT_SCALE, RADII, SIZES, SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/ui/use-theme";

type CanvasChipProps = {
  icon: IconName;
  label: string;
  /** Shown in place of `label`; null shows the icon alone. */
  text?: string | null;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

/** A small button that floats on the note. */
export function CanvasChip({ icon, label, text = label, onPress, style }: CanvasChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.target, style]}>
      <View style={styles.chip}>
        <Icon name={icon} size={16} />
        {text !== null && (
          <Text
            variant="label"
            color="primary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
            style={styles.text}
          >
            {text}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: {
    flexShrink: 1,
    minWidth: SIZES.touchTarget,
    height: SIZES.touchTarget,
    paddingVertical: SPACING.xs,
    // Gives the view a background on Android. Without one, the ink gesture below also receives a touch on the padding.
    borderRadius: RADII.control,
  },
  chip: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    paddingHorizontal: 10,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  text: { flexShrink: 1 },
}));
