import { expect, it, onTestFinished, vi } from "vitest";

import { createScratchDatabase } from "@/test/support/scratch-database";

import { queryBatchedRow } from "./batches";
import { createPool } from "./index";

it("gives each concurrent lookup its own row from one query, and caches nothing", async () => {
  const database = await createScratchDatabase();
  const pool = createPool(database.url);
  onTestFinished(() => pool.end().then(database.drop));
  await pool.query("CREATE TABLE items (name, size) AS VALUES ('a', 1), ('b', 2)");
  const query = vi.spyOn(pool, "query");
  const findSize = async (name) =>
    (await queryBatchedRow(pool, "SELECT size FROM items WHERE name = batch.key", name))?.size;

  expect(await Promise.all(["b", "unknown", "a", "b"].map(findSize))).toEqual([2, undefined, 1, 2]);
  expect(query).toHaveBeenCalledOnce();

  await pool.query("DELETE FROM items");
  expect(await findSize("a")).toBeUndefined();
});
