import { t } from "@lovesprig/locales";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { SIZES, SPACING } from "@/constants/theme";

import { PlantNameDialog } from "./plant-name-dialog";

type PlantNameButtonProps = { name: string | null };

/** Overlaps the bottom edge of the scene above it. */
export function PlantNameButton({ name }: PlantNameButtonProps): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Card
        aria-label={name ? t("plant.renameName", { name }) : t("plant.nameYourPlant")}
        onPress={() => setIsEditing(true)}
        style={styles.button}
      >
        <Text variant="heading" color={name ? "text" : "primary"} align="center" numberOfLines={2} style={styles.name}>
          {name ?? t("plant.nameYourPlant")}
        </Text>
        <Icon name="pencil" size={16} />
      </Card>
      {isEditing && <PlantNameDialog name={name} onClose={() => setIsEditing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.touchTarget,
    maxWidth: "88%",
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "center",
    gap: SPACING.sm,
    marginTop: -SIZES.touchTarget / 2,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
  },
  name: { flexShrink: 1 },
});
