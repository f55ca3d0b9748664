import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { Image, StyleSheet, Text, View, type ViewStyle } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { PlantArtwork } from "@/components/plant/plant-artwork";
import { FONTS } from "@/constants/theme";
import { SAMPLE_NOTE_URI } from "@/widgets/sample-source";
import {
  FLEX_ALIGNMENTS,
  type Frame,
  type GaugeElement,
  type LabelElement,
  LINE_HEIGHT_EM,
  type NoteElement,
  type WidgetElement,
  type WidgetLayout,
} from "@/widgets/widget-layout";

import { SampleNote } from "./sample-note";

const RING_WIDTH = 6;

function getFrameStyle({ x, y, width, height }: Frame): ViewStyle {
  return { position: "absolute", left: x, top: y, width, height };
}

function Label({ spans, gap, align, verticalAlign, maxLines, capsule, frame: { height } }: LabelElement): ReactNode {
  const capsuleStyle = capsule && {
    height,
    paddingHorizontal: capsule.padding,
    borderRadius: height / 2,
    backgroundColor: capsule.color,
  };
  const alignItems = capsule || spans.some((span) => "icon" in span) ? "center" : "baseline";
  return (
    <View style={[styles.fill, { alignItems: FLEX_ALIGNMENTS[align], justifyContent: FLEX_ALIGNMENTS[verticalAlign] }]}>
      <View style={[styles.spans, { alignItems, gap }, capsuleStyle]}>
        {spans.map((span, index) =>
          "icon" in span ? (
            <View key={index}>
              <Svg width={span.size} height={span.size} viewBox="0 0 24 24">
                <Path d={span.icon.path} fill={span.color} />
              </Svg>
            </View>
          ) : (
            <Text
              key={index}
              numberOfLines={maxLines}
              allowFontScaling={false}
              style={[
                styles.text,
                {
                  color: span.color,
                  fontFamily: FONTS[span.weight],
                  fontSize: span.size,
                  lineHeight: span.size * LINE_HEIGHT_EM,
                  textAlign: align === "center" ? "center" : "left",
                },
              ]}
            >
              {span.text}
            </Text>
          ),
        )}
      </View>
    </View>
  );
}

function Note({ uri, imageFrame }: NoteElement): ReactNode {
  return (
    <View style={styles.clip}>
      <View style={getFrameStyle(imageFrame)}>
        {uri === SAMPLE_NOTE_URI ? (
          <SampleNote />
        ) : (
          uri !== "" && <Image source={{ uri }} fadeDuration={0} style={styles.fill} />
        )}
      </View>
    </View>
  );
}

function Ring({ frame: { width }, fraction, color, trackColor }: GaugeElement): ReactNode {
  const center = width / 2;
  const circle = { cx: center, cy: center, r: center - RING_WIDTH / 2, strokeWidth: RING_WIDTH, fill: "none" };
  const length = 2 * Math.PI * circle.r;
  return (
    <Svg width={width} height={width}>
      <Circle {...circle} stroke={trackColor} />
      <Circle
        {...circle}
        stroke={color}
        strokeLinecap="round"
        strokeDasharray={[fraction * length, length]}
        transform={`rotate(-90 ${center} ${center})`}
      />
    </Svg>
  );
}

function renderElement(element: WidgetElement): ReactNode {
  const { width, height } = element.frame;
  switch (element.type) {
    case "label":
      return <Label {...element} />;
    case "box":
      return <View style={[styles.fill, { backgroundColor: element.color, borderRadius: element.radius }]} />;
    case "note":
      return <Note {...element} />;
    case "plant":
      return <PlantArtwork {...element.appearance} size={width} />;
    case "ring":
      return <Ring {...element} />;
    case "bar":
      return (
        <View style={{ backgroundColor: element.trackColor, borderRadius: height }}>
          <View
            style={{ backgroundColor: element.color, borderRadius: height, width: width * element.fraction, height }}
          />
        </View>
      );
  }
}

type WidgetPreviewProps = { layout: WidgetLayout; scale?: number };

/** Draws a `WidgetLayout` in React Native, as a picture. */
export function WidgetPreview({
  layout: { size, cornerRadius, background, areas },
  scale = 1,
}: WidgetPreviewProps): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={areas.map(({ accessibilityLabel }) => accessibilityLabel).join(". ")}
      style={[styles.frame, { width: size.width * scale, height: size.height * scale }]}
    >
      <LinearGradient
        colors={background}
        style={[styles.widget, size, { borderRadius: cornerRadius, transform: [{ scale }] }]}
      >
        {areas.map(({ frame, elements }, areaIndex) => (
          <View key={areaIndex} style={getFrameStyle(frame)}>
            {elements.map((element, index) => (
              <View key={index} style={getFrameStyle(element.frame)}>
                {renderElement(element)}
              </View>
            ))}
          </View>
        ))}
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
  widget: { overflow: "hidden" },
  fill: { flex: 1 },
  clip: { flex: 1, overflow: "hidden" },
  spans: { flexDirection: "row", maxWidth: "100%" },
  text: { flexShrink: 1 },
});
