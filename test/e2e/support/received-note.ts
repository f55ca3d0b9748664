import type { NoteWithStrokes, Point } from "@lovesprig/core";
import { expect } from "@playwright/test";

import { callApi, type Caller } from "../../support/api-requests";
import { getColorDistance, readPixel, type Rgb } from "../../support/images";

const COLOR_TOLERANCE = 12;

export type ReceivedNote = { note: NoteWithStrokes; render: Buffer; photo: Buffer };

/** Waits for a note from the partner of `recipient`, and downloads the latest one. `photo` is empty for a drawing. */
export async function downloadReceivedNote(recipient: Caller): Promise<ReceivedNote> {
  const getLatestNote = async () => (await callApi(recipient, "GET /notes/latest")).note;
  await expect.poll(getLatestNote).not.toBeNull();
  const { note } = await callApi(recipient, `GET /notes/${(await getLatestNote()).id}`);
  const render = await callApi(recipient, `GET /media/${note.renderKey}`);
  return { note, render, photo: note.imageKey ? await callApi(recipient, `GET /media/${note.imageKey}`) : Buffer.of() };
}

/** `color` is `#RRGGBB` or its channels. */
export async function expectPixel(image: Buffer, point: Point, color: string | Rgb): Promise<void> {
  const expectedColor = typeof color === "string" ? [...Buffer.from(color.slice(1), "hex")] : color;
  const actualColor = await readPixel(image, ...point);
  const message = `pixel at ${point} is ${actualColor}, expected ${expectedColor}`;
  expect(getColorDistance(actualColor, expectedColor), message).toBeLessThanOrEqual(COLOR_TOLERANCE);
}
