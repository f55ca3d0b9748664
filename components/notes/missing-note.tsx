import { FREE_HISTORY_DAYS } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { Spinner } from "@/components/ui/spinner";
import { useCouple } from "@/hooks/couple/use-couple";
import type { NoteLookup } from "@/hooks/notes/use-viewed-note";
import { useResource } from "@/hooks/sync/use-resource";
import { getErrorMessage } from "@/services/errors/error-messages";
import { hasErrorCode } from "@/services/errors/errors";

type MissingNoteProps = NoteLookup & { noteId: string | null };

/** Explains why the full view has no note for a link's `noteId`. */
export function MissingNote({ noteId, isLoading, error, retryLookup }: MissingNoteProps): ReactNode {
  const navigation = useNavigation();
  const partnerName = useCouple().couple.partner.displayName;
  // A note of the feed is missing only when it has aged past the free history.
  const isExpired = useResource("feed")?.notes.some(({ id }) => id === noteId);

  if (isLoading) return <Spinner size="large" label={t("common.loading")} />;
  if (isExpired || hasErrorCode(error, "PREMIUM_REQUIRED"))
    return (
      <EmptyState
        icon="sparkles"
        title={t("notes.lockedTitle", { dayCount: FREE_HISTORY_DAYS })}
        message={t("notes.lockedMessage")}
        action={{ label: t("notes.seePremium"), onPress: () => navigation.navigate("Paywall") }}
      />
    );
  if (error && !hasErrorCode(error, "NOT_FOUND"))
    return (
      <EmptyState
        icon="cloud-offline"
        title={t("notes.loadFailure")}
        message={getErrorMessage(error)}
        action={{ label: t("common.tryAgain"), onPress: retryLookup }}
      />
    );
  return (
    <EmptyState
      icon={noteId === null ? "mail" : "trash"}
      title={noteId === null ? t("common.nothingFromPartnerYet", { partnerName }) : t("notes.thisNoteWasDeleted")}
      action={{ label: t("common.done"), variant: "secondary", onPress: () => navigation.goBack() }}
    />
  );
}
