import type { Point } from "@lovesprig/core";
import sharp from "sharp";

import {
  addText,
  drawStroke,
  expectStrokeCount,
  getButton,
  getOption,
  getTextBox,
  openCanvas,
  pressSend,
  sendDrawing,
} from "./support/editor";
import { expect, test, VIEWPORTS } from "./support/fixtures";
import { expectImageLoaded, getNoteImage, getPartnerNote } from "./support/notes";
import { downloadReceivedNote, expectPixel } from "./support/received-note";
import { INK_COLORS } from "../../constants/brush";
import { INK_SHADES } from "../../constants/ink-shades";
import { NOTE_BACKGROUNDS } from "../../constants/note-backgrounds";

const createLine = (...points: Point[]) => points;

test("a red stroke with a text appears on the partner's Home", async ({ server, openPhone }) => {
  const [alex, sam] = await server.createCouple();
  const sender = await openPhone({ account: alex });
  const recipient = await openPhone({ account: sam });
  await sendDrawing(sender.page, { color: "Red", text: "hi" });

  await expect(getButton(sender.page, "Draw")).toBeVisible();
  const partnerNote = getPartnerNote(recipient.page, "hi");
  await expectImageLoaded(partnerNote);
  await expect(async () =>
    expectPixel(await getNoteImage(partnerNote).screenshot(), [0.5, 0.25], INK_COLORS.Red),
  ).toPass();

  await openCanvas(sender.page);
  await expectStrokeCount(sender.page, 0);
});

test("Send is disabled on a blank canvas, and after fast swipes erase everything", async ({ server, openPhone }) => {
  const [alex] = await server.createCouple();
  const { page } = await openPhone({ account: alex });
  await openCanvas(page);
  await expect(getButton(page, "Send")).toBeDisabled();
  await drawStroke(page, createLine([0.2, 0.4], [0.5, 0.5], [0.8, 0.4]));
  await expect(getButton(page, "Send")).toBeEnabled();

  await getOption(page, "Eraser").click();
  for (const y of [0.4, 0.45, 0.5]) await drawStroke(page, createLine([0.05, y], [0.95, y]), 1);
  await expectStrokeCount(page, 0);
  await expect(getButton(page, "Send")).toBeDisabled();
});

for (const deviceScaleFactor of [2, 2.75, 3])
  test(`two taps make two dots in a 768×960 render at pixel ratio ${deviceScaleFactor}`, async ({
    server,
    openPhone,
  }) => {
    const [alex, sam] = await server.createCouple();
    const { page } = await openPhone({ account: alex, deviceScaleFactor, viewport: VIEWPORTS.small });
    await sendDrawing(page, { color: "Blue", strokes: [[[0.2, 0.2]], [[0.8, 0.8]]] });

    const { note, render } = await downloadReceivedNote(sam);
    expect(note.strokes.map(({ points }) => points.length)).toEqual([1, 1]);
    expect(await sharp(render).metadata()).toMatchObject({ format: "png", width: 768, height: 960 });
    expect((await sharp(render).stats()).isOpaque).toBe(true);
    for (const offset of [0.2, 0.8]) await expectPixel(render, [offset, offset], INK_COLORS.Blue);
    for (const offset of [0, 0.5, 1]) await expectPixel(render, [offset, offset], NOTE_BACKGROUNDS.plain.paperColor);
  });

test("the stroke shows while the finger is still down", async ({ server, openPhone }) => {
  const [alex] = await server.createCouple();
  const { page } = await openPhone({ account: alex });
  const { width, height } = VIEWPORTS.regular;
  await openCanvas(page);
  await drawStroke(page);
  await getOption(page, "Green").click();
  await page.mouse.move(width * 0.3, height / 2);
  await page.mouse.down();
  await page.mouse.move(width * 0.7, height / 2, { steps: 5 });
  await expect(async () => expectPixel(await page.screenshot(), [0.5, 0.5], INK_COLORS.Green)).toPass();
  await expectStrokeCount(page, 1);
});

