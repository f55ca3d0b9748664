import { t } from "@lovesprig/locales";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { NoteSurface } from "@/components/drawing/note-surface";
import { IconCircle } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { MAX_FONT_SCALE, RADII, SPACING } from "@/constants/theme";
import { useCouple } from "@/hooks/couple/use-couple";
import { useContentWidth } from "@/hooks/ui/use-content-width";
import { createStylesHook } from "@/hooks/ui/use-theme";
import { CARD_TEMPLATES, type CardId, createCardContent } from "@/services/cards/card-templates";

const COLUMN_COUNT = 2;

type CardPickerProps = { onSelect: (cardId: CardId) => void; onPremiumRequired: () => void };

export function CardPicker({ onSelect, onPremiumRequired }: CardPickerProps): ReactNode {
  const styles = useStyles();
  const { hasPremium } = useCouple();
  const [cards] = useState(() => CARD_TEMPLATES.map((card) => ({ ...card, content: createCardContent(card.id) })));
  const width = Math.floor((useContentWidth() + SPACING.md) / COLUMN_COUNT) - SPACING.md;
  return (
    <View style={styles.grid}>
      {cards.map(({ id, isPremium, content }) => {
        const name = t(`cards.template.${id}.name`);
        const isLocked = isPremium && !hasPremium;
        return (
          <Touchable
            key={id}
            aria-label={isLocked ? t("editor.lockedOption", { name }) : name}
            onPress={isLocked ? onPremiumRequired : () => onSelect(id)}
            style={[styles.card, { width }]}
          >
            <View style={styles.preview}>
              <NoteSurface content={content} width={width} />
              <View style={styles.border}>{isLocked && <IconCircle name="lock-closed" size={28} />}</View>
            </View>
            <Text variant="label" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  card: { gap: SPACING.xs },
  preview: { borderRadius: RADII.control, overflow: "hidden" },
  border: {
    position: "absolute",
    inset: 0,
    alignItems: "flex-end",
    padding: SPACING.xs,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
