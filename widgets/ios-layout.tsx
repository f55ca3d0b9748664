import { HStack, Image, Spacer, Text, VStack, ZStack } from "@expo/ui/swift-ui";
import {
  accessibilityElement,
  accessibilityLabel,
  aspectRatio,
  background,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  padding,
  resizable,
  widgetAccentedRenderingMode,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { WidgetEnvironment } from "expo-widgets";
import type { JSX } from "react";

import type { CountContent, MessageContent, NoteImageContent, WidgetProps } from "./widget-props";

type ShapeStyle = Parameters<typeof foregroundStyle>[0];
/** The extension passes `showsContainerBackground`, which the library's type omits. */
type Environment = WidgetEnvironment & { showsContainerBackground?: boolean };
type TextOptions = { size?: number; weight?: "medium" | "heavy"; maxLines?: number };

/**
 * The layout of both iOS widgets. Babel replaces this function with its source text, which the widget extension
 * evaluates with only @expo/ui in scope. It must not use another import, a module-scope value, a backslash escape,
 * or syntax that compiles to a Babel helper, such as spread.
 */
export function renderIosWidget(props: WidgetProps | Record<string, never>, environment: Environment): JSX.Element {
  "widget";
  // WidgetKit's placeholder has no props.
  if (!props.content) {
    return (
      <ZStack modifiers={[containerBackground({ type: "hierarchical", style: "quaternary" }, "widget")]}>
        <Image systemName="heart.fill" size={28} />
      </ZStack>
    );
  }

  const { content, colors, metrics } = props;
  const gradient: ShapeStyle = {
    type: "linearGradient",
    colors: [colors.backgroundTop, colors.backgroundBottom],
    startPoint: { x: 0.5, y: 0 },
    endPoint: { x: 0.5, y: 1 },
  };

  // StandBy removes the background, which would leave dark text on black.
  const getForeground = (color: string): ShapeStyle =>
    environment.showsContainerBackground === false ? { type: "hierarchical", style: "primary" } : color;

  const renderHeart = (size: number): JSX.Element => (
    <Image systemName="heart.fill" size={size} modifiers={[foregroundStyle(getForeground(colors.accent))]} />
  );

  // @expo/ui applies the modifiers of a Text twice, so padding belongs on a stack.
  const renderText = (text: string, color: string, options: TextOptions): JSX.Element => (
    <Text
      modifiers={[
        font({ size: options.size ?? metrics.fontSize, weight: options.weight ?? "bold", design: "rounded" }),
        foregroundStyle(getForeground(color)),
        lineLimit(options.maxLines ?? 1),
        minimumScaleFactor(options.weight === "heavy" ? 0.4 : 0.9),
      ]}
    >
      {text}
    </Text>
  );

  const renderNote = (note: NoteImageContent): JSX.Element => (
    <VStack
      spacing={metrics.gap}
      modifiers={[padding({ all: environment.widgetFamily === "systemLarge" ? metrics.padding : metrics.notePadding })]}
    >
      <Image
        uiImage={note.imageUri}
        modifiers={[
          resizable(),
          // A tinted home screen would otherwise draw the opaque image as a white rectangle.
          widgetAccentedRenderingMode("fullColor"),
          aspectRatio({ contentMode: "fit" }),
          clipShape("roundedRectangle", metrics.imageRadius),
        ]}
      />
      <HStack spacing={metrics.gap} modifiers={[padding({ horizontal: metrics.notePadding })]}>
        {renderHeart(metrics.captionIconSize)}
        {renderText(note.senderName, colors.text, {})}
      </HStack>
    </VStack>
  );

  const renderCount = (count: CountContent): JSX.Element => (
    <VStack
      alignment="leading"
      spacing={0}
      modifiers={[frame({ maxWidth: Infinity, alignment: "leading" }), padding({ all: metrics.padding })]}
    >
      {renderText(count.title, colors.text, { maxLines: 2 })}
      <Spacer minLength={0} />
      <HStack alignment="firstTextBaseline" spacing={metrics.gap}>
        {count.prefix !== "" && renderText(count.prefix, colors.textMuted, {})}
        {renderText(count.value, colors.accent, { size: metrics.maxNumeralFontSize, weight: "heavy" })}
      </HStack>
      {count.suffix !== "" && renderText(count.suffix, colors.textMuted, {})}
    </VStack>
  );

  const renderMessage = (message: MessageContent): JSX.Element => (
    <VStack spacing={metrics.gap} modifiers={[multilineTextAlignment("center"), padding({ all: metrics.notePadding })]}>
      {renderHeart(metrics.messageIconSize)}
      {renderText(message.title, colors.text, { size: metrics.titleFontSize })}
      {renderText(message.detail, colors.textMuted, { weight: "medium", maxLines: 3 })}
    </VStack>
  );

  // iOS 16 has no container background. It is also the only version that reports no content margins.
  return (
    <ZStack
      modifiers={[
        frame({ maxWidth: Infinity, maxHeight: Infinity }),
        environment.widgetContentMargins ? containerBackground(gradient, "widget") : background(gradient),
        widgetURL(props.url),
        accessibilityElement("ignore"),
        accessibilityLabel(props.accessibilityLabel),
      ]}
    >
      {content.type === "note" && renderNote(content)}
      {content.type === "count" && renderCount(content)}
      {content.type === "message" && renderMessage(content)}
    </ZStack>
  );
}
