import sharp from "sharp";
import { afterAll, afterEach, expect, it, vi } from "vitest";

import { countOutcomes } from "@/test/support/concurrency";
import { createDrawingPng } from "@/test/support/images";
import {
  callApi,
  createCouple,
  getOutcome,
  listMediaFiles,
  sendNote,
  sendRequest,
  startTestServer,
  uploadMedia,
} from "@/test/support/test-server";

const server = await startTestServer();
afterAll(server.stop);
afterEach(() => vi.restoreAllMocks());

const { mediaStore } = server.context;
const [sender, recipient] = await createCouple(server);

it.each([
  [320, 400],
  [768, 960],
])("generates the %i px WebP variant once, however many requests ask for it", async (width, height) => {
  const route = `GET /media/${await uploadMedia(sender, await createDrawingPng())}?width=${width}`;
  const writeFile = vi.spyOn(mediaStore, "writeFile");

  expect(await countOutcomes(8, () => getOutcome(sender, route))).toEqual({ 200: 8 });
  const { body, headers } = await sendRequest(sender, route);

  expect(writeFile).toHaveBeenCalledOnce();
  expect(headers.get("content-type")).toBe("image/webp");
  expect(await sharp(body).metadata()).toMatchObject({ format: "webp", width, height });
});

it("refuses any other width", async () => {
  expect(await getOutcome(sender, `GET /media/${await uploadMedia(sender)}?width=321`)).toBe("400 VALIDATION_FAILED");
});

it("removes a variant that is written while its note is being deleted", async () => {
  const expectedFiles = await listMediaFiles(server);
  const { id, renderKey } = await sendNote(sender);
  const writeFile = vi.spyOn(mediaStore, "writeFile").mockImplementationOnce(async (name, bytes) => {
    await callApi(sender, `DELETE /notes/${id}`);
    await mediaStore.writeFile(name, bytes);
  });

  await sendRequest(recipient, `GET /media/${renderKey}?width=320`);

  expect(writeFile).toHaveResolvedTimes(2);
  expect(await listMediaFiles(server)).toEqual(expectedFiles);
});

it("serves a variant that cannot be stored", async () => {
  const key = await uploadMedia(sender);
  vi.spyOn(mediaStore, "writeFile").mockRejectedValue(new Error("ENOSPC"));
  expect(await getOutcome(sender, `GET /media/${key}?width=320`)).toBe("200");
});

it.each(["", "?width=320"])("returns an uncacheable 503 while the store cannot be read (%j)", async (query) => {
  const route = `GET /media/${await uploadMedia(sender)}${query}`;
  vi.spyOn(mediaStore, "readFile").mockRejectedValueOnce(new Error("EIO"));
  const { status, headers } = await sendRequest(sender, route);
  expect([status, headers.get("cache-control")]).toEqual([503, "no-store"]);
  expect(await getOutcome(sender, route)).toBe("200");
});
