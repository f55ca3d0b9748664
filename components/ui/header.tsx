import { t } from "@lovesprig/locales";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from "react-native";

import { MAX_FONT_SCALE, SIZES, SPACING } from "@/constants/theme";

import { IconButton } from "./button";
import { Text } from "./text";

type HeaderProps = { title: string; subtitle?: string; left?: ReactNode; right?: ReactNode };

/** The title is centred, unless a wide `left` or `right` displaces it. */
export function Header({ title, subtitle, left, right }: HeaderProps): ReactNode {
  const [leftWidth, setLeftWidth] = useState(0);
  const [rightWidth, setRightWidth] = useState(0);
  const [titleWidth, setTitleWidth] = useState(0);
  // Unlike a browser, Yoga adds free space on top of `minWidth`, so unequal minimums would always displace the title.
  const maxSideWidth = (useWindowDimensions().width - titleWidth) / 2 - SPACING.sm - SPACING.xs;
  const getSideStyle = (width: number): StyleProp<ViewStyle> => [
    styles.side,
    width > maxSideWidth && { flexGrow: 0, minWidth: width },
  ];
  const textProps = { align: "center", numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE.compact } as const;
  return (
    <View style={styles.header}>
      <View style={getSideStyle(leftWidth)}>
        <View onLayout={({ nativeEvent }) => setLeftWidth(nativeEvent.layout.width)}>{left}</View>
      </View>
      <View onLayout={({ nativeEvent }) => setTitleWidth(nativeEvent.layout.width)} style={styles.titles}>
        <Text variant="heading" role="heading" {...textProps}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted" {...textProps}>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={[getSideStyle(rightWidth), styles.rightSide]}>
        <View onLayout={({ nativeEvent }) => setRightWidth(nativeEvent.layout.width)} style={styles.row}>
          {right}
        </View>
      </View>
    </View>
  );
}

export function BackButton(): ReactNode {
  const navigation = useNavigation();
  return <IconButton icon="chevron-back" label={t("common.back")} onPress={() => navigation.goBack()} />;
}

export function CloseButton(): ReactNode {
  const navigation = useNavigation();
  return <IconButton icon="close" label={t("common.close")} onPress={() => navigation.goBack()} />;
}

const styles = StyleSheet.create({
  header: {
    height: SIZES.header,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
  },
  side: { flexGrow: 1, flexBasis: 0, minWidth: SIZES.touchTarget, flexDirection: "row", alignItems: "center" },
  rightSide: { justifyContent: "flex-end" },
  row: { flexDirection: "row", alignItems: "center" },
  titles: { flexShrink: 1 },
});
