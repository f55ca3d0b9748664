import { isolateDirection, type Point } from "@lovesprig/core";
import { expect, type Locator, type Page } from "@playwright/test";

import { createPhotoJpeg } from "../../support/images";

/** A horizontal line through the upper part of the note, clear of a newly added text. */
export const DEFAULT_STROKE: Point[] = [
  [0.2, 0.25],
  [0.8, 0.25],
];

const PINCH_STEP_COUNT = 10;

export type PhotoFile = { buffer: Buffer; name?: string; mimeType?: string };

export function getButton(page: Page, name: string): Locator {
  return page.getByRole("button", { name, exact: true });
}

export function getOption(page: Page, name: string): Locator {
  return page.getByRole("radio", { name, exact: true });
}

export function getDrawingArea(page: Page): Locator {
  return page.getByRole("img", { name: /^Drawing area/ });
}

export function getTextBox(page: Page, text: string): Locator {
  return getButton(page, `Text: ${isolateDirection(text)}`);
}

export async function expectStrokeCount(page: Page, strokeCount: number): Promise<void> {
  const name = `Drawing area, ${strokeCount} ${strokeCount === 1 ? "line" : "lines"}`;
  await expect(page.getByRole("img", { name, exact: true })).toBeVisible();
}

/** Starts on Home. */
export async function openCanvas(page: Page): Promise<void> {
  await getButton(page, "Draw").click();
  await expect(getDrawingArea(page)).toBeVisible();
}

/** Drags through the normalised `points` with the current tool, in `steps` moves per segment. One point is a tap. */
export async function drawStroke(page: Page, points: Point[] = DEFAULT_STROKE, steps = 4): Promise<void> {
  await expect(page.getByRole("dialog")).toBeHidden();
  const box = (await getDrawingArea(page).boundingBox())!;
  for (const [index, [x, y]] of points.entries()) {
    await page.mouse.move(box.x + x * box.width, box.y + y * box.height, { steps: index === 0 ? 1 : steps });
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

/** Fills the open text or description field and confirms it. */
export async function submitText(page: Page, text: string): Promise<void> {
  await page.getByRole("textbox").fill(text);
  await getButton(page, "Done").click();
  await expect(page.getByRole("textbox")).toBeHidden();
}

/** The new text stays selected, so a drag that starts on it moves it. */
export async function addText(page: Page, text: string): Promise<void> {
  await getButton(page, "Add text").click();
  await submitText(page, text);
}

/** Resolves once the editor has returned to Home. */
export async function pressSend(page: Page): Promise<void> {
  await getButton(page, "Send").click();
  await expect(getDrawingArea(page)).toBeHidden();
}

type DrawingOptions = { color?: string; strokes?: Point[][]; text?: string };

/** Starts and ends on Home. */
export async function sendDrawing(
  page: Page,
  { color = "Red", strokes = [DEFAULT_STROKE], text }: DrawingOptions = {},
): Promise<void> {
  await openCanvas(page);
  await getOption(page, color).click();
  for (const points of strokes) await drawStroke(page, points);
  if (text !== undefined) await addText(page, text);
  await pressSend(page);
}

/** Starts on the choice of source. */
export async function pickPhoto(page: Page, file: PhotoFile, sourceLabel = "Choose from gallery"): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, sourceLabel).click();
  await (await fileChooser).setFiles({ name: "photo.jpg", mimeType: "image/jpeg", ...file });
}

type PhotoOptions = { file?: PhotoFile; text?: string };

/** Starts on Home and ends in the editor, with the default crop and one text. */
export async function composePhoto(
  page: Page,
  { file, text = "Wish you were here" }: PhotoOptions = {},
): Promise<void> {
  await getButton(page, "Photo").click();
  await pickPhoto(page, file ?? { buffer: await createPhotoJpeg() });
  await getButton(page, "Use photo").click();
  await submitText(page, text);
}

/** Starts and ends on Home. */
export async function sendPhoto(page: Page, options?: PhotoOptions): Promise<void> {
  await composePhoto(page, options);
  await pressSend(page);
}

/** Drags from the centre of `element` by `deltaX` and `deltaY` CSS pixels. */
export async function dragElement(element: Locator, deltaX: number, deltaY: number): Promise<void> {
  const { mouse } = element.page();
  await element.hover();
  const { x, y, width, height } = (await element.boundingBox())!;
  await mouse.down();
  await mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 20 });
  await mouse.up();
}

/** Chooses from the open sheet of shades. `position` runs from 1, the lightest, to 6. */
export async function pickShade(page: Page, family: string, position: number): Promise<void> {
  await getOption(page, `${family}, shade ${position} of 6`).click();
  await expect(page.getByTestId("input-blocker")).toHaveCount(0);
}

/** Moves two fingers from `starts` to `ends`, which are normalised. The phone needs `hasTouch`. */
export async function pinchNote(page: Page, starts: [Point, Point], ends: [Point, Point]): Promise<void> {
  const box = (await getDrawingArea(page).boundingBox())!;
  const toTouchPoints = (points: Point[]) =>
    points.map(([x, y], id) => ({ id, x: box.x + x * box.width, y: box.y + y * box.height }));
  const session = await page.context().newCDPSession(page);
  await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: toTouchPoints(starts) });
  for (let step = 1; step <= PINCH_STEP_COUNT; step++) {
    const points = starts.map(
      (start, id) =>
        start.map((value, axis) => value + ((ends[id]![axis]! - value) * step) / PINCH_STEP_COUNT) as Point,
    );
    await session.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: toTouchPoints(points) });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}
