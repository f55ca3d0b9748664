import * as z from "zod";

const fieldRegistry = z.registry<{ version: number; defaultJson: string | undefined }>();

/**
 * Marks a field that API level `version` added. `schema` must accept undefined, and must not be wrapped again.
 * `defaultValue` is the value that means the same as an absent field.
 */
export function introduceField<Schema extends z.ZodType>(
  version: number,
  schema: Schema,
  defaultValue: z.output<Schema> = schema.parse(undefined),
): Schema {
  fieldRegistry.add(schema as z.ZodType, { version, defaultJson: JSON.stringify(defaultValue) });
  return schema;
}

/** Returns the highest version among the fields of `value`, at any depth, that differ from their defaults. */
export function getRequiredVersion(schema: z.core.$ZodType, value: unknown): number {
  const field = fieldRegistry.get(schema);
  if (value === undefined || (field && JSON.stringify(value) === field.defaultJson)) return 1;

  let version = field?.version ?? 1;
  if (schema instanceof z.ZodDefault || schema instanceof z.ZodOptional) {
    version = Math.max(version, getRequiredVersion(schema.unwrap(), value));
  } else if (schema instanceof z.ZodArray && schema.element instanceof z.ZodObject) {
    for (const item of value as unknown[]) version = Math.max(version, getRequiredVersion(schema.element, item));
  } else if (schema instanceof z.ZodObject) {
    for (const key in schema.shape)
      version = Math.max(version, getRequiredVersion(schema.shape[key], (value as Record<string, unknown>)[key]));
  }
  return version;
}
