import { NOTE_ASPECT_RATIO } from "@lovesprig/core";
import { requestWidgetUpdate } from "react-native-android-widget";

import { COLORS_BY_WIDGET_STYLE } from "@/constants/widget-styles";
import { androidLauncher } from "@/test/fakes/android-launcher";
import { createSnapshot, IMAGE_URI, TODAY, WIDGET_CASES } from "@/test/support/widget-cases";

import { renderAndroidWidget } from "./android-layout";
import { createWidgetProps, type WidgetProps } from "./widget-props";

jest.mock("react-native-android-widget", () => jest.requireActual("@/test/fakes/android-launcher").loadWidgetLibrary());

const WIDGET_NAME = "AnyWidget";
const CONTEXT = { today: TODAY, imageUri: IMAGE_URI };

async function drawWidget(props: WidgetProps, size = androidLauncher.size) {
  androidLauncher.treesByName.clear();
  await requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: () => renderAndroidWidget(props, size) });
  return androidLauncher.treesByName.get(WIDGET_NAME)!;
}

test.each(WIDGET_CASES)("renders $name", async ({ props, style, expectedTexts, expectedImageUris, expectedUrl }) => {
  const { backgroundTop, backgroundBottom, ...foregrounds } = COLORS_BY_WIDGET_STYLE[style];
  expect((await drawWidget(props)).props).toMatchObject({
    clickAction: "OPEN_URI",
    clickActionData: { uri: expectedUrl },
    accessibilityLabel: expect.stringContaining(expectedTexts[0]),
    backgroundGradient: { from: backgroundTop, to: backgroundBottom },
  });
  expect(androidLauncher.listTexts(WIDGET_NAME)).toEqual(expectedTexts);
  expect(androidLauncher.listImageUris(WIDGET_NAME)).toEqual(expectedImageUris);
  for (const text of androidLauncher.listProps(WIDGET_NAME, "TextWidget")) {
    expect(Object.values(foregrounds)).toContain(text.color);
    expect(text).toMatchObject({ truncate: "END", maxLines: expect.any(Number) });
  }
});

test.each([
  { width: 110, height: 110 },
  { width: 360, height: 120 },
  { width: 130, height: 480 },
])("does not stretch the note at $width×$height dp", async (size) => {
  await drawWidget(createWidgetProps(createSnapshot(), CONTEXT).note, size);
  const { imageWidth, imageHeight } = androidLauncher.listProps(WIDGET_NAME, "ImageWidget")[0]!;
  expect(imageWidth / imageHeight).toBeCloseTo(NOTE_ASPECT_RATIO);
  expect(imageWidth).toBeLessThan(size.width);
  expect(imageHeight).toBeLessThan(size.height);
});

test("a five-digit count fits the smallest widget", async () => {
  const digitAdvanceEm = 0.6;
  await drawWidget(createWidgetProps(createSnapshot({ milestoneDate: "1900-01-01" }), CONTEXT).date, {
    width: 110,
    height: 200,
  });
  const { text, fontSize } = androidLauncher.listProps(WIDGET_NAME, "TextWidget")[1]!;
  expect(text).toBe("46486");
  expect(5 * digitAdvanceEm * fontSize).toBeLessThanOrEqual(110 - 2 * 14);
});
