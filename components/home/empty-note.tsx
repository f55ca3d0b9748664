import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";

import { NotesIllustration } from "@/components/notes/notes-illustration";
import { EmptyState } from "@/components/ui/empty-state";
import { useCouple } from "@/hooks/couple/use-couple";
import { useNotes } from "@/hooks/notes/use-notes";

/** Shown instead of the partner's note until there is one. */
export function EmptyNote(): ReactNode {
  const partnerName = useCouple().couple.partner.displayName;
  const { notes, lockedNoteCount } = useNotes();
  const labels =
    notes.length + lockedNoteCount === 0
      ? { title: t("home.emptyTitle"), message: t("home.emptyMessage", { partnerName }) }
      : { title: t("common.nothingFromPartnerYet", { partnerName }), message: t("home.noPartnerNoteMessage") };
  return <EmptyState icon={<NotesIllustration />} {...labels} />;
}
