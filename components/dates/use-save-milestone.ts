import type { MilestoneFields } from "@lovesprig/core";
import { useState } from "react";

import { useResource } from "@/hooks/use-resource";
import { useServices } from "@/hooks/use-services";
import { useSyncedMutation } from "@/hooks/use-synced-mutation";
import type { ApiClient } from "@/services/api/ApiClient";
import { getErrorMessage } from "@/services/api/error-messages";
import { hasErrorCode, NetworkError } from "@/services/api/errors";

import { MILESTONE_LIMIT_MESSAGE } from "./milestone-labels";

const OFFLINE_MESSAGE = "You’re offline, so this isn’t saved yet. Try again once you’re connected.";

/** After a lost response, a repeated POST returns the first attempt's fields, so later edits need a PUT. */
async function upsertMilestone(api: ApiClient, id: string, fields: MilestoneFields): Promise<void> {
  const { milestone } = await api.createMilestone({ id, ...fields });
  const fieldNames = Object.keys(fields) as (keyof MilestoneFields)[];
  if (fieldNames.some((name) => milestone[name] !== fields[name])) await api.updateMilestone(id, fields);
}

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
  const { createUuid, connectivity } = useServices().platform;
  const milestones = useResource("milestones");
  const [id] = useState(() => editedId ?? createUuid());
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isMissingOnServer, setIsMissingOnServer] = useState(false);
  const isDeleted =
    editedId !== undefined && (isMissingOnServer || !milestones?.some((milestone) => milestone.id === id));
  const isUpdate = editedId !== undefined && !isDeleted;
  const { mutate, isPending, isSuccess } = useSyncedMutation(["milestones"], (api, fields: MilestoneFields) =>
    isUpdate ? api.updateMilestone(id, fields) : upsertMilestone(api, id, fields),
  );

  function handleError(error: Error): void {
    if (isUpdate && hasErrorCode(error, "NOT_FOUND")) return setIsMissingOnServer(true);
    const isOffline = error instanceof NetworkError && !connectivity.isOnline();
    setErrorMessage(isOffline ? OFFLINE_MESSAGE : getErrorMessage(error, { QUOTA_EXCEEDED: MILESTONE_LIMIT_MESSAGE }));
  }

  function saveMilestone(fields: MilestoneFields): void {
    setErrorMessage(null);
    mutate(fields, { onError: handleError });
  }

  return { saveMilestone, isSaving: isPending, isSaved: isSuccess, isDeleted, errorMessage };
}
