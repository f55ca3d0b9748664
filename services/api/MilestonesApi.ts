import {
  DEFAULT_MILESTONE_KIND,
  milestoneSchema,
  type CreateMilestoneRequest,
  type Milestone,
  type MilestoneFields,
} from "@lovesprig/core";
import * as z from "zod";

import type { HttpClient } from "./HttpClient";

const milestonesResponseSchema = z.object({ milestones: z.array(milestoneSchema) });
const milestoneResponseSchema = z.object({ milestone: milestoneSchema });

export class MilestonesApi {
  constructor(private readonly http: HttpClient) {}

  listMilestones(): Promise<{ milestones: Milestone[] }> {
    return this.http.fetchJson(milestonesResponseSchema, "GET", "/milestones");
  }

  createMilestone(json: CreateMilestoneRequest): Promise<{ milestone: Milestone }> {
    const apiLevel = json.kind && json.kind !== DEFAULT_MILESTONE_KIND ? 2 : 1;
    return this.http.fetchJson(milestoneResponseSchema, "POST", "/milestones", { json, apiLevel });
  }

  updateMilestone(milestoneId: string, json: MilestoneFields): Promise<{ milestone: Milestone }> {
    const apiLevel = json.kind ? 2 : 1;
    return this.http.fetchJson(milestoneResponseSchema, "PUT", `/milestones/${milestoneId}`, { json, apiLevel });
  }

  chooseWidgetMilestone(milestoneId: string): Promise<void> {
    return this.http.sendRequest("PUT", `/milestones/${milestoneId}/widget`, { apiLevel: 2 });
  }

  deleteMilestone(milestoneId: string): Promise<void> {
    return this.http.sendRequest("DELETE", `/milestones/${milestoneId}`);
  }
}
