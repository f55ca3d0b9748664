import { addCalendarDays, HOUR_MS, NOTE_ASPECT_RATIO, WIDGET_STYLES } from "@lovesprig/core";
import fc from "fast-check";

import { getContrastRatio } from "@/constants/color-contrast";
import { getWidgetColors, NOTE_OVERLAY_COLORS } from "@/constants/widget-styles";
import {
  createLayout,
  IMAGE_URI,
  listElements,
  listTexts,
  listTextSpans,
  MARKUP,
  NOTE_ID,
  NOW,
  TODAY,
  WIDGET_CASES,
  WIDGET_STATES,
} from "@/test/support/widget-cases";

import { getImageFrame, MAX_CORNER_RADIUS } from "./note-framing";
import { FAMILY_SIZES, getWidgetDefinition, isLockScreenFamily, WIDGET_KINDS } from "./widget-definitions";

const { empty, extreme, hidden, photo, signedOut, unpaired } = WIDGET_STATES;
const PROPERTY_OPTIONS = { seed: 16, numRuns: 300 };
// An Android widget of two cells can be as low as 100 dp in landscape.
const sizeArbitrary = fc.record({
  width: fc.integer({ min: 110, max: 700 }),
  height: fc.integer({ min: 100, max: 600 }),
});

test.each([
  ["note", {}, ["Noah"], `notes/${NOTE_ID}`],
  ["note", photo, ["Noah", "+2"], `notes/${NOTE_ID}`],
  ["note", extreme, [MARKUP, "+99"], `notes/${NOTE_ID}`],
  ["note", { latestImagePath: null }, ["A note from Noah", "Tap to open it"], `notes/${NOTE_ID}`],
  ["note", hidden, ["A note is waiting", "Tap to open it"], `notes/${NOTE_ID}`],
  ["note", { ...hidden, isNoteSeen: true }, ["No new notes", "Your notes stay in the app"], "home"],
  ["note", empty, ["No notes yet", "Notes from Noah will appear here"], "home"],
  ["note", unpaired, ["Pair up", "to see your partner’s notes here"], "home"],
  ["note", signedOut, ["Sign in", "to see your partner’s notes here"], "home"],
  ["plant", {}, ["Healthy", "42", "3"], "garden"],
  ["plant", unpaired, ["Pair up", "to see your plant here"], "home"],
  ["date", {}, ["First date", "100", "days since"], "dates"],
  ["date", { milestoneDate: TODAY }, ["First date", "Today"], "dates"],
  ["date", { milestoneDate: "1999-04-12", isYearlyCountdown: true }, ["First date", "in", "1", "day"], "dates"],
  ["date", empty, ["No dates yet", "Add your first date"], "dates"],
  ["date", signedOut, ["Sign in", "to count your days together"], "home"],
] as const)(
  "case %#: the small %s widget shows its texts and opens its screen",
  (kind, overrides, expectedTexts, linkPath) => {
    const layout = createLayout(kind, overrides);
    expect(listTexts(layout)).toEqual(expectedTexts);
    expect(layout.areas).toMatchObject([{ url: `lovesprig://${linkPath}` }]);
  },
);

test("the medium note widget links to the note, the date, the plant and the canvas", () => {
  const { areas } = createLayout("note", photo, { family: "systemMedium" });
  expect(areas.map(({ url, accessibilityLabel }) => [url, accessibilityLabel])).toEqual([
    [`lovesprig://notes/${NOTE_ID}`, "Latest note from Noah, 2 more new"],
    ["lovesprig://dates", "First date, 100 days since"],
    ["lovesprig://garden", "Your plant, Healthy"],
    ["lovesprig://canvas", "Draw a note"],
  ]);
});

test("at any size, every element lies inside its area, and every area is a touch target inside the widget", () => {
  const states = fc.constantFrom(...Object.values(WIDGET_STATES));
  fc.assert(
    fc.property(fc.constantFrom(...WIDGET_KINDS), states, sizeArbitrary, (kind, overrides, size) => {
      for (const area of createLayout(kind, overrides, { size }).areas) {
        expect(Math.min(area.frame.width, area.frame.height)).toBeGreaterThanOrEqual(44);
        const pairs = [[area.frame, size] as const, ...area.elements.map(({ frame }) => [frame, area.frame] as const)];
        for (const [{ x, y, width, height }, parent] of pairs) {
          expect(Math.min(width, height)).toBeGreaterThanOrEqual(1);
          expect(Math.min(x, y, parent.width - x - width, parent.height - y - height)).toBeGreaterThan(-0.01);
        }
      }
    }),
    PROPERTY_OPTIONS,
  );
});

