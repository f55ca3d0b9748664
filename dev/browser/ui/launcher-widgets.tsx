import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";

import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { WidgetPreview } from "@/components/widgets/widget-preview";
import { RADII, SPACING } from "@/constants/theme";
import { WALLPAPER_COLORS } from "@/constants/widget-styles";
import { useScheme } from "@/hooks/ui/use-theme";
import { useWidgetSource } from "@/hooks/widgets/use-widget-source";
import { designWidget } from "@/widgets/design-widget";
import { FAMILY_SIZES, getWidgetDefinition, WIDGET_KINDS, type WidgetFamily } from "@/widgets/widget-definitions";

const GRID_WIDTH = FAMILY_SIZES.systemMedium.width;

type LauncherWidgetsProps = { onOpen: (url: string) => void };

/** Every widget in every family. */
export function LauncherWidgets({ onOpen }: LauncherWidgetsProps): ReactNode {
  const source = useWidgetSource();
  const scheme = useScheme();
  const scale = Math.min(1, (useWindowDimensions().width - 2 * SPACING.xl) / GRID_WIDTH);

  function renderFamily(family: WidgetFamily): ReactNode {
    return WIDGET_KINDS.filter((kind) => getWidgetDefinition(kind).families.includes(family)).map((kind) => {
      const layout = designWidget(source, { kind, family, scheme, size: FAMILY_SIZES[family] });
      const [mainArea, ...linkAreas] = layout.areas;
      return (
        <View key={kind}>
          <Touchable
            testID={family === "systemSmall" ? `${kind}-widget` : `${kind}-widget-${family}`}
            onPress={() => onOpen(mainArea.url)}
          >
            <WidgetPreview layout={layout} scale={scale} />
          </Touchable>
          {linkAreas.map(({ url, accessibilityLabel, frame: { x, y, width, height } }) => (
            <Pressable
              key={url}
              role="link"
              aria-label={accessibilityLabel}
              onPress={() => onOpen(url)}
              style={[styles.link, { left: x * scale, top: y * scale, width: width * scale, height: height * scale }]}
            />
          ))}
        </View>
      );
    });
  }

  return (
    <View style={[styles.column, { width: GRID_WIDTH * scale }]}>
      <View style={styles.grid}>
        {renderFamily("systemSmall")}
        {renderFamily("systemMedium")}
        {renderFamily("systemLarge")}
      </View>
      <Text variant="label" align="center">
        iOS lock screen
      </Text>
      <LinearGradient colors={WALLPAPER_COLORS.lockScreen} style={[styles.grid, styles.lockScreen]}>
        {renderFamily("accessoryInline")}
        {renderFamily("accessoryRectangular")}
        {renderFamily("accessoryCircular")}
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: "center", gap: SPACING.lg },
  grid: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", rowGap: SPACING.lg },
  lockScreen: { justifyContent: "center", columnGap: 3 * SPACING.xxl, padding: SPACING.lg, borderRadius: RADII.card },
  link: { position: "absolute" },
});
