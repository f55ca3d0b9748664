import { t } from "@lovesprig/locales";

import { isStickerId } from "@/constants/stickers";

export function getStickerName(stickerId: string): string {
  return isStickerId(stickerId) ? t(`stickers.name.${stickerId}`) : t("stickers.unknownName");
}
