import { DAY_MS, HOUR_MS, MINUTE_MS, type StoredPlant } from "@lovesprig/core";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { Landscape } from "@/components/plant/artwork/landscape";
import { GardenScene } from "@/components/plant/garden-scene";
import { ConfettiEffect, WateringEffect } from "@/components/plant/growth-effects";
import { PlantArtwork } from "@/components/plant/plant-artwork";
import { GROWTH_EVENT_DURATION_MS } from "@/hooks/plant/use-growth-event";
import { STREAK_CELEBRATION_DURATION_MS } from "@/hooks/plant/use-streak-celebration";
import { renderApp } from "@/test/support/render-app";
import { advanceTimers, expectText, fillFields, pressButton, queryButton } from "@/test/support/screen-actions";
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

function createStreakHistory(dayCount: number, expiresAt: string) {
  const lastDate = new Date(Date.parse(expiresAt) - 2 * DAY_MS).toISOString().slice(0, 10);
  const segment = { dayCount, startedAt: "2027-01-01T00:00:00.000Z", lastDate, coveredDate: lastDate, expiresAt };
  return { segments: [segment], bestDayCount: dayCount };
}

async function selectPot(name: string) {
  const radio = await screen.findByLabelText(name);
  await act(async () => fireEvent.press(radio));
}

function getShownPotDesign() {
  return screen.UNSAFE_getByType(GardenScene).findByType(PlantArtwork).props.potDesign;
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

it("reveals and celebrates a decoration once, also across a restart", async () => {
  const { database, device, partner } = await openHome({ growthPoints: 8790 });
  const listDecorationCounts = () =>
    screen.UNSAFE_getAllByType(Landscape.type).map(({ props }) => props.decorationCount);
  await openGarden();
  await expectText("Next: Swing, in 10 points");
  database.createNote(partner);
  await expectText("New in your garden: Swing!");
  expect(listDecorationCounts()).toEqual([9, 8]);
  await advanceTimers(GROWTH_EVENT_DURATION_MS.newDecoration);

  screen.unmount();
  await device.restartApp();
  await renderApp(device);
  await openGarden();
  await expectText("9 of 18 decorations");
  expect(listDecorationCounts()).toEqual([9]);
  expect(screen.queryByText(/in your garden/)).toBeNull();
});

it("shows the streak on Home, and celebrates its seventh day after the watering", async () => {
  const { database, partner } = await openHome({ streakHistory: createStreakHistory(6, "2027-02-02T00:00:00.000Z") });
  await pressButton("Your plant: .*6-day streak");
  await expectText(/^Safe until .* today/);
  database.createNote(partner);
  await expectText(/^Safe until .* tomorrow/);
  await advanceTimers(GROWTH_EVENT_DURATION_MS.watered);
  await expectText(/A whole week of notes/);
  expect(countEffects()).toEqual({ watering: 0, confetti: 1 });
  await advanceTimers(STREAK_CELEBRATION_DURATION_MS);
  expect(screen.queryByText(/A whole week of notes/)).toBeNull();
});

it("keeps the best streak, its goals and the decorations after a break", async () => {
  await openHome({
    health: 0,
    growthPoints: 29_200,
    streakHistory: createStreakHistory(12, "2027-01-20T00:00:00.000Z"),
  });
  await openGarden();
  await expectText(/nothing is lost/);
  await expectText("18 of 18 decorations");
  await expectText("Water it with a note");
  expect(screen.getByLabelText("Best: 12 days")).toBeOnTheScreen();
  expect(screen.getByLabelText("7 days in a row, reached")).toBeOnTheScreen();
});

it("saves a pot with premium, after a failed attempt", async () => {
  const { database, device, server, user } = await openHome();
  database.setSubscription(user, "2027-03-01T00:00:00.000Z");
  await act(() => device.services.sync.syncDevice());
  await openGarden();
  await pressButton("Choose a pot");
  server.addFault({ route: "PUT /plant", count: 1, errorCode: "PREMIUM_REQUIRED" });
  await selectPot("Frog");
  await expectText("This needs Premium");
  await selectPot("Frog");
  await waitFor(() => expect(screen.queryByLabelText("Frog")).not.toBeOnTheScreen());
  expect([getShownPotDesign(), database.getPlant(user).potDesign]).toEqual(["frog", "frog"]);
});

it("shows the free pot without premium, and leads to the paywall", async () => {
  await openHome({ potDesign: "frog" });
  await openGarden();
  expect(getShownPotDesign()).toBe("classic");
  await pressButton("Choose a pot");
  await selectPot("Frog, Premium");
  await expectText("Lovesprig Premium");
});

it("offers no pots on a server of API level 1", async () => {
  const { device, server } = await createPairedDevice();
  server.jsonReplacer = (key, value) => (key === "apiLevel" || key === "potDesign" ? undefined : value);
  await device.services.sync.syncDevice();
  await renderApp(device);
  await openGarden();
  await expectText("Name your plant");
  expect(queryButton("Choose a pot")).toBeNull();
});
