import type { DeleteObjectsCommand } from "@aws-sdk/client-s3";
import { SECOND_MS } from "@lovesprig/core";
import { createHash } from "node:crypto";

import type { MediaStore } from "./store";
import type { S3Config } from "../../config";

/** Covers every attempt of one operation, and the transfer of its body. */
const OPERATION_TIMEOUT_MS = 8 * SECOND_MS;

function createSendOptions(): { abortSignal: AbortSignal } {
  return { abortSignal: AbortSignal.timeout(OPERATION_TIMEOUT_MS) };
}

/**
 * DeleteObjects requires a checksum, and some stores accept only Content-MD5. The SDK sends CRC32 by default, and with
 * `ChecksumAlgorithm: "MD5"` it announces an `x-amz-checksum-*` header that it then omits.
 */
function replaceChecksumWithMd5({ middlewareStack }: DeleteObjectsCommand): void {
  middlewareStack.add(
    (next) => (parameters) => {
      const { headers, body } = parameters.request as { headers: Record<string, string>; body: string };
      for (const name of Object.keys(headers)) if (/^x-amz-(sdk-)?checksum-/.test(name)) delete headers[name];
      headers["content-md5"] = createHash("md5").update(body).digest("base64");
      return next(parameters);
    },
    // After the SDK has added its checksum, and before it signs the headers.
    { step: "build", priority: "low" },
  );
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
    description: `LOVESPRIG_S3_BUCKET (${bucket})`,

    async hasFile(name) {
      try {
        await client.send(new s3.HeadObjectCommand({ Bucket: bucket, Key: name }), createSendOptions());
        return true;
      } catch (error) {
        if (error instanceof s3.NotFound) return false;
        throw error;
      }
    },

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
      replaceChecksumWithMd5(command);
      const [failure] = (await client.send(command, createSendOptions())).Errors ?? [];
      if (failure) throw new Error(`DeleteObjects failed for ${failure.Key} with ${failure.Code}`);
    },
  };
}
