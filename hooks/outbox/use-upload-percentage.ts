import { useCoupleScope } from "@/hooks/couple/use-couple-scope";
import { useStore } from "@/hooks/ui/use-store";

/** Returns null unless the note with `noteId` is being uploaded slowly. */
export function useUploadPercentage(noteId: string): number | null {
  const progress = useStore(useCoupleScope().outbox.uploadProgress);
  return progress?.entryId === noteId ? progress.percentage : null;
}
