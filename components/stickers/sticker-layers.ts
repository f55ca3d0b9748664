import type { StickerId } from "@/constants/stickers";

import { ANIMALS_PACK } from "./artwork/animals-pack";
import { addDieCutEdge, type Drawing, type Layer } from "./artwork/layers";
import { LOVE_PACK } from "./artwork/love-pack";
import { PARTY_PACK } from "./artwork/party-pack";
import { TREATS_PACK } from "./artwork/treats-pack";

const DRAW_STICKER: Record<StickerId, () => Drawing> = { ...LOVE_PACK, ...PARTY_PACK, ...ANIMALS_PACK, ...TREATS_PACK };

const layerCache = new Map<StickerId, Layer[]>();

/** Computes the paths on first use, so that stickers add no work to start-up. */
export function getStickerLayers(stickerId: StickerId): Layer[] {
  const layers = layerCache.get(stickerId) ?? addDieCutEdge(DRAW_STICKER[stickerId]());
  layerCache.set(stickerId, layers);
  return layers;
}
