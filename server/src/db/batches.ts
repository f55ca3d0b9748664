import DataLoader from "dataloader";
import type { Pool } from "pg";

import { queryRows } from "./index";

const BUSY_CONNECTION_COUNT = 2;
const BATCH_WINDOW_MS = 5;

type RowLoader = DataLoader<string, object | null>;

const loadersByPool = new WeakMap<Pool, Map<string, RowLoader>>();

function createRowLoader(pool: Pool, text: string): RowLoader {
  // An array parameter would make PostgreSQL plan each batch for its size. LIMIT keeps the plan of a single lookup.
  const batchText = `
    SELECT batch.key AS "batchKey", result.*
    FROM json_array_elements_text($1) batch (key), LATERAL (${text} LIMIT 1) result`;

  async function loadRows(keys: readonly string[]): Promise<(object | null)[]> {
    const rows = await queryRows<{ batchKey: string }>(pool, batchText, [JSON.stringify(keys)]);
    const rowByKey = new Map(rows.map((row) => [row.batchKey, row]));
    return keys.map((key) => rowByKey.get(key) ?? null);
  }

  function scheduleBatch(dispatchBatch: () => void): void {
    if (pool.totalCount - pool.idleCount >= BUSY_CONNECTION_COUNT) setTimeout(dispatchBatch, BATCH_WINDOW_MS);
    else process.nextTick(dispatchBatch);
  }

  return new DataLoader(loadRows, { cache: false, batchScheduleFn: scheduleBatch });
}

/**
 * For a lookup that almost every request makes. `text` refers to `key` as `batch.key`. While the pool is busy, the
 * lookups of `BATCH_WINDOW_MS` share one query. That query starts after the call, so the row is never stale.
 */
export function queryBatchedRow<Row extends object>(pool: Pool, text: string, key: string): Promise<Row | null> {
  const loaderByText = loadersByPool.get(pool) ?? new Map<string, RowLoader>();
  const loader = loaderByText.get(text) ?? createRowLoader(pool, text);
  loadersByPool.set(pool, loaderByText.set(text, loader));
  return loader.load(key) as Promise<Row | null>;
}
