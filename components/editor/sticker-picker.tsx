import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { StickerArtwork } from "@/components/stickers/sticker-artwork";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { STICKER_PACKS } from "@/constants/stickers";
import { MAX_FONT_SCALE, SPACING } from "@/constants/theme";
import { useCouple } from "@/hooks/couple/use-couple";
import { useContentWidth } from "@/hooks/ui/use-content-width";
import { getStickerName } from "@/services/cards/sticker-names";

const COLUMN_COUNT = 5;

type StickerPickerProps = { onSelect: (stickerId: string) => void; onPremiumRequired: () => void };

export function StickerPicker({ onSelect, onPremiumRequired }: StickerPickerProps): ReactNode {
  const { hasPremium } = useCouple();
  const size = Math.floor(useContentWidth() / COLUMN_COUNT) - SPACING.xs;
  return STICKER_PACKS.map(({ id, isPremium, stickerIds }) => {
    const isLocked = isPremium && !hasPremium;
    return (
      <View key={id} style={styles.pack}>
        <View style={styles.titleRow}>
          <Text variant="label" color="textMuted" role="heading" style={styles.title}>
            {t(`stickers.pack.${id}`)}
          </Text>
          {isLocked && (
            <>
              <Icon name="lock-closed" size={13} />
              <Text variant="label" color="primary" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
                {t("editor.premium")}
              </Text>
            </>
          )}
        </View>
        <View style={styles.grid}>
          {stickerIds.map((stickerId) => {
            const name = getStickerName(stickerId);
            return (
              <Touchable
                key={stickerId}
                aria-label={isLocked ? t("editor.lockedOption", { name }) : name}
                onPress={isLocked ? onPremiumRequired : () => onSelect(stickerId)}
              >
                <StickerArtwork stickerId={stickerId} size={size} />
              </Touchable>
            );
          })}
        </View>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  pack: { gap: SPACING.xs },
  titleRow: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  title: { flex: 1 },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs },
});
