import { expect, it } from "vitest";
import * as z from "zod";

import { getRequiredVersion, introduceField } from "./field-versions";

const schema = z.object({
  strokes: z.array(z.object({ width: z.number(), opacity: introduceField(2, z.number().default(1)) })),
  layers: introduceField(3, z.array(z.object({ name: introduceField(4, z.string().optional()) })).default([])),
});

it.each([
  [{ strokes: [{ width: 1 }] }, 1],
  [{ strokes: [{ width: 1, opacity: 1 }], layers: [] }, 1],
  [{ strokes: [{ width: 1 }, { width: 1, opacity: 0.5 }] }, 2],
  [{ strokes: [], layers: [{}] }, 3],
  [{ strokes: [], layers: [{ name: "top" }] }, 4],
])("%j requires version %i, before and after parsing", (value, expectedVersion) => {
  expect(getRequiredVersion(schema, value)).toBe(expectedVersion);
  expect(getRequiredVersion(schema, schema.parse(value))).toBe(expectedVersion);
});
