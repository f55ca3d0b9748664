// The page that generate-widget-images.ts photographs. Each test ID is a path in assets/widgets.
import { PLANT_STAGES, PLANT_STATES, POT_DESIGNS } from "@lovesprig/core";
import { createRoot } from "react-dom/client";

import { PlantArtwork } from "@/components/plant/plant-artwork";
import { WidgetPreview } from "@/components/widgets/widget-preview";
import { SIGNED_OUT_SNAPSHOT } from "@/services/storage/widget-snapshot";
import { designWidget } from "@/widgets/design-widget";
import { addSampleContent } from "@/widgets/sample-source";
import { FAMILY_SIZES, WIDGET_KINDS } from "@/widgets/widget-definitions";
import { getPlantImageName } from "@/widgets/widget-layout";

const PLANT_SIZE = 120;

const source = addSampleContent({ snapshot: SIGNED_OUT_SNAPSHOT, imageUri: null, now: new Date(), timeZone: "UTC" });
const appearances = POT_DESIGNS.flatMap((potDesign) =>
  PLANT_STAGES.flatMap((stage) => PLANT_STATES.map((state) => ({ potDesign, stage, state }))),
);

createRoot(document.body).render(
  <>
    {WIDGET_KINDS.map((kind) => (
      <div key={kind} data-testid={`${kind}-preview.png`}>
        <WidgetPreview layout={designWidget(source, { kind, scheme: "light", size: FAMILY_SIZES.systemSmall })} />
      </div>
    ))}
    {appearances.map((appearance, index) => (
      <div key={index} data-testid={`plants/${getPlantImageName(appearance)}.webp`}>
        <PlantArtwork {...appearance} size={PLANT_SIZE} />
      </div>
    ))}
  </>,
);
