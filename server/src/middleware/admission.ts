import { MAX_JSON_BODY_BYTES, MAX_MEDIA_BYTES, MAX_NOTE_BODY_BYTES } from "@lovesprig/core";
import { type NextFunction, type Request, type RequestHandler, type Response, Router } from "express";
import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";

import { getSession, readBearerToken } from "./authentication";
import { getBodyLength, readBody } from "./body-parsers";
import { getClientAddress } from "./client-address";
import { ApiError } from "../errors";
import { type AdmissionControl, type WorkloadName } from "../lib/admission/AdmissionControl";
import type { Allocation, MemoryBudget } from "../lib/admission/MemoryBudget";
import { Transfer } from "../lib/admission/Transfer";
import type { Context } from "../lib/context";
import { hashSecret } from "../lib/security/secrets";

const LARGE_NOTE_BYTES = 128 * 1024;
/** At this rate, parsing large notes leaves the event loop free most of the time. */
const LARGE_NOTE_BYTES_PER_MS = 8 * 1024;
/** Refusing a flood of large notes needs the event loop too. */
const OVERLOAD_COOLDOWN_FACTOR = 4;
/** The socket, parser and messages. Counting them also bounds the number of requests. */
const REQUEST_OVERHEAD_BYTES = 32 * 1024;
const CHUNK_OVERHEAD_BYTES = 256;

/** After its response, the request keeps its permit until `waitForCooldown` resolves. */
type Admission = { workload: WorkloadName; isContinuation: boolean; waitForCooldown?: () => Promise<void> };

type Policy = {
  /** Throws to refuse the request. It runs before authentication, so a refusal costs no query and reads no body. */
  admitRequest(control: AdmissionControl, request: Request, bodyLength: number): Admission;
  /** The body is received before the request takes a permit, so a slow sender holds none. */
  maxBodyBytes?: number;
};

type AdmittedRequest = Admission & Pick<Policy, "maxBodyBytes"> & { bodyLength: number };

function admitNewWork(control: AdmissionControl, workload: WorkloadName): Admission {
  control.assertCapacity(workload);
  return { workload, isContinuation: false };
}

async function throttleLargeNotes(control: AdmissionControl, bodyLength: number): Promise<void> {
  const cooldownMs = bodyLength / LARGE_NOTE_BYTES_PER_MS;
  await sleep(cooldownMs);
  if (control.isOverloaded("largeNotes")) await sleep(cooldownMs * (OVERLOAD_COOLDOWN_FACTOR - 1));
}

function hashToken(request: Request): string {
  return hashSecret(readBearerToken(request) ?? "");
}

const POLICIES = {
  upload: {
    admitRequest: (control, request) => ({
      workload: "notes",
      isContinuation: control.admitUpload(hashToken(request)),
    }),
    maxBodyBytes: MAX_MEDIA_BYTES,
  },
  note: {
    admitRequest(control, request, bodyLength) {
      control.endUploads(hashToken(request));
      if (bodyLength <= LARGE_NOTE_BYTES) return { workload: "notes", isContinuation: true };
      return { ...admitNewWork(control, "largeNotes"), waitForCooldown: () => throttleLargeNotes(control, bodyLength) };
    },
    maxBodyBytes: MAX_NOTE_BODY_BYTES,
  },
  /** A note is not delivered until its recipient has it. */
  download: { admitRequest: () => ({ workload: "notes", isContinuation: true }) },
  password: { admitRequest: (control) => admitNewWork(control, "passwords"), maxBodyBytes: MAX_JSON_BODY_BYTES },
  export: { admitRequest: (control) => admitNewWork(control, "exports") },
} satisfies Record<string, Policy>;

/** `path` is the pattern that the route has in its router. */
export type AdmissionRule = [method: "get" | "post" | "put", path: string, policyName: keyof typeof POLICIES];

async function receiveBody(
  request: Request,
  maxBytes: number,
  memory: MemoryBudget,
  allocation: Allocation,
): Promise<Buffer> {
  const transfer = (allocation.transfer = new Transfer(getBodyLength(request, maxBytes)));
  const bytes = await readBody(request, maxBytes, allocation.controller.signal, (chunkBytes, receivedBytes) => {
    transfer.recordProgress(receivedBytes);
    memory.addBytes(allocation, chunkBytes + CHUNK_OVERHEAD_BYTES);
  });
  allocation.transfer = null;
  return bytes;
}

