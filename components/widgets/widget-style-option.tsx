import Ionicons from "@expo/vector-icons/Ionicons";
import type { WidgetStyle } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { RADII, SPACING } from "@/constants/theme";
import { COLORS_BY_WIDGET_STYLE } from "@/constants/widget-styles";
import { playHaptic } from "@/hooks/ui/haptics";
import { createStylesHook } from "@/hooks/ui/use-theme";

const SWATCH_SIZE = 34;

type WidgetStyleOptionProps = {
  widgetStyle: WidgetStyle;
  detail: string;
  isSelected: boolean;
  disabled: boolean;
  onSelect: () => void;
};

export function WidgetStyleOption({
  widgetStyle,
  detail,
  isSelected,
  disabled,
  onSelect,
}: WidgetStyleOptionProps): ReactNode {
  const styles = useStyles();
  const { backgroundTop, backgroundBottom, accent } = COLORS_BY_WIDGET_STYLE[widgetStyle];
  const label = t(`widgets.style.${widgetStyle}`);
  return (
    <Touchable
      role="radio"
      aria-label={`${label}, ${detail}`}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => {
        playHaptic("selection");
        onSelect();
      }}
      style={styles.option}
    >
      <LinearGradient colors={[backgroundTop, backgroundBottom]} style={styles.swatch}>
        <Ionicons name="heart" size={SWATCH_SIZE / 2} color={accent} aria-hidden />
      </LinearGradient>
      <View style={styles.labels}>
        <Text variant="bodyBold">{label}</Text>
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      </View>
      <Icon
        name={isSelected ? "checkmark-circle" : "ellipse-outline"}
        size={24}
        color={isSelected ? "primary" : "outline"}
      />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
  },
  labels: { flex: 1 },
}));
