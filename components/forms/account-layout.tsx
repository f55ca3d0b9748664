import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Header } from "@/components/ui/header";
import { Screen, ScrollContent } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { FONTS, SIZES, SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/ui/use-theme";

type AccountLayoutProps = {
  /** Shown above the title. */
  artwork?: ReactNode;
  /** Replaces `artwork` in a short window, where the main action needs the room. */
  compactArtwork?: ReactNode;
  title: string;
  message: string;
  isMessageHandwritten?: boolean;
  /** A back or close button. With one, the content starts at the top instead of being centred. */
  navigationButton?: ReactNode;
  children: ReactNode;
};

/** One narrow, scrolling column on a soft gradient. */
export function AccountLayout({
  artwork,
  compactArtwork,
  title,
  message,
  isMessageHandwritten,
  navigationButton,
  children,
}: AccountLayoutProps): ReactNode {
  const { surfaceTint, background } = useColors();
  const isShortWindow = useWindowDimensions().height < SIZES.shortWindowHeight;
  const isTitleInHeader = isShortWindow && navigationButton !== undefined;
  return (
    <Screen>
      <LinearGradient colors={[surfaceTint, background]} locations={[0, 0.6]} style={StyleSheet.absoluteFill} />
      {isTitleInHeader ? (
        <Header title={title} left={navigationButton} />
      ) : (
        navigationButton && <View style={styles.navigationBar}>{navigationButton}</View>
      )}
      <ScrollContent contentContainerStyle={[styles.content, !navigationButton && styles.centeredContent]}>
        <View style={styles.introduction}>
          {!isTitleInHeader && (
            <>
              <View aria-hidden style={styles.artwork}>
                {isShortWindow ? compactArtwork : artwork}
              </View>
              <Text variant={isShortWindow ? "title" : "numeral"} role="heading" align="center">
                {title}
              </Text>
            </>
          )}
          <Text
            color={isMessageHandwritten ? "primary" : "textMuted"}
            align="center"
            style={isMessageHandwritten && styles.handwriting}
          >
            {message}
          </Text>
        </View>
        {children}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  navigationBar: { height: SIZES.header, justifyContent: "center", paddingHorizontal: SPACING.sm },
  content: { maxWidth: SIZES.formWidth + 2 * SPACING.lg },
  centeredContent: { justifyContent: "center", paddingTop: SPACING.lg },
  introduction: { gap: SPACING.xs, marginBottom: SPACING.sm, paddingHorizontal: SPACING.sm },
  handwriting: { fontFamily: FONTS.handwriting, fontSize: 22, lineHeight: 28 },
  artwork: { alignItems: "center", marginBottom: SPACING.xs },
});