describe("a drawing", () => {
  test.each(["systemSmall", "systemLarge"] as const)("fills %s with its paper, at nearly the full height", (family) => {
    const size = FAMILY_SIZES[family];
    const layout = createLayout("note", {}, { family });
    expect(listElements(layout, "box")).toMatchObject([{ color: "#FFDFE9", frame: { x: 0, y: 0, ...size } }]);
    expect(listElements(layout, "note")[0]!.imageFrame.height / size.height).toBeGreaterThan(0.96);
  });

  test("loses no ink to the edges or the rounded corners, and is not stretched", () => {
    fc.assert(
      fc.property(sizeArbitrary, (size) => {
        const { x, y, width, height } = getImageFrame({ kind: "drawing", paperColor: "#FFFFFF" }, size);
        expect(width / height).toBeCloseTo(NOTE_ASPECT_RATIO);
        expect([2 * x + width, 2 * y + height]).toEqual([size.width, size.height]);
        const cornerOffsets = [x, y].map((margin) => Math.max(0, MAX_CORNER_RADIUS - margin));
        expect(Math.hypot(...cornerOffsets)).toBeLessThanOrEqual(MAX_CORNER_RADIUS);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe("a photo", () => {
  test.each([
    [0.1, 0],
    [0.5, -19.75],
    [0.9, -39.5],
  ])("with its caption at %d covers the small widget from y = %d", (captionY, y) => {
    const frame = getImageFrame({ kind: "photo", captionX: 0.5, captionY }, FAMILY_SIZES.systemSmall);
    expect(frame).toEqual({ x: 0, y, width: 158, height: 197.5 });
  });

  test("keeps its caption in view at any size", () => {
    const coordinate = fc.double({ min: 0.01, max: 0.99, noNaN: true });
    fc.assert(
      fc.property(sizeArbitrary, coordinate, coordinate, (size, captionX, captionY) => {
        const { x, y, width, height } = getImageFrame({ kind: "photo", captionX, captionY }, size);
        const [left, top] = [x + captionX * width, y + captionY * height];
        expect(Math.min(left, top, size.width - left, size.height - top)).toBeGreaterThan(0);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("with its caption at the top has the name at the bottom", () => {
    const layout = createLayout("note", { noteFraming: { ...photo.noteFraming, captionY: 0.1 } });
    expect(listElements(layout, "label")[0]!.frame.y).toBeGreaterThan(120);
  });
});

test.each(getWidgetDefinition("note").families)(
  "a hidden note leaves no image, paper, name or count in %s",
  (family) => {
    const layoutJson = JSON.stringify(createLayout("note", { ...hidden, furtherNoteCount: 2 }, { family }));
    expect(layoutJson).toContain("A note is waiting");
    for (const secret of [IMAGE_URI, "#FFDFE9", "Noah", "+2", "more new"]) expect(layoutJson).not.toContain(secret);
  },
);

test("no lock screen widget shows a note or its sender", () => {
  const lockScreenCases = WIDGET_CASES.filter(({ family }) => isLockScreenFamily(family));
  expect(lockScreenCases).not.toEqual([]);
  for (const secret of [IMAGE_URI, NOTE_ID, "Noah"]) expect(JSON.stringify(lockScreenCases)).not.toContain(secret);
});

test.each([
  [2, "Healthy, health 40, 3-day streak", "healthy"],
  [3, "Thirsty, health 39, 3-day streak", "thirsty"],
  [36, "Thirsty, health 6, No streak yet", "thirsty"],
  [500, "Wilted, health 0, No streak yet", "wilted"],
])("after %i hours without the app, the plant is %s", (hourCount, expectedLabel, state) => {
  const layout = createLayout("plant", {}, {}, new Date(NOW.getTime() + hourCount * HOUR_MS));
  expect(layout.areas[0].accessibilityLabel).toBe(`Your plant, ${expectedLabel}`);
  expect(listElements(layout, "plant")).toMatchObject([{ imageName: `plant_classic_young_${state}` }]);
});

test("the date widget counts the days since or until any date", () => {
  fc.assert(
    fc.property(fc.integer({ min: -20_000, max: 20_000 }), (dayOffset) => {
      const { areas } = createLayout("date", { milestoneDate: addCalendarDays(TODAY, dayOffset) });
      const duration = Math.abs(dayOffset) === 1 ? "1 day" : `${Math.abs(dayOffset).toLocaleString("en")} days`;
      const expectedLabel = [`${duration} since`, "Today", `in ${duration}`][Math.sign(dayOffset) + 1];
      expect(areas[0].accessibilityLabel).toBe(`First date, ${expectedLabel}`);
    }),
    PROPERTY_OPTIONS,
  );
});

test("a five-digit count fits the smallest widget", () => {
  const digitAdvanceEm = 0.6;
  const { text, size } = listTextSpans(createLayout("date", extreme, { size: { width: 110, height: 200 } }))[1]!;
  expect(text).toBe("46,486");
  expect(text.length * digitAdvanceEm * size).toBeLessThanOrEqual(110 - 2 * 14);
});

test.each(WIDGET_STYLES)("all text of the %s style has a contrast of at least 4.5 in both schemes", (style) => {
  for (const scheme of ["light", "dark"] as const) {
    const { backgroundTop, backgroundBottom, ...foregrounds } = getWidgetColors(style, scheme);
    const weakColors = Object.values(foregrounds).filter(
      (color) => Math.min(getContrastRatio(color, backgroundTop), getContrastRatio(color, backgroundBottom)) < 4.5,
    );
    expect(weakColors).toEqual([]);
  }
});

test("only the classic style dims in the dark scheme", () => {
  const dimmedStyles = WIDGET_STYLES.filter((style) =>
    listElements(createLayout("note", { style }, { scheme: "dark" }), "box").some(
      ({ color }) => color === NOTE_OVERLAY_COLORS.dimming,
    ),
  );
  expect(dimmedStyles).toEqual(["classic"]);
});
