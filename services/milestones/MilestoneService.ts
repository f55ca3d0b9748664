import type { Milestone, MilestoneFields } from "@lovesprig/core";

import { ApiClient } from "@/services/api/ApiClient";
import { SyncService } from "@/services/sync/SyncService";

export class MilestoneService {
  constructor(
    private readonly api: ApiClient,
    private readonly sync: Pick<SyncService, "commitWrite">,
  ) {}

  /** Can be repeated with the same `id`, also with other `fields`. */
  createMilestone(id: string, fields: MilestoneFields): Promise<void> {
    return this.commitMilestone(id, this.upsertMilestone(id, fields));
  }

  updateMilestone(id: string, fields: MilestoneFields): Promise<void> {
    return this.commitMilestone(id, this.api.updateMilestone(id, fields));
  }

  deleteMilestone(id: string): Promise<void> {
    return this.commitMilestone(id, this.api.deleteMilestone(id));
  }

  /** After a lost response, a repeated POST returns the first attempt's fields, so later edits need a PUT. */
  private async upsertMilestone(id: string, fields: MilestoneFields): Promise<{ milestone: Milestone }> {
    const response = await this.api.createMilestone({ id, ...fields });
    const fieldNames = Object.keys(fields) as (keyof MilestoneFields)[];
    return fieldNames.every((name) => response.milestone[name] === fields[name])
      ? response
      : this.api.updateMilestone(id, fields);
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
