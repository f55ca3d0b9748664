import sharp from "sharp";
import { afterAll, expect, it } from "vitest";

import { createQuadrantJpeg, getColorDistance, QUADRANT_COLORS, readPixel } from "@/test/support/images";
import {
  callApi,
  createCouple,
  getOutcome,
  listMediaFiles,
  prepareNote,
  sendRequest,
  startTestServer,
  uploadMedia,
} from "@/test/support/test-server";

import { findOriginal } from "./files";

const server = await startTestServer();
afterAll(server.stop);

const [sender, recipient] = await createCouple(server);
const photo = await createQuadrantJpeg({ width: 1200, height: 1500 });

/** Opaque black in the top left corner, and half-transparent white in the bottom right one. */
function createOverlay(width = 768, height = 960) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="20%" height="20%"/><rect x="80%" y="80%" width="20%" height="20%" fill="white" opacity="0.5"/></svg>`;
  return sharp(Buffer.from(svg)).png();
}

async function prepareOverlayNote(overlay = createOverlay()) {
  const [imageKey, overlayKey] = [
    await uploadMedia(sender, photo, "image/jpeg"),
    await uploadMedia(sender, await overlay.toBuffer()),
  ];
  return {
    ...(await prepareNote(sender, { kind: "photo", imageKey, renderKey: overlayKey })),
    renderKey: undefined,
    overlayKey,
  };
}

async function expectComposition(image: Buffer) {
  const { topLeft, topRight, bottomRight } = QUADRANT_COLORS;
  const samples = [
    { x: 0.1, y: 0.1, color: [0, 0, 0] },
    { x: 0.3, y: 0.3, color: topLeft },
    { x: 0.9, y: 0.1, color: topRight },
    { x: 1, y: 1, color: bottomRight.map((value) => (value + 255) / 2) },
  ];
  for (const { x, y, color } of samples) expect(getColorDistance(await readPixel(image, x, y), color)).toBeLessThan(8);
}

it.each([
  ["of the render's size", createOverlay()],
  ["that is a pixel larger", createOverlay(769, 961)],
  ["in greyscale", createOverlay().toColourspace("b-w")],
  ["of 16 bits", createOverlay().toColourspace("rgb16")],
])("composes the complete PNG from an overlay %s", async (_description, overlay) => {
  const { note } = await callApi(sender, "POST /notes", await prepareOverlayNote(overlay));
  const { body, headers } = await sendRequest(recipient, `GET /media/${note.renderKey}`);

  expect(headers.get("content-type")).toBe("image/png");
  expect(await sharp(body).metadata()).toMatchObject({ format: "png", width: 768, height: 960, hasAlpha: false });
  await expectComposition(body);
});

it.each(["b-w", "cmyk"])("composes over a photo in the colour space %s", async (colorSpace) => {
  const grayPhoto = sharp({ create: { width: 80, height: 100, channels: 3, background: "#808080" } });
  const imageKey = await uploadMedia(sender, await grayPhoto.toColourspace(colorSpace).jpeg().toBuffer(), "image/jpeg");
  const { note } = await callApi(sender, "POST /notes", { ...(await prepareOverlayNote()), imageKey });
  const render = await callApi(recipient, `GET /media/${note.renderKey}`);

  expect(await readPixel(render, 0.1, 0.1)).toEqual([0, 0, 0]);
  expect(getColorDistance(await readPixel(render, 0.5, 0.5), [128, 128, 128])).toBeLessThan(16);
});

it("composes the variants and the export's image, and deletes every file with the note", async () => {
  const previousFiles = await listMediaFiles(server);
  const body = await prepareOverlayNote();
  const { note } = await callApi(sender, "POST /notes", body);
  expect((await callApi(sender, "POST /notes", body)).note).toEqual(note);

  await expectComposition(await findOriginal(server.context, note.renderKey));
  expect(await listMediaFiles(server)).toHaveLength(previousFiles.length + 2);
  for (const width of [320, 480, 768]) {
    const variant = await callApi(recipient, `GET /media/${note.renderKey}?width=${width}`);
    expect(await sharp(variant).metadata()).toMatchObject({ format: "webp", width });
    await expectComposition(variant);
  }

  await callApi(sender, `DELETE /notes/${note.id}`);
  expect(await listMediaFiles(server)).toEqual(previousFiles);
  expect(await getOutcome(recipient, `GET /media/${note.renderKey}`)).toBe("404 NOT_FOUND");
});

it("hides a composed render from another couple, and fails when the store has lost a layer", async () => {
  const [stranger] = await createCouple(server);
  const body = await prepareOverlayNote();
  const route = `GET /media/${(await callApi(sender, "POST /notes", body)).note.renderKey}`;
  expect(await getOutcome(stranger, route)).toBe("404 NOT_FOUND");

  await server.context.mediaStore.removeFiles([body.overlayKey]);
  expect(await getOutcome(recipient, route)).toBe("503 UNAVAILABLE");
});

it("refuses an invalid overlay, and leaves the uploads usable", async () => {
  const body = await prepareOverlayNote();
  const postNote = (changes = {}) => getOutcome(sender, "POST /notes", { ...body, ...changes });

  expect(await postNote({ overlayKey: undefined })).toBe("400 VALIDATION_FAILED");
  expect(await postNote({ renderKey: await uploadMedia(sender) })).toBe("400 VALIDATION_FAILED");
  expect(await postNote({ kind: "drawing", imageKey: null })).toBe("400 VALIDATION_FAILED");
  expect(await postNote({ overlayKey: body.imageKey })).toBe("400 VALIDATION_FAILED");
  expect(await postNote({ overlayKey: await uploadMedia(recipient) })).toBe("422 MEDIA_NOT_FOUND");
  expect(await postNote()).toBe("201");
});
