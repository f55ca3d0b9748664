import express from "express";
import { once } from "node:events";
import http from "node:http";
import { collectDefaultMetrics, Gauge } from "prom-client";

import { ConfigError, type ListenAddress } from "./config";
import type { Workload } from "./lib/admission/AdmissionControl";
import type { Context } from "./lib/context";
import { countPendingRemovals } from "./lib/media/removals";

/** Registers the metrics that are read at each scrape. */
function registerCollectors({ metrics: { registry }, admission, pool }: Context): void {
  function registerWorkloadGauge(name: string, help: string, getValue: (workload: Workload) => number): void {
    new Gauge({
      name,
      help,
      labelNames: ["workload"],
      registers: [registry],
      collect() {
        for (const [workload, state] of Object.entries(admission.workloads)) this.set({ workload }, getValue(state));
      },
    });
  }

  function registerGauge(name: string, help: string, getValue: () => number | Promise<number>): void {
    new Gauge({
      name,
      help,
      registers: [registry],
      async collect() {
        this.set(await getValue());
      },
    });
  }

  collectDefaultMetrics({ register: registry });
  registerWorkloadGauge("lovesprig_queue_depth", "Tasks that wait for a permit", ({ queue }) => queue.waitingCount);
  registerWorkloadGauge("lovesprig_running_tasks", "Tasks that hold a permit", ({ queue }) => queue.runningCount);
  registerWorkloadGauge("lovesprig_held_bytes", "Memory that requests hold", ({ memory }) => memory.usedBytes);
  registerGauge("lovesprig_database_queue_depth", "Queries that wait for a connection", () => pool.waitingCount);
  // The other metrics matter most during a database outage, so one does not fail the scrape.
  registerGauge("lovesprig_pending_file_removals", "Deleted images whose removal is not yet confirmed", () =>
    countPendingRemovals(pool).catch(() => NaN),
  );
}

/** Serves `GET /metrics` on a listener of its own, which the public proxy never reaches. */
export async function startMetricsServer(context: Context, { host, port }: ListenAddress): Promise<http.Server> {
  const { registry } = context.metrics;
  registerCollectors(context);
  const app = express().get("/metrics", async (_request, response) => {
    response.setHeader("Content-Type", registry.contentType).end(await registry.metrics());
  });
  const server = http.createServer(app);
  await once(server.listen(port, host), "listening").catch((error: Error) => {
    throw new ConfigError(`LOVESPRIG_METRICS_HOST or LOVESPRIG_METRICS_PORT: ${error.message}`);
  });
  return server;
}
