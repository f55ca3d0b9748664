import { requestWidgetUpdate } from "react-native-android-widget";

import { androidLauncher } from "@/test/fakes/android-launcher";
import { createLayout, listElements, listTextSpans, WIDGET_CASES, WIDGET_STATES } from "@/test/support/widget-cases";

import { renderAndroidWidget } from "./android-layout";
import { isLockScreenFamily } from "./widget-definitions";
import type { WidgetLayout } from "./widget-layout";

jest.mock("react-native-android-widget", () => jest.requireActual("@/test/fakes/android-launcher").loadWidgetLibrary());

const WIDGET_NAME = "AnyWidget";

async function drawWidget(layout: WidgetLayout) {
  androidLauncher.treesByName.clear();
  await requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: () => renderAndroidWidget(layout, layout) });
  return androidLauncher.getTree(WIDGET_NAME);
}

test.each(WIDGET_CASES.filter(({ family }) => !isLockScreenFamily(family)))(
  "draws all of $name",
  async ({ layout }) => {
    const [from, to] = layout.background;
    expect((await drawWidget(layout)).props).toMatchObject({ backgroundGradient: { from, to }, overflow: "hidden" });
    expect(
      androidLauncher.listProps(WIDGET_NAME, "FrameLayoutWidget").filter(({ clickAction }) => clickAction),
    ).toMatchObject(
      layout.areas.map(({ url, accessibilityLabel }) => ({
        clickAction: "OPEN_URI",
        clickActionData: { uri: url },
        accessibilityLabel,
      })),
    );
    expect(androidLauncher.listProps(WIDGET_NAME, "TextWidget")).toMatchObject(
      listTextSpans(layout).map(({ text, color, size }) => ({ text, color, fontSize: size, truncate: "END" })),
    );
    expect(androidLauncher.listImageUris(WIDGET_NAME)).toEqual(
      listElements(layout, "note", "plant").map((element) => ("uri" in element ? element.uri : element.imageName)),
    );
  },
);

test("crops a photo by shifting it, without stretching it", async () => {
  await drawWidget(createLayout("note", WIDGET_STATES.photo));
  expect(androidLauncher.listProps(WIDGET_NAME, "ImageWidget")).toMatchObject([
    { imageWidth: 158, imageHeight: 197.5, width: 158, height: 197.5, margin: { left: 0, top: -39.5 } },
  ]);
});
