import { zodResolver } from "@hookform/resolvers/zod";
import { getRuleViolation } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import type { FieldValues, Resolver } from "react-hook-form";
import type * as z from "zod";

function describeIssue(issue: z.core.$ZodRawIssue): string {
  const { rule = "invalid", minimum, maximum } = getRuleViolation(issue) ?? {};
  return t(`validation.${rule}`, { minimum, maximum });
}

/** Validates a form with `schema`, and takes the messages from the catalogue. */
export function createFormResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return zodResolver(schema, { error: describeIssue });
}

/** Returns the message for the first rule of `schema` that `value` violates. */
export function getValidationMessage(schema: z.ZodType, value: unknown): string | undefined {
  return schema.safeParse(value, { error: describeIssue }).error?.issues[0]?.message;
}