/** Counts a response that its client has yet to read, and closes the connection on eviction. */
async function drainResponse(
  response: Response,
  bodyBytes: number,
  memory: MemoryBudget,
  allocation: Allocation,
): Promise<void> {
  // A body that is being compressed has not reached the response's buffer yet.
  const heldBytes = response.hasHeader("Content-Encoding") ? bodyBytes : response.writableLength;
  if (response.closed || heldBytes === 0) return;
  allocation.transfer = new Transfer(0);
  allocation.isEvictable = true;
  memory.addBytes(allocation, heldBytes);
  await once(response, "close", { signal: allocation.controller.signal }).catch(() => response.destroy());
}

/**
 * Calls `next`, and resolves to the size of the final chunk when the handlers have finished. A handler continues after
 * its client has disconnected, and then ends the response without any event. A streaming handler stops by itself.
 */
function runHandlers(response: Response, next: NextFunction): Promise<number> {
  return new Promise((resolve) => {
    const endResponse = response.end;
    response.end = (...parameters: unknown[]) => {
      const [chunk] = parameters;
      resolve(typeof chunk === "string" || Buffer.isBuffer(chunk) ? Buffer.byteLength(chunk) : 0);
      return Reflect.apply(endResponse, response, parameters);
    };
    response.once("close", () => response.headersSent && resolve(0));
    next();
  });
}

/** Runs before authentication, and refuses excess requests to the routes of `rules` with 503 and `Retry-After`. */
export function createAdmissionGuard({ admission }: Context, rules: AdmissionRule[]): RequestHandler {
  const router = Router();
  for (const [method, path, policyName] of rules) {
    const { admitRequest, maxBodyBytes }: Policy = POLICIES[policyName];
    router[method](path, (request, response, next) => {
      const bodyLength = maxBodyBytes ? getBodyLength(request, maxBodyBytes) : 0;
      response.locals.admission = { ...admitRequest(admission, request, bodyLength), bodyLength, maxBodyBytes };
      next("router");
    });
  }
  return router;
}

/** Runs after authentication. It reads an admitted request's body into `request.body`, and runs it with a permit. */
export function createPermitGuard({ admission }: Context): RequestHandler {
  return async (request, response, next) => {
    if (!response.locals.admission) return next();
    // A pipelined response emits no `close` until it has the socket, so it could keep its permit for ever.
    if (!response.socket) await once(response, "socket");
    const { workload, isContinuation, waitForCooldown, bodyLength, maxBodyBytes }: AdmittedRequest =
      response.locals.admission;
    const { queue, memory } = admission.workloads[workload];
    const subject = response.locals.session ? getSession(response).user.id : getClientAddress(request);
    const allocation = memory.createAllocation(subject, bodyLength);
    const { controller } = allocation;
    const cancelRequest = (): void =>
      controller.abort(new ApiError("VALIDATION_FAILED", "The connection closed before the request was processed"));
    if (response.closed) cancelRequest();
    response.once("close", cancelRequest);
    try {
      memory.addBytes(allocation, REQUEST_OVERHEAD_BYTES);
      if (maxBodyBytes) request.body = await receiveBody(request, maxBodyBytes, memory, allocation);
      const { byteCount } = allocation;
      let responseBytes = 0;
      await queue.runTask({ subject, isContinuation, byteCount, signal: controller.signal }, async () => {
        response.off("close", cancelRequest);
        allocation.isEvictable = false;
        responseBytes = await runHandlers(response, next);
        request.body = undefined;
        await waitForCooldown?.();
      });
      await drainResponse(response, responseBytes, memory, allocation);
    } finally {
      request.body = undefined;
      memory.releaseAllocation(allocation);
    }
  };
}

/** Refuses a request before it adds to the backlog of database queries. */
export function createDatabaseGuard({ admission }: Context): RequestHandler {
  return (_request, _response, next) => {
    admission.assertDatabaseCapacity();
    next();
  };
}
