import { HOUR_MS, MINUTE_MS, type StoredPlant } from "@lovesprig/core";
import { screen } from "@testing-library/react-native";

import { ConfettiEffect, WateringEffect } from "@/components/plant/growth-effects";
import { GROWTH_EVENT_DURATION_MS } from "@/hooks/plant/use-growth-event";
import { renderApp } from "@/test/support/render-app";
import { advanceTimers, expectText, fillFields, pressButton } from "@/test/support/screen-actions";
import { createPairedDevice } from "@/test/support/test-device";

const NOW = new Date("2027-02-01T12:00:00Z");

beforeEach(() => jest.useFakeTimers({ now: NOW }));

async function openHome(plant: Partial<StoredPlant> = {}) {
  const context = await createPairedDevice();
  Object.assign(context.database.getCoupleRecord(context.user).plant, plant);
  await context.device.services.sync.syncDevice();
  await renderApp(context.device);
  return context;
}

function openGarden() {
  return pressButton("Your plant: ");
}

function countEffects() {
  return {
    watering: screen.UNSAFE_queryAllByType(WateringEffect.type).length,
    confetti: screen.UNSAFE_queryAllByType(ConfettiEffect.type).length,
  };
}

it("continues the decay while the screen is open", async () => {
  await openHome({ health: 40, updatedAt: new Date(NOW.getTime() - HOUR_MS + MINUTE_MS).toISOString() });
  await openGarden();
  await expectText(/^Gets thirsty today at 12.01/);
  await advanceTimers(MINUTE_MS);
  await expectText("Health 39 of 100");
  await expectText("Thirsty");
});

it("waters the plant once when a note arrives", async () => {
  const { database, partner } = await openHome();
  await openGarden();
  expect(countEffects()).toEqual({ watering: 0, confetti: 0 });
  database.createNote(partner);
  await expectText(/^30 points to Sprout/);
  expect(countEffects()).toEqual({ watering: 1, confetti: 0 });
  await advanceTimers(GROWTH_EVENT_DURATION_MS.watered);
  expect(countEffects()).toEqual({ watering: 0, confetti: 0 });
});

it("celebrates a stage that was reached on another screen at the next visit", async () => {
  const { database, user } = await openHome({ growthPoints: 990 });
  database.createNote(user);
  await expectText("Tree");
  expect(countEffects()).toEqual({ watering: 1, confetti: 1 });
  await advanceTimers(GROWTH_EVENT_DURATION_MS.newStage);

  await openGarden();
  await expectText("New stage: Tree!");
  expect(countEffects()).toEqual({ watering: 1, confetti: 1 });
  await advanceTimers(GROWTH_EVENT_DURATION_MS.newStage);
  expect(countEffects()).toEqual({ watering: 0, confetti: 0 });
});

it("validates the plant's name and asks before discarding it", async () => {
  const { database, user } = await openHome();
  await openGarden();
  await pressButton("Name your plant");
  await fillFields({ "Plant name": "a".repeat(31) });
  await pressButton("Save");
  await expectText("Use at most 30 characters");

  await fillFields({ "Plant name": "Fern" });
  await pressButton("Cancel");
  await pressButton("Keep editing");
  await pressButton("Save");
  await expectText("Fern");
  expect(database.getCoupleRecord(user).plant.name).toBe("Fern");
});
