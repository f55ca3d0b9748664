import type { ReactNode } from "react";

import { ConnectionBanner } from "@/components/connection-banner";
import { HistoryGrid } from "@/components/notes/history/history-grid";
import { SyncPlaceholder } from "@/components/sync-placeholder";
import { Header } from "@/components/ui/header";
import { Screen, ScrollContent } from "@/components/ui/screen";
import { useResource } from "@/hooks/use-resource";

export function HistoryScreen(): ReactNode {
  const feed = useResource("feed");
  return (
    <Screen>
      <Header title="History" />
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
