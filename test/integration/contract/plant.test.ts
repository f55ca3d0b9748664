import { expect, it } from "vitest";

import { createCouple, describeContract, expectError } from "./contract-support";

describeContract(() => {
  it("shares the plant's name, and removes it", async () => {
    const { sender, recipient, plant } = await createCouple();
    await sender.api.plant.setPlantName(" Fern ");
    expect(await recipient.api.plant.getPlant()).toEqual({ plant: { ...plant, name: "Fern" } });
    expect(await recipient.api.plant.setPlantName(null)).toEqual({ plant });
  });

  it("accepts only the free pot design without premium", async () => {
    const { sender, plant } = await createCouple();
    await expectError(sender.api.plant.setPotDesign("frog"), 403, "PREMIUM_REQUIRED");
    expect(await sender.api.plant.setPotDesign("classic")).toEqual({ plant });
  });
});
