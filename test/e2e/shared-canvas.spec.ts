import { drawStroke, expectStrokeCount, getButton, getDrawingArea, openCanvas } from "./support/editor";
import { expect, test } from "./support/fixtures";
import { expectImageLoaded } from "./support/notes";

test("two partners draw live, meet in a heart, merge offline ink and send one note", async ({ server, openPhone }) => {
  const [alex, sam] = await server.createCouple();
  const [first, second] = [await openPhone({ account: alex }), await openPhone({ account: sam })];
  const pages = [first.page, second.page];
  await openCanvas(first.page);
  await getButton(first.page, "Draw together").click();
  await getButton(second.page, "Alex is on your shared canvas").click();
  await expect(first.page.getByText("Sam is here")).toBeVisible();

  await getDrawingArea(first.page).hover({ position: { x: 40, y: 40 } });
  await first.page.mouse.down();
  await getDrawingArea(first.page).hover();
  await expect(second.page.getByTestId("partner-line")).toBeVisible();
  await expectStrokeCount(second.page, 0);

  await getDrawingArea(second.page).hover();
  await Promise.all([...pages.map((page) => page.getByTestId("meeting-heart").waitFor()), second.page.mouse.down()]);
  for (const page of pages) await page.mouse.up();
  for (const page of pages) await expectStrokeCount(page, 1);

  await second.setAirplaneMode(true);
  await drawStroke(second.page);
  await second.setAirplaneMode(false);
  await expectStrokeCount(first.page, 2);

  await getButton(first.page, "Send").click();
  for (const page of pages) await expectImageLoaded(page.getByRole("dialog", { name: "By you both" }));
  expect(await server.runSql("SELECT is_joint, json_array_length(strokes) AS count FROM notes", [])).toEqual([
    { is_joint: true, count: 2 },
  ]);
});
