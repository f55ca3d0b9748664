import type { ReactNode } from "react";
import { View } from "react-native";

import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { Touchable, type TouchableProps } from "@/components/ui/touchable";
import { MAX_FONT_SCALE, RADII, SIZES, SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/ui/use-theme";

type RoundButtonProps = Omit<TouchableProps, "style"> & { caption: string; isLoading?: boolean; children: ReactNode };

/** An icon in a tinted circle, above its caption. */
export function RoundButton({ caption, isLoading, children, ...props }: RoundButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={caption} {...props} aria-busy={isLoading} disabled={isLoading} style={styles.button}>
      <View style={styles.circle}>{isLoading ? <Spinner /> : children}</View>
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
        {caption}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: { alignItems: "center", gap: SPACING.xs },
  circle: {
    width: SIZES.button,
    height: SIZES.button,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceTint,
  },
}));
