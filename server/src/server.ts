import { MINUTE_MS, SECOND_MS } from "@lovesprig/core";
import type { RequestHandler } from "express";
import { once } from "node:events";
import http from "node:http";
import { type AddressInfo, isIPv6 } from "node:net";
import { type Logger, pino } from "pino";

import { createApp, createMessageClasses } from "./app";
import type { Config } from "./config";
import { createPool } from "./db";
import { applyMigrations } from "./db/migrate";
import { AdmissionControl } from "./lib/admission/AdmissionControl";
import { type Clock, type Context, systemClock } from "./lib/context";
import { startMaintenanceLoop } from "./lib/maintenance/maintenance";
import { verifyMediaStore } from "./lib/media/store-verification";
import { createDirectoryStore } from "./lib/media-store/directory-store";
import { createS3Store } from "./lib/media-store/s3-store";
import type { MediaStore } from "./lib/media-store/store";
import { createMetrics } from "./lib/metrics";
import { startDeliveryLoop } from "./lib/notes/scheduled-delivery";
import { RealtimeHub } from "./lib/realtime/RealtimeHub";
import { createRateLimiters } from "./lib/security/rate-limits";
import { startMetricsServer } from "./metrics-server";
import { readBearerToken } from "./middleware/authentication";
import { RequestTracker } from "./RequestTracker";
import { createUpgradeHandler, type SocketTokenReader } from "./ws";

/** Longer than the 60 s default of common reverse proxies, so that the proxy closes an idle connection first. */
const KEEP_ALIVE_TIMEOUT_MS = 65 * SECOND_MS;
/** Admits a 3 MiB upload at 42 kbit/s. */
const REQUEST_TIMEOUT_MS = 10 * MINUTE_MS;
/** Every phone connects again after a restart. Attempts beyond the backlog, by default 511, are dropped. */
const CONNECTION_BACKLOG = 8192;

export type ServerOptions = {
  config: Config;
  clock?: Clock;
  logger?: Logger;
  mediaStore?: MediaStore;
  /** Mounted before everything else. */
  middleware?: RequestHandler[];
  /** Replaces the `Authorization` header reader for WebSocket handshakes. */
  readSocketToken?: SocketTokenReader;
};

export type RunningServer = {
  port: number;
  url: string;
  metricsUrl: string | null;
  context: Context;
  /** Waits for requests and background loops, then releases every resource. Idempotent. */
  stop(): Promise<void>;
};

async function createContext({ config, clock, logger, mediaStore }: ServerOptions): Promise<Context> {
  const pool = createPool(config.databaseUrl);
  const metrics = createMetrics();
  return {
    config,
    pool,
    clock: clock ?? systemClock,
    logger: logger ?? pino({ level: config.logLevel }),
    mediaStore:
      mediaStore ?? (config.s3 ? await createS3Store(config.s3) : createDirectoryStore(config.mediaDirectory)),
    rateLimiters: createRateLimiters(pool, config.rateLimitMultiplier),
    admission: new AdmissionControl(pool, (refusal) => metrics.refusals.inc(refusal)),
    metrics,
    pendingVariants: new Map(),
  };
}

function getServerUrl(server: http.Server, host: string): string {
  return `http://${isIPv6(host) ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`;
}

/** Applies pending migrations and verifies the media store, then listens. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { config, middleware = [], readSocketToken = readBearerToken } = options;
  const context = await createContext(options);
  const hub = new RealtimeHub(context);
  const app = createApp(context, hub, middleware);
  const httpServer = http
    .createServer({
      ...createMessageClasses(app),
      keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
      requestTimeout: REQUEST_TIMEOUT_MS,
    })
    .on("request", app)
    .on("upgrade", createUpgradeHandler(context, hub, readSocketToken));
  const requestTracker = new RequestTracker(httpServer);
  let metricsServer: http.Server | undefined;
  let metricsUrl: string | null = null;

  try {
    await applyMigrations(config.databaseUrl, context.logger);
    await verifyMediaStore(context);
    await context.mediaStore.initialize?.();
    await hub.start();
    if (config.metrics) {
      metricsServer = await startMetricsServer(context, config.metrics);
      metricsUrl = `${getServerUrl(metricsServer, config.metrics.host)}/metrics`;
    }
    await once(httpServer.listen(config.port, config.host, CONNECTION_BACKLOG), "listening");
  } catch (error) {
    metricsServer?.close();
    await Promise.all([hub.stop(), context.pool.end()]);
    throw error;
  }

  const stopMaintenanceLoop = startMaintenanceLoop(context);
  const stopDeliveryLoop = startDeliveryLoop(context);
  const { port } = httpServer.address() as AddressInfo;
  const url = getServerUrl(httpServer, config.host);
  context.logger.info({ url, metricsUrl }, "Listening");

  async function stopServer(): Promise<void> {
    await Promise.all([requestTracker.drainRequests(), hub.stop(), stopMaintenanceLoop(), stopDeliveryLoop()]);
    metricsServer?.close().closeAllConnections();
    await context.pool.end();
    context.logger.info("Stopped");
  }

  let shutdown: Promise<void> | undefined;
  return { port, url, metricsUrl, context, stop: () => (shutdown ??= stopServer()) };
}
