import { getActiveLocale, t } from "@lovesprig/locales";

function formatSize(size: number, digitCount: number): string {
  const options = { minimumFractionDigits: digitCount, maximumFractionDigits: digitCount };
  return size.toLocaleString(getActiveLocale().formatTag, options);
}

/** Uses decimal units, as iOS and Android do. */
export function formatByteCount(byteCount: number): string {
  if (byteCount < 999_500) return t("formatting.kilobytes", { size: formatSize(byteCount / 1e3, 0) });
  if (byteCount < 999_950_000) return t("formatting.megabytes", { size: formatSize(byteCount / 1e6, 1) });
  return t("formatting.gigabytes", { size: formatSize(byteCount / 1e9, 2) });
}
