import { RENDER_HEIGHT_PX, RENDER_WIDTH_PX } from "@lovesprig/core";
import sharp from "sharp";

import { composePhoto, drawStroke, expectStrokeCount, getDrawingArea, pressSend } from "./support/editor";
import { expect, test } from "./support/fixtures";
import { expectImageLoaded, getOwnNoteStatus, getPartnerNote } from "./support/notes";
import { downloadReceivedNote } from "./support/received-note";

const COMPARISON_SCALE = 1 / 8;
/** Excludes the editor's round corners and border. */
const MARGIN_PX = 4;

async function readScaledPixels(image: Buffer): Promise<number[]> {
  const [width, height] = [RENDER_WIDTH_PX * COMPARISON_SCALE, RENDER_HEIGHT_PX * COMPARISON_SCALE];
  const region = { left: MARGIN_PX, top: MARGIN_PX, width: width - 2 * MARGIN_PX, height: height - 2 * MARGIN_PX };
  return [
    ...(await sharp(image).resize(width, height, { fit: "fill" }).extract(region).removeAlpha().raw().toBuffer()),
  ];
}

test("a photo on a slow network shows its progress, takes 7 requests and arrives as it was drawn", async ({
  server,
  openPhone,
}) => {
  // At night, the hint to send later would cover part of the editor.
  await server.setClock("2031-09-17T12:00:00Z");
  const [alex, sam] = await server.createCouple();
  const sender = await openPhone({ account: alex, deviceScaleFactor: 2.625 });
  const recipient = await openPhone({ account: sam });
  const { page } = sender;
  await composePhoto(page, { text: "Wish you were here" });
  await drawStroke(page);
  await expectStrokeCount(page, 1);
  const editorImage = await getDrawingArea(page).screenshot();
  const requestUrls: string[] = [];
  for (const phone of [sender, recipient]) {
    await phone.updateSettings({ isNetworkSlow: true });
    phone.page.on("request", (request) => request.url().startsWith(server.url) && requestUrls.push(request.url()));
  }

  await pressSend(page);
  await expect(getOwnNoteStatus(page).getByRole("progressbar")).toHaveAttribute("aria-valuenow", /^[1-9]\d$/);
  await expectImageLoaded(getPartnerNote(recipient.page, "Wish you were here"));
  await expect(getOwnNoteStatus(page)).toContainText("Seen");
  expect(requestUrls).toHaveLength(7);

  const { render } = await downloadReceivedNote(sam);
  const [expectedValues, actualValues] = await Promise.all([editorImage, render].map(readScaledPixels));
  const differences = actualValues.map((value, index) => Math.abs(value - expectedValues[index]));
  expect(differences.reduce((sum, difference) => sum + difference) / differences.length).toBeLessThan(3);
  // A browser's capture draws some letters with another of the font's alternates.
  expect(differences.filter((difference) => difference > 48).length / differences.length).toBeLessThan(0.005);
});
