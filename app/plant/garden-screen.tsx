import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";
import { RefreshControl, View } from "react-native";

import { GardenScene } from "@/components/plant/garden-scene";
import { PlantNameButton } from "@/components/plant/plant-name-button";
import { PlantStats } from "@/components/plant/plant-stats";
import { ConnectionBanner } from "@/components/sync/connection-banner";
import { SyncPlaceholder } from "@/components/sync/sync-placeholder";
import { Header } from "@/components/ui/header";
import { Screen, ScrollContent } from "@/components/ui/screen";
import { usePlant } from "@/hooks/plant/use-plant";
import { useManualRefresh } from "@/hooks/sync/use-manual-refresh";

export function GardenScreen(): ReactNode {
  const plant = usePlant();
  const refreshProps = useManualRefresh();
  return (
    <Screen>
      <Header title={t("common.tab.Garden")} />
      <ConnectionBanner />
      <ScrollContent refreshControl={<RefreshControl {...refreshProps} />}>
        {plant ? (
          <>
            <View>
              <GardenScene plant={plant} />
              <PlantNameButton name={plant.name} />
            </View>
            <PlantStats plant={plant} />
          </>
        ) : (
          <SyncPlaceholder />
        )}
      </ScrollContent>
    </Screen>
  );
}
