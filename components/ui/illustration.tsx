import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";

import { useColors } from "@/hooks/ui/use-theme";

const SPARKLES_PATH = "M190 26v14M183 33h14M28 128v10M23 133h10M204 62v0.1M46 22v0.1";

type IllustrationProps = { children: ReactNode };

/** Draws `children` on a tinted circle in a 220×170 view box. It grows with the free height of its parent. */
export function Illustration({ children }: IllustrationProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height="100%" viewBox="0 0 220 170" style={StyleSheet.absoluteFill}>
        <Circle cx={110} cy={85} r={82} fill={colors.surfaceTint} />
        <G fill="none" strokeWidth={3.5} strokeLinecap="round" strokeLinejoin="round">
          {children}
          <Path d={SPARKLES_PATH} stroke={colors.primary} strokeWidth={3} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, alignSelf: "stretch", height: 96, maxHeight: 190 } });
