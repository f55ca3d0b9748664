import { setTimeout as sleep } from "node:timers/promises";
import { expect } from "vitest";

import type { Truncation } from "@/test/support/tcp-proxy";

import type { Cluster, ServerInstance } from "./cluster";
import type { ConnectedDevice } from "./ConnectedDevice";

/** About the duration of `POST /notes`, so that a signal arrives at varying steps of it. */
const MAX_SIGNAL_DELAY_MS = 8;

export type FaultContext = {
  cluster: Cluster;
  /** The device whose `POST /notes` has just started, and the instance that serves it. */
  device: ConnectedDevice;
  instance: ServerInstance;
  /** A seeded value between 0 and 1. */
  fraction: number;
  /** Queues further notes, so that some meet a lasting fault however quickly the earlier ones left. Idempotent. */
  sendRemainingNotes(): Promise<void>;
};

/** Starts the fault, asserts that it took effect, and ends it. */
type Fault = (context: FaultContext) => Promise<void>;

function createSignalFault(signal: NodeJS.Signals, expectedExitCode: number | null): Fault {
  return async ({ device, instance, fraction, sendRemainingNotes }) => {
    await sleep(fraction * MAX_SIGNAL_DELAY_MS);
    expect(await instance.stopProcess(signal)).toBe(expectedExitCode);
    await sendRemainingNotes();
    await device.waitForOutcome(/POST .* failed/);
    await instance.startProcess();
  };
}

function createDatabaseFault(mode: "refuse" | "stall"): Fault {
  return async ({ cluster, device, sendRemainingNotes }) => {
    cluster.databaseProxy.setMode(mode);
    await sendRemainingNotes();
    // During a stall, a request can reach the app's timeout before the server's.
    await device.waitForOutcome(/POST .* (503|failed)/);
    await device.waitForOutcome(/ 503/);
    cluster.databaseProxy.setMode("forward");
  };
}

function createHttpFault(route: string, direction: Truncation["direction"]): Fault {
  return async ({ instance, fraction }) => {
    const text = await instance.proxy.truncateOnce({ requestPattern: new RegExp(`^${route} `), direction, fraction });
    expect(text).toContain(direction === "request" ? route : "HTTP/1.1 201");
  };
}

export const FAULTS: Record<string, Fault> = {
  SIGKILL: createSignalFault("SIGKILL", null),
  SIGTERM: createSignalFault("SIGTERM", 0),
  "refused database connections": createDatabaseFault("refuse"),
  "stalled database connections": createDatabaseFault("stall"),
  "truncated upload request": createHttpFault("POST /media", "request"),
  "truncated upload response": createHttpFault("POST /media", "response"),
  "truncated note request": createHttpFault("POST /notes", "request"),
  "truncated note response": createHttpFault("POST /notes", "response"),

  async "lost COMMIT acknowledgement"({ cluster }) {
    const truncation = { requestPattern: /COMMIT/, direction: "response", fraction: 0 } as const;
    expect(await cluster.databaseProxy.truncateOnce(truncation)).toContain("COMMIT");
  },

  async "dropped LISTEN connections"({ cluster, device, sendRemainingNotes }) {
    const { rowCount } = await cluster.pool.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND application_name = 'lovesprig-listener'`,
    );
    expect(rowCount).toBeGreaterThanOrEqual(cluster.instances.length);
    await sendRemainingNotes();
    await device.waitForOutcome(/socket closed/);
  },

  async "app restart"({ device, fraction }) {
    await sleep(fraction * MAX_SIGNAL_DELAY_MS);
    await device.restartApp();
    expect(device.listDeliveryStates()).toContain("queued");
  },
};
