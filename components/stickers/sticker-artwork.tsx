import { memo, type ReactNode, useId } from "react";
import Svg, { Defs, LinearGradient, Path, Stop } from "react-native-svg";

import { isStickerId } from "@/constants/stickers";

import { VIEW_SIZE } from "./artwork/layers";
import { GRADIENT_VECTOR, GRADIENTS } from "./artwork/palette";
import { getStickerLayers } from "./sticker-layers";

const VIEW_BOX = `${-VIEW_SIZE / 2} ${-VIEW_SIZE / 2} ${VIEW_SIZE} ${VIEW_SIZE}`;

type StickerArtworkProps = { stickerId: string; size: number };

/** Draws nothing for an unknown `stickerId`. */
export const StickerArtwork = memo(function StickerArtwork({ stickerId, size }: StickerArtworkProps): ReactNode {
  // In a browser, a shared id could resolve to the gradient of a hidden screen, which paints nothing.
  const idPrefix = useId();
  if (!isStickerId(stickerId)) return null;
  const layers = getStickerLayers(stickerId);
  const gradientNames = [...new Set(layers.flatMap(({ gradient }) => gradient ?? []))];
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX}>
      <Defs>
        {gradientNames.map((name) => (
          <LinearGradient key={name} id={idPrefix + name} {...GRADIENT_VECTOR}>
            {GRADIENTS[name].map((color, index, colors) => (
              <Stop key={color} offset={index / (colors.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        ))}
      </Defs>
      {layers.map(({ path, gradient, fill = "none", stroke, strokeWidth, opacity }, index) => (
        <Path
          key={index}
          d={path}
          fill={gradient ? `url(#${idPrefix}${gradient})` : fill}
          stroke={stroke}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
          opacity={opacity}
        />
      ))}
    </Svg>
  );
});
