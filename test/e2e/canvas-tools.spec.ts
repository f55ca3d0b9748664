import type { Point } from "@lovesprig/core";

import {
  drawStroke,
  expectStrokeCount,
  getButton,
  getDrawingArea,
  getOption,
  openCanvas,
  pickShade,
  pinchNote,
  pressSend,
} from "./support/editor";
import { expect, test } from "./support/fixtures";
import { HEART_STROKE } from "./support/heart-stroke";
import { downloadReceivedNote, expectPixel } from "./support/received-note";
import { INK_COLORS } from "../../constants/brush";
import { INK_SHADES } from "../../constants/ink-shades";

test("an outlined and filled heart takes two gestures, and zooming on it leaves no mark", async ({
  server,
  openPhone,
}) => {
  const [alex, sam] = await server.createCouple();
  const { page } = await openPhone({ account: alex, hasTouch: true });
  await openCanvas(page);
  await getOption(page, "Red").click();
  await drawStroke(page, HEART_STROKE, 1);
  await getOption(page, "Fill").click();
  await getOption(page, "Pink").click();
  await drawStroke(page, [[0.5, 0.5]]);

  await pinchNote(
    page,
    [
      [0.45, 0.5],
      [0.55, 0.5],
    ],
    [
      [0.1, 0.5],
      [0.9, 0.5],
    ],
  );
  await expect(async () => expectPixel(await getDrawingArea(page).screenshot(), [0.1, 0.9], INK_COLORS.Pink)).toPass();
  await getButton(page, "Reset zoom").click();
  await expectStrokeCount(page, 2);
  await pressSend(page);

  const { render } = await downloadReceivedNote(sam);
  await expectPixel(render, [0.5, 0.5], INK_COLORS.Pink);
  await expectPixel(render, [0.897, 0.38], INK_COLORS.Red);
  await expectPixel(render, [0.1, 0.9], INK_COLORS.White);
});

test("a sunset without streaks takes 12 gestures", async ({ server, openPhone }) => {
  const createCurve = (getPoint: (progress: number) => Point) =>
    Array.from({ length: 13 }, (_, index) => getPoint(index / 12));
  const createWave = (y: number, amplitude = 0.012) =>
    createCurve((x) => [0.005 + x, y + amplitude * Math.sin(8 * x + 20 * y)]);
  const sun = createCurve((turn) => [0.5 - 0.2 * Math.cos(Math.PI * turn), 0.648 - 0.15 * Math.sin(Math.PI * turn)]);
  const reflection = createCurve((depth) => [
    0.5 + 0.22 * (1 - depth) * Math.cos(12 * Math.PI * depth),
    0.69 + 0.24 * depth,
  ]);
  const bird = createCurve((x) => [0.64 + 0.14 * x, 0.33 - 0.025 * Math.abs(Math.sin(4.6 * (x - 0.5)))]);
  const layers: { family: keyof typeof INK_SHADES; position: number; line: Point[]; fillPoint: Point }[] = [
    { family: "Blue", position: 5, line: createWave(0.66, 0), fillPoint: [0.1, 0.8] },
    { family: "Yellow", position: 3, line: sun, fillPoint: [0.5, 0.6] },
    { family: "Orange", position: 3, line: createWave(0.42), fillPoint: [0.1, 0.55] },
    { family: "Pink", position: 4, line: createWave(0.2), fillPoint: [0.1, 0.3] },
  ];
  const [alex, sam] = await server.createCouple();
  const { page } = await openPhone({ account: alex });
  await openCanvas(page);
  await getButton(page, "Paper").click();
  await pickShade(page, "Purple", 3);
  for (const { family, position, line, fillPoint } of layers) {
    await getButton(page, "More colours").click();
    await pickShade(page, family, position);
    await getOption(page, "Pen").click();
    await drawStroke(page, line, 1);
    await getOption(page, "Fill").click();
    await drawStroke(page, [fillPoint]);
  }
  await getOption(page, "Brush").click();
  await getOption(page, "Yellow").click();
  await drawStroke(page, reflection, 1);
  await getOption(page, "Pen").click();
  await getOption(page, "Thin brush").click();
  await getOption(page, "White").click();
  for (const [deltaX, deltaY] of [
    [0, 0],
    [-0.16, -0.05],
    [-0.46, -0.2],
  ])
    await drawStroke(
      page,
      bird.map(([x, y]) => [x + deltaX, y + deltaY]),
      1,
    );
  await expectStrokeCount(page, 12);
  await pressSend(page);

  const { render } = await downloadReceivedNote(sam);
  for (const {
    family,
    position,
    fillPoint: [x, y],
  } of layers)
    for (const offset of [-0.04, -0.02, 0, 0.02, 0.04])
      await expectPixel(render, [1 - x, y + offset], INK_SHADES[family][position - 1]);
});

test("a birthday card takes four taps from Home", async ({ server, openPhone }) => {
  const [alex, sam] = await server.createCouple();
  const { page } = await openPhone({ account: alex });
  for (const name of ["Draw", "Cards", "Birthday", "Send"]) await getButton(page, name).click();

  const { note, render } = await downloadReceivedNote(sam);
  expect(note.texts.map(({ text }) => text)).toContain("Happy birthday!");
  expect(note.stickers.map(({ stickerId }) => stickerId)).toContain("cake");
  await expectPixel(render, [0, 0.5], note.backgroundColor!);
});
