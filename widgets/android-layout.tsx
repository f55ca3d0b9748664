// The library calls these components as plain functions: they cannot use hooks or fragments, or return null.
"use no memo";

import type { JSX } from "react";
import {
  FlexWidget,
  type FlexWidgetStyle,
  ImageWidget,
  type ImageWidgetSource,
  SvgWidget,
  TextWidget,
  type TextWidgetProps,
} from "react-native-android-widget";

import { FONTS } from "@/constants/theme";
import type { WidgetColors } from "@/constants/widget-styles";

import { getNoteImageSize, getNumeralFontSize, WIDGET_METRICS, type WidgetSize } from "./widget-metrics";
import type { CountContent, MessageContent, NoteImageContent, WidgetProps } from "./widget-props";

const { cornerRadius, padding, notePadding, gap, imageRadius, fontSize, titleFontSize } = WIDGET_METRICS;
const HEART_PATH = "M12 21.5C5 16.8 2 13 2 8.6a5.4 5.4 0 0 1 10-2.9a5.4 5.4 0 0 1 10 2.9c0 4.4-3 8.2-10 12.9z";
const MIN_HEIGHT_FOR_MESSAGE_ICON = 130;
const FILL_STYLE = { width: "match_parent", height: "match_parent" } as const;
const CENTERED_STYLE: FlexWidgetStyle = {
  ...FILL_STYLE,
  alignItems: "center",
  justifyContent: "center",
  flexGap: gap,
  padding: notePadding,
};

type ContentProps<Content> = { content: Content; colors: WidgetColors; size: WidgetSize };
type HeartProps = { color: string; size: number };

function Heart({ color, size }: HeartProps): JSX.Element {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><path d="${HEART_PATH}" fill="${color}"/></svg>`;
  return <SvgWidget svg={svg} style={{ width: size, height: size }} />;
}

/** The widget is a bitmap of a fixed size, so its text does not follow the system font scale. */
function Label({ style, ...props }: TextWidgetProps): JSX.Element {
  return (
    <TextWidget
      allowFontScaling={false}
      maxLines={1}
      truncate="END"
      {...props}
      style={{ fontFamily: FONTS.bold, fontSize, ...style }}
    />
  );
}

function NoteLayout({ content, colors, size }: ContentProps<NoteImageContent>): JSX.Element {
  const imageSize = getNoteImageSize(size);
  return (
    <FlexWidget style={CENTERED_STYLE}>
      <ImageWidget
        // The library's type omits `file:` URIs, which its ResourceUtils.getBitmap decodes.
        image={content.imageUri as ImageWidgetSource}
        imageWidth={imageSize.width}
        imageHeight={imageSize.height}
        radius={imageRadius}
        style={imageSize}
      />
      <FlexWidget style={{ flexDirection: "row", alignItems: "center", flexGap: gap, paddingHorizontal: notePadding }}>
        <Heart color={colors.accent} size={WIDGET_METRICS.captionIconSize} />
        <Label text={content.senderName} style={{ color: colors.text }} />
      </FlexWidget>
    </FlexWidget>
  );
}

function CountLayout({ content, colors, size }: ContentProps<CountContent>): JSX.Element {
  return (
    <FlexWidget style={{ ...FILL_STYLE, padding }}>
      <FlexWidget style={{ flex: 1, height: 0 }}>
        <Label text={content.title} maxLines={2} style={{ color: colors.text }} />
      </FlexWidget>
      {/* A horizontal LinearLayout with top gravity aligns its texts by baseline. */}
      <FlexWidget style={{ flexDirection: "row", alignItems: "flex-start", flexGap: gap }}>
        {content.prefix !== "" && <Label text={content.prefix} style={{ color: colors.textMuted }} />}
        <Label
          text={content.value}
          style={{ color: colors.accent, fontFamily: FONTS.heavy, fontSize: getNumeralFontSize(content, size) }}
        />
      </FlexWidget>
      {content.suffix !== "" && <Label text={content.suffix} style={{ color: colors.textMuted }} />}
    </FlexWidget>
  );
}

function MessageLayout({ content, colors, size }: ContentProps<MessageContent>): JSX.Element {
  return (
    <FlexWidget style={CENTERED_STYLE}>
      {size.height >= MIN_HEIGHT_FOR_MESSAGE_ICON && (
        <Heart color={colors.accent} size={WIDGET_METRICS.messageIconSize} />
      )}
      <Label text={content.title} style={{ color: colors.text, fontSize: titleFontSize }} />
      <Label
        text={content.detail}
        maxLines={3}
        style={{ color: colors.textMuted, fontFamily: FONTS.regular, textAlign: "center" }}
      />
    </FlexWidget>
  );
}

/** The layout of both Android widgets. `size` is in dp. */
export function renderAndroidWidget(
  { content, colors, url, accessibilityLabel }: WidgetProps,
  size: WidgetSize,
): JSX.Element {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: url }}
      accessibilityLabel={accessibilityLabel}
      style={{
        ...FILL_STYLE,
        borderRadius: cornerRadius,
        backgroundGradient: { from: colors.backgroundTop, to: colors.backgroundBottom, orientation: "TOP_BOTTOM" },
      }}
    >
      {content.type === "note" && <NoteLayout content={content} colors={colors} size={size} />}
      {content.type === "count" && <CountLayout content={content} colors={colors} size={size} />}
      {content.type === "message" && <MessageLayout content={content} colors={colors} size={size} />}
    </FlexWidget>
  );
}
