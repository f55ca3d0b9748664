import { createEmptyContent, getCalendarDate, MINUTE_MS } from "@lovesprig/core";
import { execFileSync } from "node:child_process";
import { runInNewContext } from "node:vm";

import { SIGNED_OUT_SNAPSHOT } from "@/services/storage/widget-snapshot";
import { createSnapshot, listElements, NOTE_ID, NOW, PLANT } from "@/test/support/widget-cases";

import type { Timeline, TimelineRequest } from "./ios-timeline";
import { FAMILY_SIZES, getWidgetDefinition, WIDGET_KINDS } from "./widget-definitions";

const BUILD_TIMEOUT_MS = 120_000;
/** The lowest limit in public WidgetKit logs. */
const MAX_SMALL_IMAGE_AREA_PX = 349_905;
const NEW_NOTE_ID = "7c9e6679-7425-40de-944b-e07fc1f90ae7";
const RECORD_FIELDS = { coupleId: "couple", createdAt: NOW.toISOString() };
const STATE = {
  partnerName: "Noor",
  hasPremium: true,
  widgetStyle: "dark",
  note: {
    ...createEmptyContent("drawing"),
    ...RECORD_FIELDS,
    id: NEW_NOTE_ID,
    backgroundStyle: "dark",
    senderId: "partner",
    imageKey: null,
    renderKey: "render",
    seenAt: null,
    liked: false,
    deletedAt: null,
  },
  furtherNoteCount: 1,
  plant: { ...PLANT, health: 57, streakDays: 4, potDesign: "frog" },
  milestone: {
    ...RECORD_FIELDS,
    id: "trip",
    title: "Trip",
    date: "2027-04-20",
    remindYearly: false,
    createdBy: "partner",
  },
};
const REFRESHED_FILES = { responseJson: JSON.stringify({ state: STATE }), entityTag: `"${NEW_NOTE_ID}"` };

let script: { createTimeline(request: TimelineRequest): Timeline };

// The bundle that prebuild installs, in a context that has no timers or other host objects, like the extension's.
beforeAll(() => {
  const source = 'process.stdout.write(require("./plugins/with-widgets.ts").buildTimelineScript())';
  const bundle = execFileSync(process.execPath, ["--require", "tsx/cjs", "--eval", source], { encoding: "utf8" });
  script = runInNewContext(`${bundle}; widgetTimeline`);
}, BUILD_TIMEOUT_MS);

function createTimeline(name: string, overrides: Partial<TimelineRequest> = {}): Timeline {
  const { family = "systemSmall" } = overrides;
  return script.createTimeline({
    name,
    family,
    ...FAMILY_SIZES[family],
    nowMs: NOW.getTime(),
    timeZone: "Asia/Tokyo",
    noteDirectoryUri: "file:///note/",
    resourceDirectoryUri: "file:///appex/",
    snapshotJson: JSON.stringify(createSnapshot()),
    responseJson: "",
    entityTag: `"${NOTE_ID}"`,
    preferredLocales: ["en-US"],
    ...overrides,
  });
}

function describeEntries({ entries }: Timeline) {
  return entries.map(({ timestampMs, props }) => [
    new Date(timestampMs).toISOString(),
    props.light.areas[0].accessibilityLabel,
  ]);
}

function describeWidgets(overrides: Partial<TimelineRequest>) {
  return WIDGET_KINDS.map((kind) => describeEntries(createTimeline(getWidgetDefinition(kind).name, overrides))[0]![1]);
}

