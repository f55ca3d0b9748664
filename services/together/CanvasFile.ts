import { canvasElementSchema, canvasOperationSchema } from "@lovesprig/core";
import * as z from "zod";

import { SerialQueue } from "@/services/async/SerialQueue";
import { reportUnexpectedError } from "@/services/errors/errors";
import type { FileStorage } from "@/services/platform";
import { parseRecord } from "@/services/storage/json-storage";

const RECORD_PATH = "canvas/canvas.json";
const UNREADABLE_RECORD_PATH = "canvas/unreadable.json";

const canvasRecordSchema = z.object({
  /** The server's `elements` as of this revision. */
  revision: z.int(),
  elements: z.array(canvasElementSchema),
  /** The highest version that this device has given an operation. */
  lastVersion: z.int(),
  /** Not acknowledged yet, like `clearedIds`. */
  operations: z.array(canvasOperationSchema),
  clearedIds: z.array(z.string()),
});

export type CanvasRecord = z.infer<typeof canvasRecordSchema>;

const EMPTY_RECORD: CanvasRecord = { revision: 0, elements: [], lastVersion: 0, operations: [], clearedIds: [] };

const jsonByItem = new WeakMap<object, string>();

/** Runs after every gesture, so it reuses the JSON of the unchanged items. */
function stringifyItems(items: readonly object[]): string {
  for (const item of items) if (!jsonByItem.has(item)) jsonByItem.set(item, JSON.stringify(item));
  return `[${items.map((item) => jsonByItem.get(item)).join()}]`;
}

/** Stores this device's copy of the shared canvas. */
export class CanvasFile {
  private readonly queue = new SerialQueue();
  private latestRecord: CanvasRecord | null = null;

  constructor(private readonly files: FileStorage) {}

  /** An unreadable record is moved aside, because the server has everything except its operations. */
  async loadRecord(): Promise<{ record: CanvasRecord; wasUnreadable: boolean }> {
    const json = await this.files.readText(RECORD_PATH);
    if (json === null) return { record: EMPTY_RECORD, wasUnreadable: false };
    try {
      return { record: parseRecord(canvasRecordSchema, json, RECORD_PATH), wasUnreadable: false };
    } catch (error) {
      reportUnexpectedError(error);
      await this.files.writeFile(UNREADABLE_RECORD_PATH, json);
      await this.files.deletePath(RECORD_PATH);
      return { record: EMPTY_RECORD, wasUnreadable: true };
    }
  }

  /** Of the records passed during a write, only the last is written. */
  saveRecord(record: CanvasRecord): Promise<void> {
    this.latestRecord = record;
    return this.queue.runTask(async () => {
      if (this.latestRecord !== record) return;
      const { elements, operations, ...fields } = record;
      const lists = `"elements":${stringifyItems(elements)},"operations":${stringifyItems(operations)}`;
      await this.files.writeFile(RECORD_PATH, `{${lists},${JSON.stringify(fields).slice(1)}`);
    });
  }
}
