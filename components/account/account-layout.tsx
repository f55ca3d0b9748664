import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Screen, ScrollContent } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { SIZES, SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";

type AccountLayoutProps = {
  /** Shown above the title. */
  artwork: ReactNode;
  title: string;
  message?: string;
  /** A back or close button. With one, the content starts at the top instead of being centred. */
  navigationButton?: ReactNode;
  children: ReactNode;
};

/** One narrow, scrolling column on a soft gradient. */
export function AccountLayout({ artwork, title, message, navigationButton, children }: AccountLayoutProps): ReactNode {
  const { surfaceTint, background } = useColors();
  return (
    <Screen>
      <LinearGradient colors={[surfaceTint, background]} locations={[0, 0.6]} style={StyleSheet.absoluteFill} />
      {navigationButton && <View style={styles.navigationBar}>{navigationButton}</View>}
      <ScrollContent contentContainerStyle={[styles.content, !navigationButton && styles.centredContent]}>
        <View style={styles.introduction}>
          <View aria-hidden style={styles.artwork}>
            {artwork}
          </View>
          <Text variant="numeral" role="heading" align="center">
            {title}
          </Text>
          {message !== undefined && (
            <Text color="textMuted" align="center">
              {message}
            </Text>
          )}
        </View>
        {children}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  navigationBar: { height: SIZES.header, justifyContent: "center", paddingHorizontal: SPACING.sm },
  content: { maxWidth: SIZES.formWidth + 2 * SPACING.lg },
  centredContent: { justifyContent: "center", paddingTop: SPACING.lg },
  introduction: { gap: SPACING.xs, marginBottom: SPACING.sm, paddingHorizontal: SPACING.sm },
  artwork: { alignItems: "center", marginBottom: SPACING.xs },
});
