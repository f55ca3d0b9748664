import type { Milestone, MilestoneFields } from "@lovesprig/core";

import { ApiClient } from "@/services/api/ApiClient";
import type { PersistedStore } from "@/services/storage/PersistedStore";
import type { Preferences } from "@/services/storage/preferences";
import { SyncService } from "@/services/sync/SyncService";

export class MilestoneService {
  constructor(
    private readonly api: ApiClient,
    private readonly preferences: PersistedStore<Preferences>,
    private readonly sync: Pick<SyncService, "commitWrite">,
  ) {}

  /** Can be repeated with the same `id`, also with other `fields`. */
  createMilestone(id: string, fields: MilestoneFields): Promise<void> {
    return this.commitMilestone(id, this.upsertMilestone(id, fields));
  }

  updateMilestone(id: string, fields: MilestoneFields): Promise<void> {
    return this.commitMilestone(id, this.api.milestones.updateMilestone(id, fields));
  }

  deleteMilestone(id: string): Promise<void> {
    return this.commitMilestone(id, this.api.milestones.deleteMilestone(id));
  }

  showOnWidget(id: string): Promise<void> {
    return this.preferences.updateFields({ widgetMilestoneId: id });
  }

  /** After a lost response, a repeated POST returns the first attempt's fields, so later edits need a PUT. */
  private async upsertMilestone(id: string, fields: MilestoneFields): Promise<{ milestone: Milestone }> {
    const response = await this.api.milestones.createMilestone({ id, ...fields });
    const fieldNames = Object.keys(fields) as (keyof MilestoneFields)[];
    return fieldNames.every((name) => response.milestone[name] === fields[name])
      ? response
      : this.api.milestones.updateMilestone(id, fields);
  }

  private commitMilestone(id: string, request: Promise<{ milestone: Milestone } | void>): Promise<void> {
    return this.sync.commitWrite(request, (response, { milestones }) => ({
      milestones: [
        ...(milestones ?? []).filter((milestone) => milestone.id !== id),
        ...(response ? [response.milestone] : []),
      ],
    }));
  }
}
