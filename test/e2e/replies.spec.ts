import {
  drawStroke,
  expectStrokeCount,
  getButton,
  getDrawingArea,
  getOption,
  openCanvas,
  pressSend,
} from "./support/editor";
import { expect, test } from "./support/fixtures";
import { expectImageLoaded, getPartnerNote, getViewedNote, openTab } from "./support/notes";

test("an emoji and a continued drawing reach the sender, who is on another screen", async ({ server, openPhone }) => {
  const [alex, sam] = await server.createCouple();
  const { id } = await server.sendNote(alex, { text: "hi" });
  const [sender, receiver] = [await openPhone({ account: alex }), await openPhone({ account: sam })];
  await openTab(sender.page, "Dates");
  await expectImageLoaded(getPartnerNote(receiver.page, "hi"));
  await getButton(receiver.page, "Reply").click();
  await getOption(receiver.page, "Kiss").click();
  await expect(getButton(sender.page, "Sam commented on your drawing")).toBeVisible();

  await getButton(receiver.page, "Reply").click();
  await getButton(receiver.page, "Draw on it").click();
  await drawStroke(receiver.page);
  await pressSend(receiver.page);
  await expect(sender.page.getByRole("tab", { name: "History, 1 new note" })).toBeVisible();
  await getButton(sender.page, "New reply from Sam").click();
  await expectImageLoaded(getViewedNote(sender.page));
  await getButton(sender.page, "In reply to Your drawing").click();
  await expect(sender.page.getByRole("note", { name: "Comment from Sam: 😘" })).toBeVisible();

  const [original, reply] = await server.runSql(
    "SELECT strokes FROM notes WHERE $1 IN (id, reply_to_id) ORDER BY created_at",
    [id],
  );
  expect(reply.strokes.slice(0, -1)).toEqual(original.strokes.map((stroke: object) => ({ ...stroke, copyDepth: 1 })));
  expect(reply.strokes.at(-1)).not.toHaveProperty("copyDepth");
});

test("a stroke passes through the banner of a note that arrives meanwhile", async ({ server, openPhone }) => {
  const [alex, sam] = await server.createCouple();
  const { page } = await openPhone({ account: alex, viewport: { width: 320, height: 568 } });
  await expect(page.getByText("No notes yet")).toBeVisible();
  await openCanvas(page);
  // Removes the chips of the empty canvas, one of which is under the banner.
  await drawStroke(page);
  await server.sendNote(sam);
  const banner = (await page.getByTestId("arrival-banner").boundingBox())!;
  const area = (await getDrawingArea(page).boundingBox())!;
  const y = (banner.y + banner.height * 0.75 - area.y) / area.height;
  await drawStroke(page, [
    [0.5, y],
    [0.5, 0.6],
  ]);
  await expectStrokeCount(page, 2);
});
