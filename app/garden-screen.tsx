import type { ReactNode } from "react";
import { RefreshControl, View } from "react-native";

import { ConnectionBanner } from "@/components/connection-banner";
import { GardenScene } from "@/components/plant/garden-scene";
import { PlantNameplate } from "@/components/plant/plant-nameplate";
import { PlantStats } from "@/components/plant/plant-stats";
import { SyncPlaceholder } from "@/components/sync-placeholder";
import { Header } from "@/components/ui/header";
import { Screen, ScrollContent } from "@/components/ui/screen";
import { useManualRefresh } from "@/hooks/use-manual-refresh";
import { usePlant } from "@/hooks/use-plant";

export function GardenScreen(): ReactNode {
  const plant = usePlant();
  const refreshProps = useManualRefresh();
  return (
    <Screen>
      <Header title="Garden" />
      <ConnectionBanner />
      <ScrollContent refreshControl={<RefreshControl {...refreshProps} />}>
        {plant ? (
          <>
            <View>
              <GardenScene plant={plant} />
              <PlantNameplate name={plant.name} />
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
