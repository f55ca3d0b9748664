import { Gauge, HStack, Image, Label, Link, RoundedRectangle, Text, ZStack } from "@expo/ui/swift-ui";
import {
  accessibilityElement,
  accessibilityLabel,
  aspectRatio,
  background,
  clipped,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  gaugeStyle,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  offset,
  padding,
  resizable,
  widgetAccentedRenderingMode,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { WidgetEnvironment } from "expo-widgets";
import type { JSX } from "react";

import type { IosWidgetProps } from "./ios-timeline";
import type { Frame, LabelElement, Size, Span, WidgetArea, WidgetElement } from "./widget-layout";

type ShapeStyle = Parameters<typeof foregroundStyle>[0];
type Modifier = ReturnType<typeof frame>;
type Alignment = Parameters<typeof frame>[0]["alignment"];
/** The extension passes `showsContainerBackground`, which the library's type omits. */
type Environment = WidgetEnvironment & { showsContainerBackground?: boolean };

/**
 * Draws a `WidgetLayout` in SwiftUI. Babel replaces this function with its source text, which the widget extension
 * evaluates with only @expo/ui in scope. It must not use another import, a module-scope value, a backslash escape,
 * or syntax that compiles to a Babel helper, such as spread.
 */
export function renderIosWidget(props: Partial<IosWidgetProps>, environment: Environment): JSX.Element {
  "widget";
  const layout = environment.colorScheme === "dark" ? props.dark : props.light;
  // WidgetKit's placeholder has no props.
  if (!layout) {
    return (
      <ZStack modifiers={[containerBackground({ type: "hierarchical", style: "quaternary" }, "widget")]}>
        <Image systemName="heart.fill" size={28} />
      </ZStack>
    );
  }

  // A tinted home screen keeps only the opacity of each colour. StandBy keeps colours, on black.
  const isTinted = environment.widgetRenderingMode === "accented";
  const lacksBackground = isTinted || environment.showsContainerBackground === false;
  const getForeground = (color: string): ShapeStyle =>
    lacksBackground ? "#FFFFFF" + color.slice("#RRGGBB".length) : color;

  const setSize = (size: Size, alignment?: Alignment): Modifier =>
    frame({ width: size.width, height: size.height, alignment: alignment ?? "topLeading" });
  const setPosition = (position: Frame): Modifier => padding({ leading: position.x, top: position.y });

  // @expo/ui applies the modifiers of a Text twice, so padding belongs on a stack.
  const renderSpan = (span: Span, label: LabelElement, key: number): JSX.Element => {
    const foreground = foregroundStyle(label.capsule ? span.color : getForeground(span.color));
    if ("icon" in span) {
      const iconSize = setSize({ width: span.size, height: span.size }, "center");
      return (
        <Image
          key={key}
          systemName={span.icon.symbol}
          modifiers={[resizable(), aspectRatio({ contentMode: "fit" }), iconSize, foreground]}
        />
      );
    }
    return (
      <Text
        key={key}
        modifiers={[
          font({ size: span.size, weight: span.weight === "regular" ? "medium" : span.weight, design: "rounded" }),
          foreground,
          lineLimit(label.maxLines),
          multilineTextAlignment(label.align === "center" ? "center" : "leading"),
          minimumScaleFactor(0.8),
        ]}
      >
        {span.text}
      </Text>
    );
  };

  const renderLabel = (label: LabelElement): JSX.Element => {
    const alignments = {
      top: { start: "topLeading", center: "top", end: "topTrailing" },
      center: { start: "leading", center: "center", end: "trailing" },
    } as const;
    const capsuleModifiers = label.capsule
      ? [
          padding({ horizontal: label.capsule.padding }),
          frame({ height: label.frame.height }),
          background(isTinted ? "#FFFFFF33" : label.capsule.color),
          clipShape("capsule"),
        ]
      : [];
    return (
      <HStack
        alignment={label.spans.some((span) => "icon" in span) ? "center" : "firstTextBaseline"}
        spacing={label.gap}
        modifiers={capsuleModifiers.concat(setSize(label.frame, alignments[label.verticalAlign][label.align]))}
      >
        {label.spans.map((span, index) => renderSpan(span, label, index))}
      </HStack>
    );
  };

  const renderBox = (size: Size, radius: number, color: ShapeStyle): JSX.Element => (
    <RoundedRectangle cornerRadius={radius} modifiers={[foregroundStyle(color), setSize(size)]} />
  );

  // A tinted home screen would otherwise draw an image as a white silhouette.
  const renderImage = (uri: string, size: Size, x: number, y: number): JSX.Element => (
    <Image
      uiImage={uri}
      modifiers={[resizable(), widgetAccentedRenderingMode("fullColor"), setSize(size), offset({ x, y })]}
    />
  );

  const renderElement = (element: WidgetElement): JSX.Element | null => {
    const size = element.frame;
    switch (element.type) {
      case "label":
        // Tinted text would be white on a white note.
        return isTinted && element.isOverlay ? null : renderLabel(element);
      case "box":
        return isTinted ? null : renderBox(size, element.radius, element.color);
      case "note":
        return (
          <ZStack modifiers={[setSize(size), clipped()]}>
            {renderImage(element.uri, element.imageFrame, element.imageFrame.x, element.imageFrame.y)}
          </ZStack>
        );
      case "plant":
        return renderImage(props.resourceDirectoryUri + element.imageName + ".webp", size, 0, 0);
      case "ring":
        return <Gauge value={element.fraction} modifiers={[gaugeStyle("circularCapacity"), setSize(size, "center")]} />;
      case "bar":
        return (
          <ZStack alignment="leading">
            {renderBox(size, size.height / 2, getForeground(element.trackColor))}
            {renderBox(
              { width: size.width * element.fraction, height: size.height },
              size.height / 2,
              getForeground(element.color),
            )}
          </ZStack>
        );
    }
  };

  const renderArea = (area: WidgetArea): JSX.Element => (
    <ZStack
      alignment="topLeading"
      modifiers={[setSize(area.frame), accessibilityElement("ignore"), accessibilityLabel(area.accessibilityLabel)]}
    >
      {area.elements.map((element, index) => (
        <ZStack key={index} modifiers={[setPosition(element.frame)]}>
          {renderElement(element)}
        </ZStack>
      ))}
    </ZStack>
  );

  const gradient: ShapeStyle = {
    type: "linearGradient",
    colors: layout.background,
    startPoint: { x: 0.5, y: 0 },
    endPoint: { x: 0.5, y: 1 },
  };
  const rootModifiers = [
    frame({ maxWidth: Infinity, maxHeight: Infinity }),
    // iOS 16 has no container background. It is also the only version that reports no content margins.
    environment.widgetContentMargins ? containerBackground(gradient, "widget") : background(gradient),
    widgetURL(layout.areas[0].url),
  ];

  // The system lays out the inline family itself, from one symbol and one text.
  const inlineLabel = layout.areas[0].elements[0];
  if (environment.widgetFamily === "accessoryInline" && inlineLabel?.type === "label") {
    return (
      <Label
        systemImage={inlineLabel.spans.find((span) => "icon" in span)?.icon.symbol}
        title={inlineLabel.spans.find((span) => "text" in span)?.text}
        modifiers={rootModifiers}
      />
    );
  }

  return (
    <ZStack alignment="topLeading" modifiers={[setSize(layout.size)].concat(rootModifiers)}>
      {layout.areas.map((area, index) => (
        <ZStack key={index} modifiers={[setPosition(area.frame)]}>
          {index === 0 ? renderArea(area) : <Link destination={area.url}>{renderArea(area)}</Link>}
        </ZStack>
      ))}
    </ZStack>
  );
}
