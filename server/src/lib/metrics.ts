import { Counter, Gauge, Histogram, Registry } from "prom-client";

const DURATION_BUCKETS_SECONDS = [0.01, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 5, 10];

/** The metrics that the server updates as it works. No label identifies a user, a note or an address. */
export type Metrics = {
  registry: Registry;
  requestDuration: Histogram<"method" | "route" | "status">;
  refusals: Counter<"workload" | "reason">;
  sockets: Gauge<"channel">;
};

export function createMetrics(): Metrics {
  const registry = new Registry();
  const registers = [registry];
  return {
    registry,
    requestDuration: new Histogram({
      name: "lovesprig_http_request_duration_seconds",
      help: "Duration of HTTP requests, including their wait for a permit",
      labelNames: ["method", "route", "status"],
      buckets: DURATION_BUCKETS_SECONDS,
      registers,
    }),
    refusals: new Counter({
      name: "lovesprig_refusals_total",
      help: "Requests and handshakes that admission control refused",
      labelNames: ["workload", "reason"],
      registers,
    }),
    sockets: new Gauge({ name: "lovesprig_sockets", help: "Open WebSockets", labelNames: ["channel"], registers }),
  };
}
