import { DECORATIONS, PLANT_STAGES, PLANT_STATES, POT_DESIGNS } from "@lovesprig/core";
import { render, screen } from "@testing-library/react-native";
import { LinearGradient } from "react-native-svg";

import { SEASONS } from "@/services/plant/seasons";

import { Landscape } from "./artwork/landscape";
import { DecorationThumbnail } from "./decoration-thumbnail";
import { PlantArtwork } from "./plant-artwork";

it("renders every stage and state with valid transforms and a gradient id of its own", () => {
  // react-native-svg logs a transform that its native parser rejects.
  const logError = jest.spyOn(console, "error");
  render(
    <>
      {PLANT_STAGES.flatMap((stage) =>
        PLANT_STATES.map((state) => <PlantArtwork key={stage + state} stage={stage} state={state} size={100} />),
      )}
    </>,
  );
  expect(new Set(screen.UNSAFE_getAllByType(LinearGradient).map(({ props }) => props.id)).size).toBe(15);
  expect(logError).not.toHaveBeenCalled();
});

it("renders every pot, season and decoration with valid paths, transforms and colours", () => {
  const logSpies = [jest.spyOn(console, "error"), jest.spyOn(console, "warn")];
  render(
    <>
      {POT_DESIGNS.map((design) => (
        <PlantArtwork key={design} stage="seed" state="healthy" potDesign={design} size={100} />
      ))}
      {SEASONS.map((season) => (
        <Landscape key={season} season={season} period="night" decorationCount={DECORATIONS.length} />
      ))}
      {DECORATIONS.map((decoration) => (
        <DecorationThumbnail key={decoration} decoration={decoration} size={48} isEarned />
      ))}
    </>,
  );
  for (const logSpy of logSpies) expect(logSpy).not.toHaveBeenCalled();
});
