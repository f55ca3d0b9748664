import { SECOND_MS } from "@lovesprig/core";

import type { MediaStore } from "./store";
import type { S3Config } from "../../config";

/** Covers every attempt of one operation, and the transfer of its body. */
const OPERATION_TIMEOUT_MS = 8 * SECOND_MS;

function createSendOptions(): { abortSignal: AbortSignal } {
  return { abortSignal: AbortSignal.timeout(OPERATION_TIMEOUT_MS) };
}

export async function createS3Store({ endpoint, bucket, region, credentials }: S3Config): Promise<MediaStore> {
  // Imported on demand, to save start-up time and memory on instances that use a directory.
  const s3 = await import("@aws-sdk/client-s3");
  const client = new s3.S3Client({
    endpoint,
    region,
    credentials,
    forcePathStyle: true,
    // Several S3-compatible stores reject the optional checksums that the SDK adds by default.
    requestChecksumCalculation: "WHEN_REQUIRED",
    responseChecksumValidation: "WHEN_REQUIRED",
  });

  return {
    async writeFile(name, bytes) {
      await client.send(new s3.PutObjectCommand({ Bucket: bucket, Key: name, Body: bytes }), createSendOptions());
    },

    async readFile(name) {
      try {
        const { Body } = await client.send(new s3.GetObjectCommand({ Bucket: bucket, Key: name }), createSendOptions());
        return Body ? Buffer.from(await Body.transformToByteArray()) : null;
      } catch (error) {
        if (error instanceof s3.NoSuchKey) return null;
        throw error;
      }
    },

    async removeFiles(names) {
      if (names.length === 0) return;
      const command = new s3.DeleteObjectsCommand({
        Bucket: bucket,
        Delete: { Objects: names.map((name) => ({ Key: name })), Quiet: true },
      });
      const [failure] = (await client.send(command, createSendOptions())).Errors ?? [];
      if (failure) throw new Error(`DeleteObjects failed for ${failure.Key} with ${failure.Code}`);
    },
  };
}
