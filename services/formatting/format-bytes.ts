import { t } from "@lovesprig/locales";

/** Uses decimal units, as iOS and Android do. */
export function formatByteCount(byteCount: number): string {
  if (byteCount < 999_500) return t("formatting.kilobytes", { size: Math.round(byteCount / 1e3) });
  if (byteCount < 999_950_000) return t("formatting.megabytes", { size: (byteCount / 1e6).toFixed(1) });
  return t("formatting.gigabytes", { size: (byteCount / 1e9).toFixed(2) });
}
