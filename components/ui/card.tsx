import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { RADII, SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/ui/use-theme";

import { Touchable } from "./touchable";

type CardProps = ViewProps & { onPress?: () => void };

export function Card({ style, onPress, ...props }: CardProps): ReactNode {
  const cardStyle = [useStyles().card, style];
  return onPress ? <Touchable {...props} onPress={onPress} style={cardStyle} /> : <View {...props} style={cardStyle} />;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
