import { createMilestoneSchema, milestoneFieldsSchema } from "@lovesprig/core";

import { throwApiError } from "@/test/fakes/InMemoryDatabase";

import type { SessionRoutes } from "./route-support";

export const MILESTONES_ROUTES: SessionRoutes = {
  "GET /milestones": ({ database, user }) => [
    200,
    { milestones: [...database.getCoupleRecord(user).milestones.values()] },
  ],
  "POST /milestones": ({ database, user, body }) => {
    const fields = createMilestoneSchema.parse(body);
    const milestone = database.getCoupleRecord(user).milestones.get(fields.id);
    return milestone ? [200, { milestone }] : [201, { milestone: database.saveMilestone(user, fields) }];
  },
  "PUT /milestones/:id": ({ database, user, id, body }) => {
    const milestone = database.getCoupleRecord(user).milestones.get(id) ?? throwApiError("NOT_FOUND");
    return [200, { milestone: database.saveMilestone(user, { ...milestone, ...milestoneFieldsSchema.parse(body) }) }];
  },
  "DELETE /milestones/:id": ({ database, user, id }) => database.deleteMilestone(user, id),
};
