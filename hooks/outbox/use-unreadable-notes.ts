import { useCoupleScope } from "@/hooks/couple/use-couple-scope";
import { useStore } from "@/hooks/ui/use-store";

/** The unsent notes whose records this version cannot read. */
export function useUnreadableNotes(): { noteCount: number; discardNotes: () => Promise<void> } {
  const { outbox } = useCoupleScope();
  const entryIds = useStore(outbox.unreadableEntryIds);
  return {
    noteCount: entryIds.length,
    discardNotes: async () => {
      for (const entryId of entryIds) await outbox.cancelEntry(entryId);
    },
  };
}
