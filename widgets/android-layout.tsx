// The library calls components as plain functions: they cannot use hooks or fragments, or return null.
"use no memo";

import type { JSX } from "react";
import {
  FlexWidget,
  type HexColor,
  ImageWidget,
  type ImageWidgetSource,
  OverlapWidget,
  SvgWidget,
  TextWidget,
} from "react-native-android-widget";

import { FONTS } from "@/constants/theme";

import {
  FLEX_ALIGNMENTS,
  type Frame,
  type LabelElement,
  type Span,
  type WidgetElement,
  type WidgetLayout,
} from "./widget-layout";

const FILL_STYLE = { width: "match_parent", height: "match_parent" } as const;

type FrameStyle = Record<"marginLeft" | "marginTop" | "width" | "height", number>;

function getFrameStyle({ x, y, width, height }: Frame): FrameStyle {
  return { marginLeft: x, marginTop: y, width, height };
}

function renderSpan(span: Span, { align, maxLines }: LabelElement): JSX.Element {
  if ("icon" in span) {
    // AndroidSVG has no eight-digit colours.
    const opacity = parseInt(span.color.slice(7) || "FF", 16) / 255;
    const path = `<path d="${span.icon.path}" fill="${span.color.slice(0, 7)}" fill-opacity="${opacity}"/>`;
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24">${path}</svg>`;
    return <SvgWidget svg={svg} style={{ width: span.size, height: span.size }} />;
  }
  // The widget is a bitmap of a fixed size, so its text does not follow the system font scale.
  return (
    <TextWidget
      text={span.text}
      allowFontScaling={false}
      maxLines={maxLines}
      truncate="END"
      style={{
        fontFamily: FONTS[span.weight],
        fontSize: span.size,
        color: span.color as HexColor,
        textAlign: align === "center" ? "center" : "left",
      }}
    />
  );
}

function renderLabel(label: LabelElement): JSX.Element {
  const { frame, spans, capsule } = label;
  const capsuleStyle = capsule && {
    height: frame.height,
    paddingHorizontal: capsule.padding,
    borderRadius: frame.height / 2,
    backgroundColor: capsule.color as HexColor,
  };
  // A horizontal LinearLayout with top gravity aligns its texts by baseline.
  const alignItems = capsule || spans.some((span) => "icon" in span) ? "center" : "flex-start";
  return (
    <FlexWidget
      style={{
        ...getFrameStyle(frame),
        alignItems: FLEX_ALIGNMENTS[label.align],
        justifyContent: FLEX_ALIGNMENTS[label.verticalAlign],
      }}
    >
      <FlexWidget style={{ flexDirection: "row", alignItems, flexGap: label.gap, ...capsuleStyle }}>
        {spans.map((span) => renderSpan(span, label))}
      </FlexWidget>
    </FlexWidget>
  );
}

/** The library's type omits `file:` URIs and drawable names, which its ResourceUtils.getBitmap decodes. */
function renderImage(source: string, frame: Frame): JSX.Element {
  return (
    <ImageWidget
      image={source as ImageWidgetSource}
      imageWidth={frame.width}
      imageHeight={frame.height}
      style={getFrameStyle(frame)}
    />
  );
}

function renderBox(frame: Frame, borderRadius: number, color: string, child?: JSX.Element): JSX.Element {
  return (
    <FlexWidget style={{ ...getFrameStyle(frame), borderRadius, backgroundColor: color as HexColor }}>
      {child}
    </FlexWidget>
  );
}

function renderElement(element: WidgetElement): JSX.Element {
  const { frame } = element;
  switch (element.type) {
    case "label":
      return renderLabel(element);
    case "box":
      return renderBox(frame, element.radius, element.color);
    case "note":
      return <FlexWidget style={getFrameStyle(frame)}>{renderImage(element.uri, element.imageFrame)}</FlexWidget>;
    case "plant":
      return renderImage(element.imageName, frame);
    case "bar":
    case "ring": {
      const valueFrame = { x: 0, y: 0, width: frame.width * element.fraction, height: frame.height };
      return renderBox(
        frame,
        frame.height / 2,
        element.trackColor,
        renderBox(valueFrame, frame.height / 2, element.color),
      );
    }
  }
}

function renderLayout({ background: [from, to], cornerRadius, areas }: WidgetLayout): JSX.Element {
  return (
    <OverlapWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: areas[0].url }}
      accessibilityLabel={areas[0].accessibilityLabel}
      style={{
        ...FILL_STYLE,
        overflow: "hidden",
        borderRadius: cornerRadius,
        backgroundGradient: { from: from as HexColor, to: to as HexColor, orientation: "TOP_BOTTOM" },
      }}
    >
      {areas.map(({ frame, url, accessibilityLabel, elements }, index) => (
        <OverlapWidget
          key={index}
          {...(index > 0 && { clickAction: "OPEN_URI", clickActionData: { uri: url }, accessibilityLabel })}
          style={getFrameStyle(frame)}
        >
          {elements.map(renderElement)}
        </OverlapWidget>
      ))}
    </OverlapWidget>
  );
}

/** Draws a `WidgetLayout` per orientation. The library's patch gives the launcher each child as a view of its own. */
export function renderAndroidWidget(portraitLayout: WidgetLayout, landscapeLayout: WidgetLayout): JSX.Element {
  return <OverlapWidget>{[portraitLayout, landscapeLayout].map(renderLayout)}</OverlapWidget>;
}
