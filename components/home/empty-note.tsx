import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";

import { NotesIllustration } from "@/components/notes/notes-illustration";
import { EmptyState } from "@/components/ui/empty-state";
import { useCouple } from "@/hooks/couple/use-couple";
import { useNotes } from "@/hooks/notes/use-notes";
import { useResource } from "@/hooks/sync/use-resource";

import { PlantedSeed } from "./planted-seed";

/** Shown instead of the partner's note until there is one. */
export function EmptyNote(): ReactNode {
  const partnerName = useCouple().couple.partner.displayName;
  const { notes, lockedNoteCount } = useNotes();
  const plant = useResource("plant");
  if (notes.length + lockedNoteCount === 0) {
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
  return (
    <EmptyState
      icon={<NotesIllustration />}
      title={t("common.nothingFromPartnerYet", { partnerName })}
      message={t("home.noPartnerNoteMessage")}
    />
  );
}
