import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";

import { HistoryGrid } from "@/components/history/history-grid";
import { ConnectionBanner } from "@/components/sync/connection-banner";
import { SyncPlaceholder } from "@/components/sync/sync-placeholder";
import { Header } from "@/components/ui/header";
import { Screen, ScrollContent } from "@/components/ui/screen";
import { useResource } from "@/hooks/sync/use-resource";

export function HistoryScreen(): ReactNode {
  const feed = useResource("feed");
  return (
    <Screen>
      <Header title={t("common.tab.History")} />
      <ConnectionBanner />
      {feed ? (
        <HistoryGrid />
      ) : (
        <ScrollContent>
          <SyncPlaceholder />
        </ScrollContent>
      )}
    </Screen>
  );
}
