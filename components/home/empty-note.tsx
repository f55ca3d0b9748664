import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";

import { NotesIllustration } from "@/components/notes/notes-illustration";
import { EmptyState } from "@/components/ui/empty-state";
import { useCouple } from "@/hooks/couple/use-couple";
import { useResource } from "@/hooks/sync/use-resource";

import { PlantedSeed } from "./planted-seed";

/** Shown while neither partner has a note. */
export function EmptyNote(): ReactNode {
  const partnerName = useCouple().couple.partner.displayName;
  const plant = useResource("plant");
  // A couple that deleted every note may have a grown plant.
  const isSeed = (plant?.stage ?? "seed") === "seed";
  return (
    <EmptyState
      icon={isSeed ? <PlantedSeed /> : <NotesIllustration />}
      title={t("home.emptyTitle")}
      message={t("home.emptyMessage", { partnerName })}
    />
  );
}
