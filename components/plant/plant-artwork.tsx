import { FREE_POT_DESIGN, type PlantStage, type PlantState, type PotDesign } from "@lovesprig/core";
import { type ComponentProps, memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import Svg, { G } from "react-native-svg";

import { getSoilY, getStageTransform, VIEW_SIZE } from "./artwork/geometry";
import { Pot } from "./artwork/pot";
import { Seed } from "./artwork/seed";
import { Stems } from "./artwork/stems";
import { Tree } from "./artwork/tree";

type FoliageProps = { stage: PlantStage; state: PlantState };

const Foliage = memo(function Foliage({ stage, state }: FoliageProps): ReactNode {
  if (stage === "seed") return <Seed state={state} />;
  return stage === "tree" ? <Tree state={state} /> : <Stems stage={stage} state={state} />;
});

type LayerProps = { stage: PlantStage; size: number; children: ReactNode };

function Layer({ stage, size, children }: LayerProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${VIEW_SIZE} ${VIEW_SIZE}`}>
      <G transform={getStageTransform(stage)}>{children}</G>
    </Svg>
  );
}

type PlantArtworkProps = FoliageProps & {
  size: number;
  potDesign?: PotDesign;
  isDelighted?: boolean;
  /** The foliage is a view of its own that pivots at the soil, so animating it redraws no SVG. */
  foliageStyle?: ComponentProps<typeof Animated.View>["style"];
};

/** Decorative: the enclosing element carries the accessible name. */
export function PlantArtwork({
  stage,
  state,
  size,
  potDesign = FREE_POT_DESIGN,
  isDelighted,
  foliageStyle,
}: PlantArtworkProps): ReactNode {
  const transformOrigin = `50% ${Math.round((100 * getSoilY(stage)) / VIEW_SIZE)}%`;
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Layer stage={stage} size={size}>
        <Pot design={potDesign} state={state} expression={isDelighted ? "delighted" : state} />
      </Layer>
      <Animated.View style={[StyleSheet.absoluteFill, { transformOrigin }, foliageStyle]}>
        <Layer stage={stage} size={size}>
          <Foliage stage={stage} state={state} />
        </Layer>
      </Animated.View>
    </View>
  );
}
