import { PLANT_STAGES, PLANT_STATES } from "@lovesprig/core";
import { render, screen } from "@testing-library/react-native";
import { LinearGradient } from "react-native-svg";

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
