import { once } from "node:events";
import { PassThrough } from "node:stream";
import { setImmediate } from "node:timers/promises";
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

  const write = new ZipWriter(destination).writeEntry("data.json", renderContent(), {
    mtime: new Date(),
    compress: true,
  });

  await expect(write).rejects.toThrow();
  await setImmediate();
  expect(onUncaughtException).not.toHaveBeenCalled();
});
