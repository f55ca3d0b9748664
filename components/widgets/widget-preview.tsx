import Ionicons from "@expo/vector-icons/Ionicons";
import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text, type TextProps } from "@/components/ui/text";
import type { WidgetColors } from "@/constants/widget-styles";
import { getNoteImageSize, getNumeralFontSize, NUMERAL_LINE_HEIGHT_EM, WIDGET_METRICS } from "@/widgets/widget-metrics";
import type { CountContent, MessageContent, NoteImageContent, WidgetProps } from "@/widgets/widget-props";

/** The side of a small widget on a 390-point iPhone. */
export const WIDGET_PREVIEW_SIZE = 158;
const LAYOUT_SIZE = { width: WIDGET_PREVIEW_SIZE, height: WIDGET_PREVIEW_SIZE };

type ContentProps<Content> = { content: Content; colors: WidgetColors };

function FixedText(props: TextProps): ReactNode {
  return <Text variant="label" numberOfLines={1} allowFontScaling={false} {...props} />;
}

function NoteLayout({ content, colors }: ContentProps<NoteImageContent>): ReactNode {
  return (
    <View style={styles.centered}>
      <Image source={content.imageUri || null} cachePolicy="none" accessibilityLabel="" style={styles.image} />
      <View style={styles.caption}>
        <Ionicons name="heart" size={WIDGET_METRICS.captionIconSize} color={colors.accent} />
        <FixedText style={[styles.senderName, { color: colors.text }]}>{content.senderName}</FixedText>
      </View>
    </View>
  );
}

function CountLayout({ content, colors }: ContentProps<CountContent>): ReactNode {
  const fontSize = getNumeralFontSize(content, LAYOUT_SIZE);
  const numeralStyle = { color: colors.accent, fontSize, lineHeight: fontSize * NUMERAL_LINE_HEIGHT_EM };
  return (
    <View style={styles.count}>
      <View style={styles.countTitle}>
        <FixedText numberOfLines={2} style={{ color: colors.text }}>
          {content.title}
        </FixedText>
      </View>
      <View style={styles.numeralRow}>
        {content.prefix !== "" && <FixedText style={{ color: colors.textMuted }}>{content.prefix}</FixedText>}
        <FixedText variant="display" style={numeralStyle}>
          {content.value}
        </FixedText>
      </View>
      {content.suffix !== "" && <FixedText style={{ color: colors.textMuted }}>{content.suffix}</FixedText>}
    </View>
  );
}

function MessageLayout({ content, colors }: ContentProps<MessageContent>): ReactNode {
  return (
    <View style={styles.centered}>
      <Ionicons name="heart" size={WIDGET_METRICS.messageIconSize} color={colors.accent} />
      <FixedText variant="bodyBold" style={{ color: colors.text }}>
        {content.title}
      </FixedText>
      <FixedText
        variant="caption"
        align="center"
        numberOfLines={3}
        style={[styles.detail, { color: colors.textMuted }]}
      >
        {content.detail}
      </FixedText>
    </View>
  );
}

type WidgetPreviewProps = { widget: WidgetProps; size?: number };

/** A picture of a small home screen widget, scaled to a square whose side is `size`. */
export function WidgetPreview({ widget, size = WIDGET_PREVIEW_SIZE }: WidgetPreviewProps): ReactNode {
  const { content, colors, accessibilityLabel } = widget;
  return (
    <View accessible role="img" aria-label={accessibilityLabel} style={[styles.frame, { width: size, height: size }]}>
      <LinearGradient
        colors={[colors.backgroundTop, colors.backgroundBottom]}
        style={[styles.widget, { transform: [{ scale: size / WIDGET_PREVIEW_SIZE }] }]}
      >
        {content.type === "note" && <NoteLayout content={content} colors={colors} />}
        {content.type === "count" && <CountLayout content={content} colors={colors} />}
        {content.type === "message" && <MessageLayout content={content} colors={colors} />}
      </LinearGradient>
    </View>
  );
}

const { cornerRadius, padding, notePadding, gap, imageRadius } = WIDGET_METRICS;

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
  widget: { ...LAYOUT_SIZE, borderRadius: cornerRadius, overflow: "hidden" },
  centered: { flex: 1, alignItems: "center", justifyContent: "center", gap, padding: notePadding },
  image: { ...getNoteImageSize(LAYOUT_SIZE), borderRadius: imageRadius },
  caption: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap, paddingHorizontal: notePadding },
  senderName: { flexShrink: 1 },
  detail: { maxWidth: "100%" },
  count: { flex: 1, padding },
  countTitle: { flex: 1 },
  numeralRow: { flexDirection: "row", alignItems: "baseline", gap },
});
