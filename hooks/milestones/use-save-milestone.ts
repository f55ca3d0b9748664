import type { MilestoneFields } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { useServices } from "@/hooks/services/use-services";
import { useResource } from "@/hooks/sync/use-resource";
import { getErrorMessage } from "@/services/errors/error-messages";
import { hasErrorCode, NetworkError } from "@/services/errors/errors";
import { describeMilestoneLimit } from "@/services/milestones/milestone-labels";

import { useHasMilestoneKinds } from "./use-milestones";

type MilestoneSaver = {
  saveMilestone: (fields: MilestoneFields) => void;
  isSaving: boolean;
  isSaved: boolean;
  /** The edited milestone was deleted on another device; the next save creates it again. */
  isDeleted: boolean;
  errorMessage: string | null;
};

/** Without `editedId`, every save uses one new id, so that a retry cannot create a second milestone. */
export function useSaveMilestone(editedId: string | undefined): MilestoneSaver {
  const services = useServices();
  const { createUuid, connectivity } = services.platform;
  const milestones = useResource("milestones");
  const hasKinds = useHasMilestoneKinds();
  const [id] = useState(() => editedId ?? createUuid());
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isMissingOnServer, setIsMissingOnServer] = useState(false);
  const isDeleted =
    editedId !== undefined && (isMissingOnServer || !milestones?.some((milestone) => milestone.id === id));
  const isUpdate = editedId !== undefined && !isDeleted;
  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: (fields: MilestoneFields) =>
      isUpdate ? services.milestones.updateMilestone(id, fields) : services.milestones.createMilestone(id, fields),
  });

  function handleError(error: Error): void {
    if (isUpdate && hasErrorCode(error, "NOT_FOUND")) return setIsMissingOnServer(true);
    const isOffline = error instanceof NetworkError && !connectivity.isOnline();
    setErrorMessage(
      isOffline
        ? t("milestones.offlineSaveFailure")
        : getErrorMessage(error, { QUOTA_EXCEEDED: describeMilestoneLimit() }),
    );
  }

  function saveMilestone({ kind, ...fields }: MilestoneFields): void {
    setErrorMessage(null);
    mutate(hasKinds ? { ...fields, kind } : fields, { onError: handleError });
  }

  return { saveMilestone, isSaving: isPending, isSaved: isSuccess, isDeleted, errorMessage };
}
