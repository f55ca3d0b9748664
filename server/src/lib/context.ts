import type { Pool } from "pg";
import type { Logger } from "pino";

import type { Config } from "../config";
import type { AdmissionControl } from "./admission/AdmissionControl";
import type { MediaStore } from "./media-store/store";
import type { Metrics } from "./metrics";
import type { RateLimiters } from "./security/rate-limits";

/** The source of domain time. Rate limits, webhook timestamps and timers use real time. */
export type Clock = { getNow(): Date };

export const systemClock: Clock = { getNow: () => new Date() };

/** The dependencies and in-process state of one server instance. */
export type Context = {
  config: Config;
  pool: Pool;
  mediaStore: MediaStore;
  clock: Clock;
  logger: Logger;
  rateLimiters: RateLimiters;
  admission: AdmissionControl;
  metrics: Metrics;
  /** Variant loads in progress, by file name. */
  pendingVariants: Map<string, Promise<Buffer>>;
};
