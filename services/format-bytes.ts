/** Uses decimal units, as iOS and Android do. */
export function formatByteCount(byteCount: number): string {
  if (byteCount < 999_500) return `${Math.round(byteCount / 1e3)} KB`;
  if (byteCount < 999_950_000) return `${(byteCount / 1e6).toFixed(1)} MB`;
  return `${(byteCount / 1e9).toFixed(2)} GB`;
}
