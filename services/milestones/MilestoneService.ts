import type { Milestone, MilestoneFields } from "@lovesprig/core";

import { ApiClient } from "@/services/api/ApiClient";
import { hasErrorCode } from "@/services/errors/errors";
import type { PersistedStore } from "@/services/storage/PersistedStore";
import type { Preferences } from "@/services/storage/preferences";
import { SyncService } from "@/services/sync/SyncService";

export class MilestoneService {
  constructor(
    private readonly api: ApiClient,
    private readonly preferences: PersistedStore<Preferences>,
    private readonly sync: Pick<SyncService, "commitWrite" | "applyEffects">,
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

  /** Works offline: the choice stays on the device until `uploadWidgetChoice` succeeds. */
  async showOnWidget(id: string): Promise<void> {
    await this.preferences.updateFields({ widgetMilestoneId: id });
    void this.sync.applyEffects();
  }

  /** A device effect. A server whose `apiLevel` is below 2 cannot store the choice. */
  async uploadWidgetChoice(apiLevel = 1): Promise<void> {
    const id = this.preferences.getValue().widgetMilestoneId;
    if (id === null || apiLevel < 2) return;
    try {
      await this.sync.commitWrite(this.api.milestones.chooseWidgetMilestone(id), (_response, { milestones }) => ({
        milestones: milestones?.map((milestone) => ({ ...milestone, isChosenForWidget: milestone.id === id })),
      }));
    } catch (error) {
      if (!hasErrorCode(error, "NOT_FOUND", "NOT_PAIRED")) throw error;
    }
    await this.preferences.updateValue((preferences) =>
      preferences.widgetMilestoneId === id ? { ...preferences, widgetMilestoneId: null } : preferences,
    );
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
