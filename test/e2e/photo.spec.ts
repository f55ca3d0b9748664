import type { Point } from "@lovesprig/core";
import sharp from "sharp";

import { INK_COLORS } from "../../constants/brush";
import { CAMERA_MODEL, createQuadrantJpeg, QUADRANT_COLORS } from "../support/images";
import {
  composePhoto,
  dragElement,
  drawStroke,
  expectStrokeCount,
  getButton,
  getOption,
  getTextBox,
  pickPhoto,
  pressSend,
  sendPhoto,
  submitText,
} from "./support/editor";
import { expect, test } from "./support/fixtures";
import { expectImageLoaded, getNoteImage, getPartnerNote } from "./support/notes";
import { downloadReceivedNote, expectPixel } from "./support/received-note";

async function expectUprightQuadrants(image: Buffer) {
  await expectPixel(image, [0.1, 0.1], QUADRANT_COLORS.topLeft);
  await expectPixel(image, [0.9, 0.1], QUADRANT_COLORS.topRight);
  await expectPixel(image, [0.1, 0.7], QUADRANT_COLORS.bottomLeft);
  await expectPixel(image, [0.9, 0.7], QUADRANT_COLORS.bottomRight);
}

/** No quadrant is as light as the default text or as dark as its background. */
async function expectOverlay(render: Buffer, [x, y]: Point) {
  const region = { left: Math.round(x * 768) - 100, top: Math.round(y * 960) - 30, width: 200, height: 60 };
  const values = await sharp(render).extract(region).removeAlpha().greyscale().raw().toBuffer();
  expect(Math.max(...values)).toBeGreaterThan(245);
  expect(Math.min(...values)).toBeLessThan(60);
}

test("a rotated, low-quality photo with GPS tags arrives upright, with its overlay and no metadata", async ({
  server,
  openPhone,
}) => {
  const [alex, sam] = await server.createCouple();
  const { page } = await openPhone({ account: alex });
  const recipient = await openPhone({ account: sam });
  const buffer = await createQuadrantJpeg({ width: 1800, height: 1200, orientation: 6, quality: 30 });
  await composePhoto(page, { file: { buffer }, text: "Our view today" });
  await dragElement(getTextBox(page, "Our view today"), 0, -230);
  await pressSend(page);

  const partnerNote = getPartnerNote(recipient.page, "Our view today");
  await expectImageLoaded(partnerNote);
  await expect(async () => expectUprightQuadrants(await getNoteImage(partnerNote).screenshot())).toPass();
  const { render, photo } = await downloadReceivedNote(sam);
  await expectOverlay(render, [0.5, 0.36]);
  await expectUprightQuadrants(photo);
  const { format, width, height, exif, xmp } = await sharp(photo).metadata();
  expect({ format, width, height, exif, xmp }).toEqual({ format: "jpeg", width: 1200, height: 1500 });
  expect([buffer, photo, render].map((image) => image.includes(CAMERA_MODEL))).toEqual([true, false, false]);
});

test("an 8000×6000 photo is downscaled to 1280×1600", async ({ server, openPhone }) => {
  const [alex, sam] = await server.createCouple();
  const { page } = await openPhone({ account: alex });
  page.setDefaultTimeout(90_000);
  await sendPhoto(page, { file: { buffer: await createQuadrantJpeg({ width: 8000, height: 6000 }) } });

  const { render, photo } = await downloadReceivedNote(sam);
  expect(await sharp(photo).metadata()).toMatchObject({ width: 1280, height: 1600 });
  await expectUprightQuadrants(render);
  await expectOverlay(render, [0.5, 0.84]);
});

test("the crop follows zoom and pan, without upscaling", async ({ server, openPhone }) => {
  const [alex, sam] = await server.createCouple();
  const { page } = await openPhone({ account: alex });
  await getButton(page, "Photo").click();
  await pickPhoto(page, { buffer: await createQuadrantJpeg({ width: 800, height: 1000 }) });
  await expect(getButton(page, "Zoom out")).toBeDisabled();
  await getButton(page, "Zoom in").click({ clickCount: 2 });
  for (let count = 0; count < 2; count++)
    await dragElement(page.getByRole("img", { name: "Photo to crop" }), -150, 200);
  await getButton(page, "Use photo").click();
  await submitText(page, "corner");
  await pressSend(page);

  const { photo } = await downloadReceivedNote(sam);
  expect(await sharp(photo).metadata()).toMatchObject({ width: 400, height: 500 });
  await expectPixel(photo, [0.05, 0.95], QUADRANT_COLORS.topRight);
});

