import { once } from "node:events";
import { PassThrough } from "node:stream";
import { buffer } from "node:stream/consumers";
import { setImmediate } from "node:timers/promises";
import { crc32, inflateRawSync } from "node:zlib";
import { expect, it, onTestFinished, vi } from "vitest";

import { ZipWriter } from "./ZipWriter";

it("raises no uncaught exception when the content fails after the client has disconnected", async () => {
  const onUncaughtException = vi.fn();
  process.on("uncaughtException", onUncaughtException);
  onTestFinished(() => void process.off("uncaughtException", onUncaughtException));
  const destination = new PassThrough();
  async function* renderContent() {
    yield "first chunk";
    await once(destination.destroy(), "close");
    throw new Error("The database is unavailable");
  }

  const write = new ZipWriter(destination).writeEntry("data.json", renderContent(), new Date());

  await expect(write).rejects.toThrow();
  await setImmediate();
  expect(onUncaughtException).not.toHaveBeenCalled();
});

it("writes entries that can be read in sequence, without the central directory", async () => {
  const localHeaderBytes = 30;
  const image = Buffer.from("image bytes");
  const destination = new PassThrough();
  const output = buffer(destination);
  const writer = new ZipWriter(destination);
  await writer.writeEntry("a.png", image, new Date());
  await writer.writeEntry("b.json", ["{", "}"], new Date());
  writer.end();

  const archive = await output;
  const secondEntry = archive.subarray(localHeaderBytes + "a.png".length + image.length);
  expect({
    flags: archive.readUInt16LE(6),
    method: archive.readUInt16LE(8),
    checksum: archive.readUInt32LE(14),
    size: archive.readUInt32LE(18),
  }).toEqual({ flags: 0, method: 0, checksum: crc32(image), size: image.length });
  expect(String(inflateRawSync(secondEntry.subarray(localHeaderBytes + "b.json".length)))).toBe("{}");
});
