import { FREE_HISTORY_DAYS } from "@lovesprig/core";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { Spinner } from "@/components/ui/spinner";
import { useCouple } from "@/hooks/use-couple";
import { useResource } from "@/hooks/use-resource";
import type { NoteLookup } from "@/hooks/use-viewed-note";
import { getErrorMessage } from "@/services/api/error-messages";
import { hasErrorCode } from "@/services/api/errors";

type MissingNoteProps = NoteLookup & { noteId: string | null };

/** Explains why the full view has no note for a link's `noteId`. */
export function MissingNote({ noteId, isLoading, error, retryLookup }: MissingNoteProps): ReactNode {
  const navigation = useNavigation();
  const partnerName = useCouple().couple.partner.displayName;
  // A note of the feed is missing only when it has aged past the free history.
  const isExpired = useResource("feed")?.notes.some(({ id }) => id === noteId);

  if (isLoading) return <Spinner size="large" label="Loading" />;
  if (isExpired || hasErrorCode(error, "PREMIUM_REQUIRED"))
    return (
      <EmptyState
        icon="sparkles"
        title={`This note is older than ${FREE_HISTORY_DAYS} days`}
        message="It’s kept safe, and Premium opens it again."
        action={{ label: "See Premium", onPress: () => navigation.navigate("Paywall") }}
      />
    );
  if (error && !hasErrorCode(error, "NOT_FOUND"))
    return (
      <EmptyState
        icon="cloud-offline"
        title="This note can’t be loaded right now"
        message={getErrorMessage(error)}
        action={{ label: "Try again", onPress: retryLookup }}
      />
    );
  return (
    <EmptyState
      icon={noteId === null ? "mail" : "trash"}
      title={noteId === null ? `Nothing from ${partnerName} yet` : "This note was deleted"}
      action={{ label: "Done", variant: "secondary", onPress: () => navigation.goBack() }}
    />
  );
}
