import type { ReactNode } from "react";

import { NotesIllustration } from "@/components/notes/notes-illustration";
import { EmptyState } from "@/components/ui/empty-state";
import { useCouple } from "@/hooks/use-couple";
import { useNotes } from "@/hooks/use-notes";

/** Shown instead of the partner's note until there is one. */
export function EmptyNote(): ReactNode {
  const partnerName = useCouple().couple.partner.displayName;
  const { notes, lockedNoteCount } = useNotes();
  const labels =
    notes.length + lockedNoteCount === 0
      ? { title: "No notes yet — send the first one", message: `A doodle or a photo goes straight to ${partnerName}.` }
      : { title: `Nothing from ${partnerName} yet`, message: "Their next note will appear right here." };
  return <EmptyState icon={<NotesIllustration />} {...labels} />;
}
