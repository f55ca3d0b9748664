import { type ErrorCode, HOUR_MS, MINUTE_MS, SECOND_MS } from "@lovesprig/core";
import type { Pool } from "pg";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";

import { hashSecret } from "./secrets";
import { queryRows, rethrowDatabaseError } from "../../db";
import { ApiError, hasErrorCode } from "../../errors";

const FAILURE_WINDOW_MS = 15 * MINUTE_MS;

const RATE_LIMITS = {
  pairingFailuresByUser: { maxCount: 10, windowMs: FAILURE_WINDOW_MS },
  pairingFailuresByAddress: { maxCount: 30, windowMs: FAILURE_WINDOW_MS },
  credentialFailuresByUsernameAndAddress: { maxCount: 10, windowMs: FAILURE_WINDOW_MS },
  credentialFailuresByAddress: { maxCount: 100, windowMs: FAILURE_WINDOW_MS },
  accountsByAddress: { maxCount: 20, windowMs: HOUR_MS },
  uploadsByUser: { maxCount: 600, windowMs: HOUR_MS },
  canvasWritesByUser: { maxCount: 600, windowMs: MINUTE_MS },
  exportsByUser: { maxCount: 5, windowMs: HOUR_MS },
};

export type RateLimitName = keyof typeof RATE_LIMITS;
export type RateLimiters = Record<RateLimitName, RateLimiterPostgres>;

type ReleaseAttempt = () => Promise<void>;

export function createRateLimiters(pool: Pool, multiplier: number): RateLimiters {
  const entries = Object.entries(RATE_LIMITS).map(([name, { maxCount, windowMs }]) => [
    name,
    new RateLimiterPostgres({
      storeClient: pool,
      storeType: "pool",
      tableName: "rate_limits",
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: Math.max(1, Math.round(maxCount * multiplier)),
      duration: windowMs / SECOND_MS,
    }),
  ]);
  return Object.fromEntries(entries);
}

/** Counts one attempt by `subject`, or throws `RATE_LIMITED`. The returned function takes the attempt off the count. */
export async function reserveAttempt(limiter: RateLimiterPostgres, subject: string): Promise<ReleaseAttempt> {
  const key = hashSecret(subject);
  // `consume` rejects with its result when the limit is exceeded.
  const { consumedPoints, msBeforeNext } = await limiter
    .consume(key)
    .catch((rejection: unknown) => (rejection instanceof RateLimiterRes ? rejection : rethrowDatabaseError(rejection)));
  const windowEndMs = Date.now() + msBeforeNext;
  const releaseAttempt: ReleaseAttempt = async () => {
    // A late release would credit the next window. A failed one only leaves the attempt counted.
    if (Date.now() < windowEndMs) await limiter.reward(key).catch(() => {});
  };
  if (consumedPoints <= limiter.points) return releaseAttempt;
  await releaseAttempt();
  const retryAfterSeconds = Math.max(1, Math.ceil(msBeforeNext / SECOND_MS));
  const message = `The rate limit ${limiter.keyPrefix} allows ${limiter.points} attempts; retry in ${retryAfterSeconds} s`;
  throw new ApiError("RATE_LIMITED", message, { retryAfterSeconds });
}

/** Runs `attempt`, and counts it unless an outage fails it, so that retries during one do not use up the limit. */
export async function limitAttempts<Result>(
  limiter: RateLimiterPostgres,
  subject: string,
  attempt: () => Promise<Result>,
): Promise<Result> {
  const releaseAttempt = await reserveAttempt(limiter, subject);
  try {
    return await attempt();
  } catch (error) {
    if (hasErrorCode(error, "UNAVAILABLE")) await releaseAttempt();
    throw error;
  }
}

/**
 * Runs `attempt`, and counts it against every limit only if it throws one of `failureCodes`.
 * The attempt is reserved first and released afterwards, so parallel requests cannot exceed a limit.
 */
export async function limitFailures<Result>(
  limits: [limiter: RateLimiterPostgres, subject: string][],
  failureCodes: ErrorCode[],
  attempt: () => Promise<Result>,
): Promise<Result> {
  let releaseCallbacks: ReleaseAttempt[] = [];
  try {
    for (const [limiter, subject] of limits) releaseCallbacks.push(await reserveAttempt(limiter, subject));
    return await attempt();
  } catch (error) {
    if (hasErrorCode(error, ...failureCodes)) releaseCallbacks = [];
    throw error;
  } finally {
    await Promise.all(releaseCallbacks.map((releaseAttempt) => releaseAttempt()));
  }
}

export async function deleteExpiredRateLimits({ pool }: { pool: Pool }): Promise<void> {
  await queryRows(pool, "DELETE FROM rate_limits WHERE expire < $1", [Date.now()]);
}
