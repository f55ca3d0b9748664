import { type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { encode } from "uqr";

import { COLORS_BY_SCHEME } from "@/constants/theme";

/** The blank margin that the standard requires, in modules. */
const QUIET_ZONE = 4;
/** Some scanners cannot read light modules on a dark ground, so both schemes use these. */
const { surface, text } = COLORS_BY_SCHEME.light;

type QrCodeProps = { content: string; label: string; size: number };

export function QrCode({ content, label, size }: QrCodeProps): ReactNode {
  const { moduleCount, path } = useMemo(() => {
    const { data } = encode(content, { ecc: "M", border: QUIET_ZONE });
    const squares = data.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : "")));
    return { moduleCount: data.length, path: squares.join("") };
  }, [content]);
  return (
    <View accessible role="img" aria-label={label} style={styles.container}>
      <Svg width={size} height={size} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
        <Rect width={moduleCount} height={moduleCount} rx={QUIET_ZONE - 1} fill={surface} />
        <Path d={path} fill={text} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignSelf: "center" } });