test("undo and redo reach 50 gestures", async ({ server, openPhone }) => {
  const [alex] = await server.createCouple();
  const { page } = await openPhone({ account: alex });
  await openCanvas(page);
  for (let index = 0; index < 52; index++) await drawStroke(page, [[0.1 + index / 65, 0.5]]);
  await expectStrokeCount(page, 52);

  await getButton(page, "Undo").click({ clickCount: 50 });
  await expectStrokeCount(page, 2);
  await expect(getButton(page, "Undo")).toBeDisabled();
  await getButton(page, "Redo").click({ clickCount: 50 });
  await expectStrokeCount(page, 52);

  await getButton(page, "Undo").click();
  await drawStroke(page);
  await expect(getButton(page, "Redo")).toBeDisabled();
});

test("the draft returns after closing and after a restart, until the user starts over", async ({
  server,
  openPhone,
}) => {
  const [alex] = await server.createCouple();
  const phone = await openPhone({ account: alex });
  const { page } = phone;
  await openCanvas(page);
  await drawStroke(page);
  await addText(page, "later");
  for (const leaveCanvas of [() => getButton(page, "Close").click(), () => phone.restartApp()]) {
    await leaveCanvas();
    await openCanvas(page);
    await expectStrokeCount(page, 1);
    await expect(getTextBox(page, "later")).toBeVisible();
  }

  await getButton(page, "Note options").click();
  await getButton(page, "Start over").click();
  await expect(page.getByText("Start over?")).toBeVisible();
  await getButton(page, "Start over").click();
  await expectStrokeCount(page, 0);
  await phone.restartApp();
  await openCanvas(page);
  await expect(getButton(page, "Send")).toBeDisabled();
});

test("a double tap on Send sends one note", async ({ server, openPhone }) => {
  const [alex, sam] = await server.createCouple();
  const { page } = await openPhone({ account: alex });
  await openCanvas(page);
  await addText(page, "once");
  await getButton(page, "Send").evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  // Notes go out in order, so a duplicate would arrive before this one.
  await sendDrawing(page, { text: "next" });
  await expect
    .poll(async () => (await server.callApi(sam, "GET", "/notes")).notes)
    .toMatchObject([{ texts: [{ text: "next" }] }, { texts: [{ text: "once" }] }]);
});

test("a patterned paper needs premium, and a dark one arrives with legible default ink", async ({
  server,
  openPhone,
}) => {
  const [alex, sam] = await server.createCouple();
  const { page } = await openPhone({ account: alex });
  const recipient = await openPhone({ account: sam });
  await openCanvas(page);
  await drawStroke(page);
  await getButton(page, "Note options").click();
  await getButton(page, "Change paper").click();
  await expect(page.getByRole("radio", { name: "needs Premium" })).toHaveCount(2);
  await getOption(page, "Lined, needs Premium").click();
  await getButton(page, "Subscribe").click();
  await expect(getButton(page, "Subscribe")).toBeHidden();
  await getButton(page, "Close").click();

  for (const name of ["Lined", "Purple, shade 6 of 6"]) {
    await getButton(page, "Note options").click();
    await getButton(page, "Change paper").click();
    await getOption(page, name).click();
  }
  await expect(getOption(page, "White")).toBeChecked();
  await pressSend(page);

  await expectImageLoaded(getPartnerNote(recipient.page));
  const { note, render } = await downloadReceivedNote(sam);
  expect(note).toMatchObject({ backgroundStyle: "lined", backgroundColor: INK_SHADES.Purple[5] });
  await expectPixel(render, [0.5, 0.25], INK_COLORS.White);
  await expectPixel(render, [0, 0], INK_SHADES.Purple[5]);
});

test("every control fits a 320×568 screen with a 44-point target", async ({ server, openPhone }) => {
  const [alex] = await server.createCouple();
  const { page } = await openPhone({ account: alex, viewport: VIEWPORTS.small });
  await openCanvas(page);
  await addText(page, "hi");
  await expect(page.getByRole("radiogroup", { name: "Colour" }).getByRole("radio")).toHaveCount(12);
  for (const control of await page.getByRole("radio").or(page.getByRole("button")).or(page.getByRole("slider")).all()) {
    await expect(control).toBeInViewport({ ratio: 0.99 });
    const { width, height } = (await control.boundingBox())!;
    expect(Math.round(Math.min(width, height))).toBeGreaterThanOrEqual(44);
  }
});
