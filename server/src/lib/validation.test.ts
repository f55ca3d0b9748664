import { expect, it } from "vitest";
import * as z from "zod";

import { parseInput } from "./validation";

it.each([
  ["a required", (schema) => schema],
  ["an optional", (schema) => schema.optional()],
  ["a defaulted", (schema) => schema.default([])],
])("reports the first invalid item of %s array without examining the rest", (_description, wrapSchema) => {
  const examinedValues = new Set();
  const valueSchema = z.number().refine((value) => examinedValues.add(value) && value < 3, "Too large");
  const schema = z.object({ rows: wrapSchema(z.array(z.object({ values: wrapSchema(z.array(valueSchema)) }))) });
  const values = Array.from({ length: 1000 }, (_, index) => index);

  expect(() => parseInput(schema, { rows: [{ values: [0] }, { values }, { values: [5000] }] })).toThrow(
    "rows.1.values.3: Too large",
  );
  expect(Math.max(...examinedValues)).toBe(3);
});
