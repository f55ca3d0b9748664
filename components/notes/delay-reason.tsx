import type { ReactNode } from "react";

import { Text, type TextProps } from "@/components/ui/text";
import { useIsOnline } from "@/hooks/device/use-device-state";
import type { ListedNote } from "@/services/notes/note-list";
import { isPending } from "@/services/outbox/outbox-entry";

type DelayReasonProps = Pick<TextProps, "align" | "style"> & { note: ListedNote };

/** Why a queued note has not been sent. Offline, the connection banner says it instead. */
export function DelayReason({ note: { outboxEntry }, ...textProps }: DelayReasonProps): ReactNode {
  const isOnline = useIsOnline();
  if (!isOnline || !outboxEntry?.failureReason || !isPending(outboxEntry)) return null;
  return (
    <Text variant="caption" color="textMuted" role="status" {...textProps}>
      {outboxEntry.failureReason}
    </Text>
  );
}
