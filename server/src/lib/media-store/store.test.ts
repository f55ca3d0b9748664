import { S3 } from "@aws-sdk/client-s3";
import { HOUR_MS } from "@lovesprig/core";
import { createHash, randomBytes, randomUUID } from "node:crypto";
import { once } from "node:events";
import fs from "node:fs/promises";
import http from "node:http";
import { tmpdir } from "node:os";
import path from "node:path";
import { text } from "node:stream/consumers";
import { describe, expect, it, onTestFinished } from "vitest";

import { startTcpProxy } from "@/test/support/tcp-proxy";
import { callApi, createCouple, sendNote, startTestServer } from "@/test/support/test-server";

import { createDirectoryStore } from "./directory-store";
import { createS3Store } from "./s3-store";
import { parseConfig } from "../../config";

const S3_ENDPOINT = process.env.LOVESPRIG_TEST_S3_ENDPOINT;

async function createDirectoryFixture() {
  const directory = await fs.mkdtemp(path.join(tmpdir(), "lovesprig-store-"));
  const removeDirectory = () => fs.rm(directory, { recursive: true });
  onTestFinished(removeDirectory);
  const store = createDirectoryStore(directory);
  await store.initialize();
  return {
    store,
    environment: { LOVESPRIG_MEDIA_DIRECTORY: directory },
    startOutage: () => removeDirectory().then(() => fs.writeFile(directory, "")),
  };
}

async function createS3Fixture() {
  const proxy = await startTcpProxy(S3_ENDPOINT);
  onTestFinished(proxy.stop);
  const bucket = `lovesprig-test-${randomUUID()}`;
  const awsVariables = Object.fromEntries(Object.entries(process.env).filter(([name]) => name.startsWith("AWS_")));
  const environment = { LOVESPRIG_S3_ENDPOINT: proxy.url, LOVESPRIG_S3_BUCKET: bucket, ...awsVariables };
  const config = parseConfig({ DATABASE_URL: "postgres://unused", ...environment }).s3;
  const client = new S3({ ...config, endpoint: S3_ENDPOINT, forcePathStyle: true });
  await client.createBucket({ Bucket: bucket });
  onTestFinished(async () => {
    const { Contents = [] } = await client.listObjectsV2({ Bucket: bucket });
    for (const { Key } of Contents) await client.deleteObject({ Bucket: bucket, Key });
    await client.deleteBucket({ Bucket: bucket });
  });
  return { store: await createS3Store(config), environment, startOutage: () => proxy.setMode("refuse") };
}

function defineContractTests(createFixture) {
  const name = randomUUID();
  const bytes = randomBytes(3 * 1024 * 1024);

  it("returns the bytes that were written, and null for an unknown name", async () => {
    const { store } = await createFixture();
    expect(await store.readFile(name)).toBeNull();
    expect(await store.hasFile(name)).toBe(false);
    await store.writeFile(name, bytes);
    expect(await store.hasFile(name)).toBe(true);
    expect((await store.readFile(name)).equals(bytes)).toBe(true);
  });

  it("never exposes a partial file during concurrent writes of one name", async () => {
    const { store } = await createFixture();
    await store.writeFile(name, bytes);
    const writes = Promise.all([1, 2, 3].map(() => store.writeFile(name, bytes)));
    for (let readCount = 0; readCount < 5; readCount += 1)
      expect((await store.readFile(name)).equals(bytes)).toBe(true);
    await writes;
  });

  it("removes exactly the given names, and ignores unknown ones", async () => {
    const { store } = await createFixture();
    const names = [name, `${name}.320.webp`, `${name}.768.webp`];
    for (const fileName of names) await store.writeFile(fileName, Buffer.from("content"));

    await store.removeFiles([]);
    await store.removeFiles([names[0], names[1], randomUUID()]);

    expect(await Promise.all(names.map(store.readFile))).toEqual([null, null, Buffer.from("content")]);
  });

  it("rejects every operation during an outage", async () => {
    const { store, startOutage } = await createFixture();
    await startOutage();
    await expect(store.writeFile(name, Buffer.from("content"))).rejects.toThrow();
    await expect(store.readFile(name)).rejects.toThrow();
    await expect(store.hasFile(name)).rejects.toThrow();
    await expect(store.removeFiles([name])).rejects.toThrow();
  });

  it("holds the media of a server that is configured for it", async () => {
    const { store, environment } = await createFixture();
    const server = await startTestServer({ environment });
    onTestFinished(server.stop);
    const [sender, recipient] = await createCouple(server);
    const { id, renderKey } = await sendNote(sender);

    expect(await callApi(recipient, `GET /media/${renderKey}?width=320`)).toEqual(
      await store.readFile(`${renderKey}.320.webp`),
    );
    await callApi(sender, `DELETE /notes/${id}`);
    expect(await Promise.all([renderKey, `${renderKey}.320.webp`].map(store.readFile))).toEqual([null, null]);
  });
}

describe("directory store", () => {
  defineContractTests(createDirectoryFixture);

  it("rejects every operation while its volume is unmounted, and leaves the mount point empty", async () => {
    const { store, environment } = await createDirectoryFixture();
    const mountPoint = environment.LOVESPRIG_MEDIA_DIRECTORY;
    const name = randomUUID();
    await store.writeFile(name, Buffer.from("content"));
    await fs.rename(mountPoint, `${mountPoint}-volume`);
    await fs.mkdir(mountPoint);

    await expect(store.writeFile(randomUUID(), Buffer.from("content"))).rejects.toThrow("ENOENT");
    await expect(store.readFile(name)).rejects.toThrow("ENOENT");
    await expect(store.removeFiles([name])).rejects.toThrow("ENOENT");

    expect(await fs.readdir(mountPoint)).toEqual([]);
    await fs.rename(`${mountPoint}-volume`, mountPoint);
    expect(await store.readFile(name)).toEqual(Buffer.from("content"));
  });

  it("removes the temporary file of an interrupted write, and spares a write in progress", async () => {
    const { store, environment } = await createDirectoryFixture();
    const temporaryDirectory = path.join(environment.LOVESPRIG_MEDIA_DIRECTORY, "tmp");
    await store.writeFile(randomUUID(), Buffer.from("content"));
    for (const name of ["interrupted", "current"]) await fs.writeFile(path.join(temporaryDirectory, name), "");
    await fs.utimes(path.join(temporaryDirectory, "interrupted"), 0, 0);

    await store.removeIncompleteWrites(new Date(Date.now() - HOUR_MS));

    expect(await fs.readdir(temporaryDirectory)).toEqual(["current"]);
  });
});

describe.runIf(S3_ENDPOINT)("S3 store", () => defineContractTests(createS3Fixture));

it("gives DeleteObjects a signed Content-MD5 and no other checksum", async () => {
  const requests = [];
  const httpServer = http.createServer(async (request, response) => {
    requests.push({ headers: request.headers, body: await text(request) });
    response.setHeader("Connection", "close").end("<DeleteResult/>");
  });
  await once(httpServer.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void httpServer.close());
  const store = await createS3Store({
    endpoint: `http://127.0.0.1:${httpServer.address().port}`,
    bucket: "media",
    region: "us-east-1",
    credentials: { accessKeyId: "id", secretAccessKey: "key" },
  });

  await store.removeFiles([randomUUID()]);

  const [{ headers, body }] = requests;
  expect(headers["content-md5"]).toBe(createHash("md5").update(body).digest("base64"));
  expect(headers.authorization).toContain("content-md5");
  expect(Object.keys(headers).join()).not.toContain("checksum");
});
