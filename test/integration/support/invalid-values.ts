import fc from "fast-check";

type Path = string[];

/** Values that JSON, zod, Intl or PostgreSQL treat specially. Undefined omits a field. */
export const BOUNDARY_VALUES = [
  ...[undefined, null, true, 0, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, [], [[]], [null], {}, { toString: 1, length: 1e9 }],
  ...["", " ", "\0", "valid text\0", "valid text\ud800", "__proto__", "'\"\\%$1", "a".repeat(5000), "👩‍❤️‍👨".repeat(30)],
  ...["0000-01-01", "2027-02-30", "0000-01-01T00:00:00+23:59", "9999-12-31T23:59:59.999999-23:59", "+23:59"],
  ...["99999999999999", "1.", "00000000-0000-0000-0000-000000000000"],
];

export const textArbitrary = fc.oneof(fc.string({ unit: "binary" }), fc.string(), fc.bigInt().map(String), fc.uuid());

export const bytesArbitrary = fc.uint8Array({ maxLength: 200 }).map((bytes) => Buffer.from(bytes));

/** Returns the path of every value in `value`, starting with the empty path of `value` itself. */
export function listPaths(value: unknown): Path[] {
  const entries = typeof value === "object" && value !== null ? Object.entries(value) : [];
  return [[], ...entries.flatMap(([key, child]) => listPaths(child).map((path) => [key, ...path]))];
}

export function replaceValue(value: any, [key, ...remainingPath]: Path, replacement: unknown): unknown {
  if (key === undefined) return replacement;
  return Object.assign(structuredClone(value), { [key]: replaceValue(value[key], remainingPath, replacement) });
}

/** Generates `bytes` with some of them overwritten, or with the end removed. */
export function createCorruptionArbitrary(bytes: Buffer): fc.Arbitrary<Buffer> {
  const offsetArbitrary = fc.noBias(fc.nat(bytes.length - 1));
  return fc.oneof(
    { weight: 1, arbitrary: offsetArbitrary.map((offset) => bytes.subarray(0, offset)) },
    {
      weight: 4,
      arbitrary: fc
        .array(fc.tuple(offsetArbitrary, fc.nat(255)), { minLength: 1, maxLength: 3 })
        .map((changes) => Object.assign(Buffer.from(bytes), Object.fromEntries(changes))),
    },
  );
}

/** Generates one or two of the headers `names`, with values that are valid for another header or for none. */
export function createHeadersArbitrary(names: string[]): fc.Arbitrary<Record<string, string>> {
  const valueArbitrary = fc.oneof(
    fc.string(),
    fc.constantFrom("*", "gzip", "image/gif", "text/plain", "application/json; charset=utf-16", "application/json;;="),
    fc.constantFrom("Bearer", "Bearer ÿ", "bytes=9-1", "a, a", "8", "permessage-deflate; x", "::ffff:1.2.3"),
  );
  return fc.dictionary(fc.constantFrom(...names), valueArbitrary, { minKeys: 1, maxKeys: 2 });
}
