import { expect, it } from "vitest";

import { createCouple, describeContract } from "./contract-support";

describeContract(() => {
  it("shares the plant's name, and removes it", async () => {
    const { sender, recipient, plant } = await createCouple();
    await sender.api.plant.setPlantName(" Fern ");
    expect(await recipient.api.plant.getPlant()).toEqual({ plant: { ...plant, name: "Fern" } });
    expect(await recipient.api.plant.setPlantName(null)).toEqual({ plant });
  });
});
