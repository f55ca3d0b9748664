import { FREE_POT_DESIGN, POT_DESIGNS, type PotDesign } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { ErrorMessage } from "@/components/ui/error-message";
import { Icon } from "@/components/ui/icon";
import { Sheet } from "@/components/ui/sheet";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { MAX_FONT_SCALE, RADII, SPACING } from "@/constants/theme";
import { useCouple } from "@/hooks/couple/use-couple";
import { usePlantCommands } from "@/hooks/plant/use-plant";
import { useTileWidth } from "@/hooks/plant/use-tile-width";
import { createStylesHook } from "@/hooks/ui/use-theme";
import { getErrorMessage } from "@/services/errors/error-messages";

import { PlantArtwork } from "./plant-artwork";

const ARTWORK_SIZE = 84;
const BADGE_SIZE = 18;

type PotSheetProps = { selectedDesign: PotDesign; onClose: () => void };

export function PotSheet({ selectedDesign, onClose }: PotSheetProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const width = useTileWidth();
  const { hasPremium } = useCouple();
  const plant = usePlantCommands();
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: (design: PotDesign) => plant.setPotDesign(design),
  });
  const isLocked = (design: PotDesign): boolean => !hasPremium && design !== FREE_POT_DESIGN;

  function openPaywall(): void {
    onClose();
    navigation.navigate("Paywall");
  }

  function selectDesign(design: PotDesign): void {
    if (isLocked(design)) openPaywall();
    else if (design === selectedDesign) onClose();
    else mutate(design, { onSuccess: onClose });
  }

  function renderBadge(design: PotDesign): ReactNode {
    if (isPending && design === variables) return <Spinner />;
    if (isLocked(design)) return <Icon name="lock-closed" size={BADGE_SIZE} color="textMuted" />;
    return design === selectedDesign && <Icon name="checkmark-circle" size={BADGE_SIZE} />;
  }

  return (
    <Sheet
      title={t("plant.choosePot")}
      onClose={onClose}
      header={error && <ErrorMessage message={getErrorMessage(error)} />}
      footer={!hasPremium && <Button label={t("plant.seePremium")} onPress={openPaywall} />}
    >
      <Text color="textMuted">{hasPremium ? t("plant.potIsShared") : t("plant.potsNeedPremium")}</Text>
      <View role="radiogroup" aria-label={t("plant.choosePot")} style={styles.grid}>
        {POT_DESIGNS.map((design) => {
          const name = t(`plant.potDesign.${design}`);
          return (
            <View key={design} style={[styles.cell, { width }]}>
              <Touchable
                role="radio"
                aria-label={isLocked(design) ? t("plant.premiumPot", { design: name }) : name}
                aria-checked={design === selectedDesign}
                disabled={isPending}
                onPress={() => selectDesign(design)}
                style={[styles.tile, design === selectedDesign && styles.selectedTile]}
              >
                <PlantArtwork stage="sprout" state="healthy" potDesign={design} size={ARTWORK_SIZE} />
                <Text variant="label" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE.title}>
                  {name}
                </Text>
                <View style={styles.badge}>{renderBadge(design)}</View>
              </Touchable>
            </View>
          );
        })}
      </View>
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
  tile: {
    alignItems: "center",
    paddingBottom: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 2,
    borderColor: colors.border,
  },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.surfaceTint },
  badge: { position: "absolute", top: SPACING.xs, left: SPACING.xs },
}));
