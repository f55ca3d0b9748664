import { getRuleViolation } from "@lovesprig/core";
import * as z from "zod";

import { ApiError } from "../errors";

const compiledSchemas = new WeakMap<z.core.$ZodType, z.core.$ZodType>();

/** A compiled schema checks the points of a drawing about ten times faster. */
function getCompiledSchema<Schema extends z.core.$ZodType>(schema: Schema): Schema {
  if (!compiledSchemas.has(schema)) compiledSchemas.set(schema, z.compile(schema));
  return compiledSchemas.get(schema) as Schema;
}

/**
 * Cuts each array of `input` in place after its first invalid item. zod reports every invalid item, which for the
 * million items of a 2 MiB body blocks the event loop for seconds.
 */
function truncateInvalidArrays(schema: unknown, input: unknown): void {
  if (schema instanceof z.ZodDefault || schema instanceof z.ZodOptional) truncateInvalidArrays(schema.unwrap(), input);
  else if (Array.isArray(input)) {
    if (!(schema instanceof z.ZodArray)) return;
    const itemSchema = getCompiledSchema(schema.element);
    const invalidIndex = input.findIndex((item) => {
      truncateInvalidArrays(schema.element, item);
      return !z.validate(itemSchema, item);
    });
    if (invalidIndex !== -1) input.length = invalidIndex + 1;
  } else if (schema instanceof z.ZodObject && typeof input === "object" && input !== null) {
    for (const [key, value] of Object.entries(input)) truncateInvalidArrays(schema.shape[key], value);
  }
}

function describeRuleViolation(issue: z.core.$ZodRawIssue): string | undefined {
  const violation = getRuleViolation(issue);
  if (!violation) return undefined;
  const { rule, ...limits } = violation;
  return [`Violates the constraint ${rule}`, ...Object.entries(limits).map((limit) => limit.join(" "))].join(", ");
}

/** Throws `VALIDATION_FAILED` with the path and message of the first issue. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  truncateInvalidArrays(schema, input);
  const result = getCompiledSchema(schema).safeParse(input, { error: describeRuleViolation });
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new ApiError("VALIDATION_FAILED", `${issue?.path.join(".") || "body"}: ${issue?.message}`);
}
