import { canReplayNote, type Stroke } from "@lovesprig/core";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { useCoupleScope } from "@/hooks/couple/use-couple-scope";
import { useIsOnline } from "@/hooks/device/use-device-state";
import { useTimeout } from "@/hooks/ui/use-timeout";
import type { ListedNote } from "@/services/notes/note-list";

/** How long a visible note is hidden while its strokes load. */
const STROKES_TIMEOUT_MS = 800;

type FirstReplay = {
  /** True until the replay ends or is abandoned. The finished note must be hidden meanwhile. */
  isPending: boolean;
  /** Non-null while the replay should play. */
  strokes: Stroke[] | null;
  endReplay: () => void;
};

/** The automatic replay of a drawing that the user has not seen yet. */
export function useFirstReplay(note: ListedNote, isUnseen: boolean, isVisible: boolean): FirstReplay {
  const { images } = useCoupleScope();
  const isOnline = useIsOnline();
  const isMotionReduced = useReducedMotion();
  const [hasEnded, setHasEnded] = useState(false);
  const isEnabled = isUnseen && canReplayNote(note) && isOnline && !isMotionReduced && !hasEnded;
  const { data, isError } = useQuery({
    queryKey: ["note-strokes", note.id],
    queryFn: () => images.getStrokes(note.id),
    enabled: isEnabled,
    staleTime: Infinity,
    gcTime: 0,
  });
  const isPending = isEnabled && !isError;
  const isDue = isPending && isVisible;
  const endReplay = (): void => setHasEnded(true);
  useTimeout(endReplay, isDue && !data ? STROKES_TIMEOUT_MS : null);
  return { isPending, strokes: isDue && data ? data : null, endReplay };
}
