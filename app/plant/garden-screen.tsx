import { t } from "@lovesprig/locales";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { RefreshControl, View } from "react-native";

import { GardenScene } from "@/components/plant/garden-scene";
import { PlantNameButton } from "@/components/plant/plant-name-button";
import { PlantStats } from "@/components/plant/plant-stats";
import { PotSheet } from "@/components/plant/pot-sheet";
import { StreakCard } from "@/components/plant/streak-card";
import { ConnectionBanner } from "@/components/sync/connection-banner";
import { SyncPlaceholder } from "@/components/sync/sync-placeholder";
import { Button, IconButton } from "@/components/ui/button";
import { Header } from "@/components/ui/header";
import { Screen, ScrollContent } from "@/components/ui/screen";
import { useCouple } from "@/hooks/couple/use-couple";
import { usePlant } from "@/hooks/plant/use-plant";
import { useManualRefresh } from "@/hooks/sync/use-manual-refresh";

export function GardenScreen(): ReactNode {
  const navigation = useNavigation();
  const plant = usePlant();
  const { apiLevel } = useCouple();
  const [isChoosingPot, setIsChoosingPot] = useState(false);
  const refreshProps = useManualRefresh();
  return (
    <Screen>
      <Header
        title={t("common.tab.Garden")}
        right={
          plant &&
          apiLevel >= 2 && (
            <IconButton
              icon="color-palette"
              color="primary"
              label={t("plant.choosePot")}
              onPress={() => setIsChoosingPot(true)}
            />
          )
        }
      />
      <ConnectionBanner />
      <ScrollContent refreshControl={<RefreshControl {...refreshProps} />}>
        {plant ? (
          <>
            <View>
              <GardenScene plant={plant} />
              <PlantNameButton name={plant.name} />
            </View>
            {plant.state !== "healthy" && (
              <Button label={t("plant.waterWithNote")} icon="water" onPress={() => navigation.navigate("Canvas")} />
            )}
            <PlantStats plant={plant} />
            <StreakCard plant={plant} />
            {isChoosingPot && <PotSheet selectedDesign={plant.potDesign} onClose={() => setIsChoosingPot(false)} />}
          </>
        ) : (
          <SyncPlaceholder />
        )}
      </ScrollContent>
    </Screen>
  );
}