describe("the extension's own refresh", () => {
  test("brings the note, its paper, the name, the count, the style, the plant and the date", () => {
    expect(describeWidgets(REFRESHED_FILES)).toEqual([
      "Latest note from Noor, 1 more new",
      "Your plant, Healthy, health 57, 4-day streak",
      "Trip, in 9 days",
    ]);
    const { light } = createTimeline("NoteWidget", { ...REFRESHED_FILES, family: "systemMedium" }).entries[0]!.props;
    expect(light.background).toEqual(["#432833", "#1E171B"]);
    expect(light.areas[0].url).toBe(`lovesprig://notes/${NEW_NOTE_ID}`);
    expect(listElements(light, "box", "plant")).toMatchObject([
      { color: "#26213A" },
      { imageName: "plant_frog_young_healthy" },
    ]);
  });

  test("shows the free pot after premium has lapsed", () => {
    const responseJson = JSON.stringify({ state: { ...STATE, hasPremium: false } });
    expect(JSON.stringify(createTimeline("PlantWidget", { responseJson }))).not.toContain("frog");
  });

  test.each([
    [{ state: null }, "Pair up"],
    [{ code: "UNAUTHORIZED", message: "The session has ended" }, "Sign in"],
  ])("with the response %j leaves nothing of the couple in any family", (response, expectedTitle) => {
    for (const { name, families } of WIDGET_KINDS.map(getWidgetDefinition)) {
      for (const family of families) {
        const timelineJson = JSON.stringify(createTimeline(name, { family, responseJson: JSON.stringify(response) }));
        expect(timelineJson).toContain(expectedTitle);
        expect(timelineJson).not.toMatch(/Noah|First date|file:\/\/\/note|plant_/);
      }
    }
  });

  test.each(["", "<html>", '{"message":"Unauthorized"}', '{"state":{}}'])("ignores the response %j", (responseJson) => {
    expect(describeWidgets({ responseJson })).toEqual([
      "Latest note from Noah",
      "Your plant, Healthy, health 42, 3-day streak",
      "First date, 100 days since",
    ]);
  });

  test("cannot bring anything back after sign-out", () => {
    const timeline = createTimeline("NoteWidget", {
      ...REFRESHED_FILES,
      snapshotJson: JSON.stringify(SIGNED_OUT_SNAPSHOT),
    });
    expect(JSON.stringify(timeline)).not.toMatch(/Noor|file:\/\/\/note/);
  });

  test.each([REFRESHED_FILES.responseJson, ""])("case %#: keeps a new note hidden", (responseJson) => {
    const snapshotJson = JSON.stringify(createSnapshot({ isNoteHidden: true, isNoteSeen: true }));
    const timelineJson = JSON.stringify(
      createTimeline("NoteWidget", { ...REFRESHED_FILES, responseJson, snapshotJson }),
    );
    expect(timelineJson).toContain("A note is waiting");
    expect(timelineJson).not.toContain("file:///note");
  });

  test("does not show the previous image when the new one could not be downloaded", () => {
    expect(describeWidgets({ responseJson: REFRESHED_FILES.responseJson })[0]).toBe("A note from Noor, Tap to open it");
  });

  test.each([
    [`W/"${NEW_NOTE_ID}"`, "Latest note from Noah", `notes/${NEW_NOTE_ID}`],
    ["", "No notes yet, Notes from Noah will appear here", "home"],
  ])("follows the entity tag %j when the server has no state route", (entityTag, accessibilityLabel, linkPath) => {
    const { areas } = createTimeline("NoteWidget", { entityTag }).entries[0]!.props.light;
    expect(areas).toMatchObject([{ accessibilityLabel, url: `lovesprig://${linkPath}` }]);
  });

  test.each([
    [3, 185],
    [18, 1085],
    [60, 900],
    [-1, 60],
    [-60, 900],
  ])(
    "with a scheduled note due in %i minutes, is requested after %i s and looks the same",
    (minuteCount, expectedSeconds) => {
      const nextDeliveryAt = new Date(NOW.getTime() + minuteCount * MINUTE_MS);
      const responseJson = JSON.stringify({ state: STATE, nextDeliveryAt });
      expect(createTimeline("NoteWidget", { ...REFRESHED_FILES, responseJson })).toEqual({
        ...createTimeline("NoteWidget", REFRESHED_FILES),
        refreshAtMs: NOW.getTime() + expectedSeconds * 1000,
      });
    },
  );

  test("is requested again after 15 minutes", () => {
    expect(createTimeline("DateWidget").refreshAtMs).toBe(NOW.getTime() + 15 * MINUTE_MS);
  });
});

