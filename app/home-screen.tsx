import type { ReactNode } from "react";

import { ConnectionBanner } from "@/components/connection-banner";
import { Header } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";

export function HomeScreen(): ReactNode {
  return (
    <Screen>
      <Header title="Lovesprig" />
      <ConnectionBanner />
    </Screen>
  );
}
