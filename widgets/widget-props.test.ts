import { addCalendarDays, NOTE_ASPECT_RATIO, WIDGET_STYLES } from "@lovesprig/core";
import fc from "fast-check";

import { createSnapshot, IMAGE_URI, TODAY, WIDGET_CASES } from "@/test/support/widget-cases";

import { getNoteImageSize, WIDGET_METRICS } from "./widget-metrics";
import { createWidgetProps } from "./widget-props";

const CONTEXT = { today: TODAY, imageUri: IMAGE_URI };

function getLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrastRatio(...colors: [string, string]) {
  const values = colors.map((color) => getLuminance(color) + 0.05);
  return Math.max(...values) / Math.min(...values);
}

test.each(WIDGET_STYLES)("all text of the %s style has a contrast of at least 4.5", (style) => {
  const { backgroundTop, backgroundBottom, ...foregrounds } = createWidgetProps(createSnapshot({ style }), CONTEXT).date
    .colors;
  for (const foreground of Object.values(foregrounds)) {
    expect(getContrastRatio(foreground, backgroundTop)).toBeGreaterThanOrEqual(4.5);
    expect(getContrastRatio(foreground, backgroundBottom)).toBeGreaterThanOrEqual(4.5);
  }
});

test("props hold only strings and numbers, which a property list can store", () => {
  const listLeaves = (value: unknown): unknown[] =>
    value && typeof value === "object" ? Object.values(value).flatMap(listLeaves) : [value];
  const leaves = WIDGET_CASES.flatMap(({ props }) => listLeaves(props));
  expect(new Set(leaves.map((leaf) => typeof leaf))).toEqual(new Set(["string", "number"]));
});

test("the date widget counts the days since or until any date", () => {
  fc.assert(
    fc.property(fc.integer({ min: -20_000, max: 20_000 }), (dayOffset) => {
      const milestoneDate = addCalendarDays(TODAY, dayOffset);
      const { accessibilityLabel } = createWidgetProps(createSnapshot({ milestoneDate }), CONTEXT).date;
      const duration = Math.abs(dayOffset) === 1 ? "1 day" : `${Math.abs(dayOffset)} days`;
      const expectedLabel = [`${duration} since`, "Today", `in ${duration}`][Math.sign(dayOffset) + 1];
      expect(accessibilityLabel).toBe(`First date, ${expectedLabel}`);
    }),
  );
});

test("the count follows the current day, not the day of the snapshot", () => {
  const { date } = createWidgetProps(createSnapshot({ daysCount: 100 }), { ...CONTEXT, today: "2027-04-12" });
  expect(date.content).toMatchObject({ label: "101 days since" });
});

test("the whole note and its caption fit in a widget of any size", () => {
  const side = fc.integer({ min: 80, max: 700 });
  fc.assert(
    fc.property(side, side, (width, height) => {
      const image = getNoteImageSize({ width, height });
      expect(image.width / image.height).toBeCloseTo(NOTE_ASPECT_RATIO);
      expect(image.width).toBeGreaterThan(0);
      expect(image.width).toBeLessThan(width);
      expect(image.height + WIDGET_METRICS.lineHeight).toBeLessThan(height);
    }),
  );
});
