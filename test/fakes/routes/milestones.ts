import { createMilestoneSchema, milestoneFieldsSchema, type Milestone, type User } from "@lovesprig/core";

import { throwApiError } from "@/test/fakes/InMemoryDatabase";

import type { SessionRoutes } from "./route-support";

const widgetMilestoneIdByUser = new WeakMap<User, string>();

function addWidgetChoice(user: User, milestone: Milestone): Milestone {
  return { ...milestone, isChosenForWidget: widgetMilestoneIdByUser.get(user) === milestone.id };
}

export const MILESTONES_ROUTES: SessionRoutes = {
  "GET /milestones": ({ database, user }) => [
    200,
    {
      milestones: [...database.getCoupleRecord(user).milestones.values()].map((milestone) =>
        addWidgetChoice(user, milestone),
      ),
    },
  ],
  "POST /milestones": ({ database, user, body }) => {
    const fields = createMilestoneSchema.parse(body);
    const milestone = database.getCoupleRecord(user).milestones.get(fields.id);
    return [
      milestone ? 200 : 201,
      { milestone: addWidgetChoice(user, milestone ?? database.saveMilestone(user, fields)) },
    ];
  },
  "PUT /milestones/:id": ({ database, user, id, body }) => {
    const milestone = database.getCoupleRecord(user).milestones.get(id) ?? throwApiError("NOT_FOUND");
    const updated = database.saveMilestone(user, { ...milestone, ...milestoneFieldsSchema.parse(body) });
    return [200, { milestone: addWidgetChoice(user, updated) }];
  },
  "PUT /milestones/:id/widget": ({ database, user, id }) => {
    if (!database.getCoupleRecord(user).milestones.has(id)) throwApiError("NOT_FOUND");
    widgetMilestoneIdByUser.set(user, id);
  },
  "DELETE /milestones/:id": ({ database, user, id }) => database.deleteMilestone(user, id),
};
