import type { Locator, Page } from "@playwright/test";
import sharp from "sharp";

import {
  addText,
  dragElement,
  expectStrokeCount,
  getButton,
  getDrawingArea,
  getOption,
  getTextBox,
  openCanvas,
  pressSend,
  submitText,
} from "./support/editor";
import { expect, test, VIEWPORTS } from "./support/fixtures";
import { getPartnerNote } from "./support/notes";
import { downloadReceivedNote } from "./support/received-note";
import { INK_COLORS } from "../../constants/brush";

const LONG_TEXT = "Every little thing reminds me of you today, even the kettle and the rain on the window. "
  .repeat(2)
  .slice(0, 140);

/** Returns the box of the drawn `text` as fractions of the note. */
async function measureText(page: Page, text: string) {
  const getBox = async (locator: Locator) => (await locator.boundingBox())!;
  const note = await getBox(getDrawingArea(page));
  const { x, y, width, height } = await getBox(getDrawingArea(page).getByText(text));
  const [left, top] = [(x - note.x) / note.width, (y - note.y) / note.height];
  return { left, top, right: left + width / note.width, bottom: top + height / note.height };
}

async function expectInsideNote(page: Page, text: string) {
  await expect
    .poll(async () => Object.values(await measureText(page, text)).filter((edge) => edge < 0 || edge > 1))
    .toEqual([]);
}

test("a text can be edited, dragged, resized, recoloured and deleted", async ({ server, openPhone }) => {
  const [alex, sam] = await server.createCouple();
  const { page } = await openPhone({ account: alex });
  await openCanvas(page);
  await addText(page, "helo");
  await addText(page, "oops");
  await getButton(page, "Delete text").click();
  await expect(getTextBox(page, "oops")).toBeHidden();

  await getTextBox(page, "helo").click();
  await getButton(page, "Edit text").click();
  await expect(page.getByRole("textbox")).toHaveValue("helo");
  await getOption(page, "Purple").click();
  await submitText(page, "hello");
  await dragElement(getTextBox(page, "hello"), -50, -120);
  await dragElement(page.getByRole("slider", { name: "Text size" }), 40, 30);
  await dragElement(page.getByRole("slider", { name: "Text rotation" }), -10, -50);
  await dragElement(getTextBox(page, "hello"), 100, 250);
  await getButton(page, "Undo").click();
  await expectStrokeCount(page, 0);
  await pressSend(page);

  const { texts } = (await downloadReceivedNote(sam)).note;
  expect(texts).toMatchObject([
    { text: "hello", color: INK_COLORS.Purple, x: expect.closeTo(0.37, 1), y: expect.closeTo(0.25, 1) },
  ]);
  expect(texts[0]!.scale).toBeGreaterThan(1.8);
  expect(texts[0]!.rotationDegrees).toBeGreaterThan(15);
});

test("a text stays inside the note, and wraps alike at every size", async ({ server, openPhone }) => {
  const [alex] = await server.createCouple();
  const { page } = await openPhone({ account: alex });
  await openCanvas(page);
  await addText(page, "hi");
  await dragElement(page.getByRole("slider", { name: "Text size" }), 140, 200);
  await dragElement(getTextBox(page, "hi"), 190, -330);
  await expectInsideNote(page, "hi");

  await getButton(page, "Edit text").click();
  await submitText(page, "Happy anniversary");
  await page.getByRole("slider", { name: "Text size" }).click({ clickCount: 3 });
  const countLines = (element: HTMLElement) =>
    Math.round(element.offsetHeight / parseFloat(getComputedStyle(element).lineHeight));
  await expect.poll(() => getDrawingArea(page).getByText("Happy anniversary").evaluate(countLines)).toBe(2);

  await getButton(page, "Edit text").click();
  await submitText(page, LONG_TEXT);
  await expectInsideNote(page, LONG_TEXT);

  await expect(async () => {
    const boxes = [];
    for (const viewport of [VIEWPORTS.small, VIEWPORTS.regular]) {
      const previousBox = await getDrawingArea(page).boundingBox();
      await page.setViewportSize(viewport);
      await expect.poll(async () => (await getDrawingArea(page).boundingBox())!.width).not.toBe(previousBox!.width);
      boxes.push(await measureText(page, LONG_TEXT));
    }
    expect(boxes[0]!.top).toBeCloseTo(boxes[1]!.top);
    expect(boxes[0]!.bottom).toBeCloseTo(boxes[1]!.bottom);
  }).toPass();
});

test("a text-only note with a description is sent without dragging, and without its handles", async ({
  server,
  openPhone,
}) => {
  const [alex, sam] = await server.createCouple();
  const { page } = await openPhone({ account: alex });
  const recipient = await openPhone({ account: sam });
  await openCanvas(page);
  await addText(page, "<b>good night</b>");
  await getButton(page, "Note options").click();
  await page.getByRole("button", { name: /^Description/ }).click();
  await submitText(page, "Two words in black");
  await pressSend(page);

  await expect(getPartnerNote(recipient.page, "<b>good night</b>").getByLabel("Two words in black")).toBeVisible();
  const pixels = await sharp((await downloadReceivedNote(sam)).render)
    .removeAlpha()
    .raw()
    .toBuffer();
  const hasColor = pixels.some((red, index) => index % 3 === 0 && red - pixels[index + 1]! > 40);
  expect({ hasInk: pixels.some((value) => value < 40), hasColor }).toEqual({ hasInk: true, hasColor: false });
});