test("asks for the app when iOS has purged the shared files", () => {
  for (const label of describeWidgets({ snapshotJson: "" })) expect(label).toMatch(/^Open Lovesprig/);
});

test.each([
  ["systemSmall", 480, 600, MAX_SMALL_IMAGE_AREA_PX],
  ["systemMedium", 480, 600, MAX_SMALL_IMAGE_AREA_PX],
  ["systemLarge", 768, 960, 4 * MAX_SMALL_IMAGE_AREA_PX],
] as const)("%s shows a copy of %i×%i px", (family, width, height, maxAreaPx) => {
  const { image, entries } = createTimeline("NoteWidget", { family });
  expect(image).toMatchObject({ width, height });
  expect(image!.width * image!.height).toBeLessThan(maxAreaPx);
  expect(listElements(entries[0]!.props.dark, "note")).toMatchObject([{ uri: image!.uri }]);
});

test("the plant decays by the hour, loses its streak and wilts", () => {
  const entries = describeEntries(createTimeline("PlantWidget"));
  expect(entries.length).toBeLessThanOrEqual(12);
  expect(entries).toEqual(
    expect.arrayContaining([
      ["2027-04-11T13:00:00.000Z", "Your plant, Healthy, health 41, 3-day streak"],
      ["2027-04-11T15:00:00.000Z", "Your plant, Thirsty, health 39, 3-day streak"],
      ["2027-04-13T00:00:00.000Z", "Your plant, Thirsty, health 6, No streak yet"],
      ["2027-04-13T06:00:00.000Z", "Your plant, Wilted, health 0, No streak yet"],
    ]),
  );
});

test("a widget that never changes has one entry", () => {
  expect(createTimeline("NoteWidget", { family: "systemLarge" }).entries).toHaveLength(1);
});

test("a future date counts down, passes a 23-hour day, and then counts up", () => {
  const timeline = createTimeline("DateWidget", {
    nowMs: Date.parse("2027-03-13T20:00:00Z"),
    timeZone: "America/Los_Angeles",
    snapshotJson: JSON.stringify(createSnapshot({ milestoneDate: "2027-03-14", plant: null })),
  });
  expect(describeEntries(timeline)).toEqual([
    ["2027-03-13T20:00:00.000Z", "First date, in 1 day"],
    ["2027-03-14T08:00:00.000Z", "First date, Today"],
    ["2027-03-15T07:00:00.000Z", "First date, 1 day since"],
  ]);
});

// Santiago and Havana change their offset at midnight.
test.each([
  ["America/Santiago", "2027-09-04", "2027-09-05"],
  ["America/Havana", "2027-03-13", "2027-03-14"],
  ["America/Havana", "2027-11-06", "2027-11-07"],
])("in %s, the entry after %s starts at the first instant of %s", (timeZone, date, expectedDate) => {
  const { timestampMs } = createTimeline("DateWidget", { nowMs: Date.parse(`${date}T18:00:00Z`), timeZone })
    .entries[1]!;
  expect([timestampMs - 1, timestampMs].map((ms) => getCalendarDate(new Date(ms), timeZone))).toEqual([
    date,
    expectedDate,
  ]);
});

test("follows the system's language unless one is chosen, also after its own refresh", () => {
  const preferredLocales = ["it-IT", "de-IT"];
  expect(describeWidgets({ preferredLocales })[0]).toBe("Neuestes Briefchen von Noah");
  expect(describeWidgets({ preferredLocales, snapshotJson: "" })[0]).toMatch(/^Öffne Lovesprig/);
  const snapshotJson = JSON.stringify(createSnapshot({ chosenLanguage: "ja" }));
  expect(describeWidgets({ ...REFRESHED_FILES, preferredLocales, snapshotJson })[0]).toContain("からの最新の手紙");
});
