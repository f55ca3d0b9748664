import { isStickerId } from "@/constants/stickers";
import { t } from "@lovesprig/locales";

export function getStickerName(stickerId: string): string {
  return isStickerId(stickerId) ? t(`stickers.name.${stickerId}`) : t("stickers.unknownName");
}
