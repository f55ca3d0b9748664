import { SECOND_MS } from "@lovesprig/core";
import pg from "pg";
import type { Logger } from "pino";

import { configureSession, getConnectionConfig } from "../../db";
import { describeError } from "../../errors";
import { type Notification, NOTIFICATION_CHANNEL } from "../events/notifications";

/** A half-open connection emits no event, so it is detected by the timeout of a periodic query. */
const PROBE_INTERVAL_MS = 5 * SECOND_MS;
const RECONNECT_DELAY_MS = 500;

type Handlers = { onNotification(notification: Notification): void; onDisconnect(): void };

/** Holds the instance's LISTEN connection, and replaces it when it fails. */
export class NotificationListener {
  /** Non-null exactly while the subscription is active. */
  private client: pg.Client | null = null;
  /** The next probe while connected, and the next reconnection otherwise. */
  private timer: NodeJS.Timeout | undefined;
  private reconnection: Promise<void> | undefined;
  private isStopped = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: Logger,
    private readonly handlers: Handlers,
  ) {}

  get isListening(): boolean {
    return this.client !== null;
  }

  async connect(): Promise<void> {
    const client = new pg.Client({ ...getConnectionConfig(this.databaseUrl), application_name: "lovesprig-listener" });
    const handleFailure = (error: unknown): void => this.handleFailure(client, error);
    client.on("error", handleFailure);
    client.on("notification", ({ payload = "" }) => {
      try {
        this.handlers.onNotification(JSON.parse(payload));
      } catch {
        // A JSON.parse error would quote the payload, which can hold note text.
        handleFailure(new Error(`Cannot process a payload on ${NOTIFICATION_CHANNEL}`));
      }
    });
    // LISTEN is idempotent, so it also serves as the probe.
    const subscribe = (): Promise<unknown> => client.query(`LISTEN ${NOTIFICATION_CHANNEL}`);
    try {
      await client.connect();
      await configureSession(client);
      await subscribe();
    } catch (error) {
      void client.end();
      throw error;
    }
    this.client = client;
    this.scheduleProbe(client, subscribe);
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.timer);
    await this.reconnection;
    this.disconnect();
  }

  private scheduleProbe(client: pg.Client, probe: () => Promise<unknown>): void {
    if (client !== this.client) return;
    this.timer = setTimeout(() => {
      probe().then(
        () => this.scheduleProbe(client, probe),
        (error: unknown) => this.handleFailure(client, error),
      );
    }, PROBE_INTERVAL_MS);
  }

  private scheduleReconnection(): void {
    if (this.isStopped) return;
    this.timer = setTimeout(() => {
      this.reconnection = this.connect().then(
        () => this.logger.info("LISTEN connection restored"),
        () => this.scheduleReconnection(),
      );
    }, RECONNECT_DELAY_MS);
  }

  private handleFailure(client: pg.Client, error: unknown): void {
    if (client !== this.client) return;
    this.logger.warn({ error: describeError(error) }, "LISTEN connection lost");
    this.disconnect();
    this.handlers.onDisconnect();
    this.scheduleReconnection();
  }

  private disconnect(): void {
    clearTimeout(this.timer);
    // Not awaited: an unresponsive server never acknowledges the close.
    void this.client?.end();
    this.client = null;
  }
}
