import { milestoneSchema, type CreateMilestoneRequest, type Milestone, type MilestoneFields } from "@lovesprig/core";
import { z } from "zod";

import type { HttpClient } from "./HttpClient";

const milestonesResponseSchema = z.object({ milestones: z.array(milestoneSchema) });
const milestoneResponseSchema = z.object({ milestone: milestoneSchema });

export class MilestonesApi {
  constructor(private readonly http: HttpClient) {}

  listMilestones(): Promise<{ milestones: Milestone[] }> {
    return this.http.fetchJson(milestonesResponseSchema, "GET", "/milestones");
  }

  createMilestone(json: CreateMilestoneRequest): Promise<{ milestone: Milestone }> {
    return this.http.fetchJson(milestoneResponseSchema, "POST", "/milestones", { json });
  }

  updateMilestone(milestoneId: string, json: MilestoneFields): Promise<{ milestone: Milestone }> {
    return this.http.fetchJson(milestoneResponseSchema, "PUT", `/milestones/${milestoneId}`, { json });
  }

  deleteMilestone(milestoneId: string): Promise<void> {
    return this.http.sendRequest("DELETE", `/milestones/${milestoneId}`);
  }
}