test("a transparent PNG arrives on white", async ({ server, openPhone }) => {
  const [alex, sam] = await server.createCouple();
  const { page } = await openPhone({ account: alex, deviceScaleFactor: 3 });
  const svg =
    '<svg xmlns="http://www.w3.org/2000/svg" width="400" height="500"><circle cx="200" cy="200" r="80"/></svg>';
  const buffer = await sharp(Buffer.from(svg)).png().toBuffer();
  await sendPhoto(page, { file: { buffer, name: "sticker.png", mimeType: "image/png" } });

  const { photo } = await downloadReceivedNote(sam);
  expect(await sharp(photo).metadata()).toMatchObject({ format: "jpeg", width: 400, height: 500 });
  await expectPixel(photo, [0.5, 0.4], "#000000");
  for (const offset of [0, 1]) await expectPixel(photo, [offset, offset], "#FFFFFF");
});

test("a black screenshot arrives without a pale edge", async ({ server, openPhone }) => {
  const [alex, sam] = await server.createCouple();
  const { page } = await openPhone({ account: alex, deviceScaleFactor: 3 });
  const buffer = await sharp({ create: { width: 1170, height: 2532, channels: 3, background: "black" } })
    .png()
    .toBuffer();
  await sendPhoto(page, { file: { buffer, name: "screenshot.png", mimeType: "image/png" }, text: "شكرا!" });

  const { photo, render } = await downloadReceivedNote(sam);
  for (const image of [photo, render]) {
    const values = await sharp(image).removeAlpha().greyscale().raw().toBuffer();
    expect(Math.max(...values.subarray(-4000))).toBeLessThan(12);
  }
});

test("a drawing on a photo arrives, and the eraser removes only strokes", async ({ server, openPhone }) => {
  const [alex, sam] = await server.createCouple();
  const { page } = await openPhone({ account: alex });
  const recipient = await openPhone({ account: sam });
  await composePhoto(page, { file: { buffer: await createQuadrantJpeg() }, text: "Look at this" });
  await getOption(page, "Thick brush").click();
  await getOption(page, "Sky").click();
  await drawStroke(page);
  await getOption(page, "Eraser").click();
  await drawStroke(page, [
    [0.35, 0.1],
    [0.35, 0.95],
  ]);
  await expectStrokeCount(page, 2);
  await pressSend(page);

  await expectImageLoaded(getPartnerNote(recipient.page, "Look at this"));
  const { render } = await downloadReceivedNote(sam);
  await expectPixel(render, [0.7, 0.25], INK_COLORS.Sky);
  await expectPixel(render, [0.35, 0.25], QUADRANT_COLORS.topLeft);
  await expectOverlay(render, [0.5, 0.84]);
});

test("a photo draft survives a cancelled picker, an unreadable file, a cancelled crop and a restart", async ({
  server,
  openPhone,
}) => {
  const [alex, sam] = await server.createCouple();
  const phone = await openPhone({ account: alex });
  const { page } = phone;
  await composePhoto(page, { file: { buffer: await createQuadrantJpeg() }, text: "keep me" });
  await getButton(page, "Delete text").click();
  await expect(page.getByText("Add text to send this photo")).toBeVisible();
  await expect(getButton(page, "Send")).toBeDisabled();
  await getButton(page, "Undo").click();

  await getButton(page, "Note options").click();
  await getButton(page, "Change photo").click();
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Take a photo").click();
  await (await fileChooser).element().dispatchEvent("cancel");
  await pickPhoto(page, { buffer: Buffer.from("not an image") });
  await expect(page.getByText("That photo couldn’t be opened. Try another one.")).toBeVisible();
  await pickPhoto(page, { buffer: await createQuadrantJpeg({ width: 80, height: 100 }) });
  await expect(getButton(page, "Use photo")).toBeVisible();
  for (let count = 0; count < 2; count++) await getButton(page, "Back").click();
  await expect(getTextBox(page, "keep me")).toBeVisible();

  await phone.restartApp();
  await getButton(page, "Photo").click();
  await expect(getTextBox(page, "keep me")).toBeVisible();
  await pressSend(page);
  expect(await sharp((await downloadReceivedNote(sam)).photo).metadata()).toMatchObject({ width: 960, height: 1200 });
});

test("denied photo access shows an explanation and opens the settings", async ({ server, openPhone }) => {
  const [alex] = await server.createCouple();
  const phone = await openPhone({ account: alex, deniedPhotoSources: ["camera", "gallery"] });
  const { page } = phone;
  await getButton(page, "Photo").click();
  await expect(page.getByText("Photo access is off")).toBeVisible();
  await expect(getButton(page, "Choose from gallery")).toBeHidden();
  await getButton(page, "Open settings").click();
  await expect.poll(async () => (await phone.getDeviceState()).systemRequests).toContainEqual({ type: "openSettings" });

  await phone.updateSettings({ deniedPhotoSources: ["camera"] });
  await expect(page.getByText("Camera access is off")).toBeVisible();
  await expect(getButton(page, "Choose from gallery")).toBeEnabled();
});
