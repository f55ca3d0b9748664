import type { ReactNode } from "react";

import { SyncPlaceholder } from "@/components/sync-placeholder";
import { Screen, ScrollContent } from "@/components/ui/screen";

/** Shown from sign-in until the first profile arrives. */
export function ProfileLoadingScreen(): ReactNode {
  return (
    <Screen>
      <ScrollContent>
        <SyncPlaceholder />
      </ScrollContent>
    </Screen>
  );
}
