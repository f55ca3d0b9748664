import { useServices } from "@/hooks/services/use-services";
import { useStore } from "@/hooks/ui/use-store";
import { Store } from "@/services/async/Store";
import type { OutboxEntry } from "@/services/outbox/outbox-entry";

const EMPTY_ENTRIES = new Store<readonly OutboxEntry[]>([]);

/** Zero without a couple. */
export function useUnsentNoteCount(): number {
  const scope = useStore(useServices().coupleScopes);
  return useStore(scope?.outbox.entries ?? EMPTY_ENTRIES).filter(({ deliveryState }) => deliveryState !== "sent")
    .length;
}
