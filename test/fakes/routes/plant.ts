import { FREE_POT_DESIGN, updatePlantSchema } from "@lovesprig/core";

import { throwApiError } from "@/test/fakes/InMemoryDatabase";

import type { SessionRoutes } from "./route-support";

export const PLANT_ROUTES: SessionRoutes = {
  "GET /plant": ({ database, user }) => [200, { plant: database.getPlant(user) }],
  "PUT /plant": ({ database, user, body }) => {
    const changes = updatePlantSchema.parse(body);
    const { potDesign = FREE_POT_DESIGN } = changes;
    if (potDesign !== FREE_POT_DESIGN && !database.getCouple(user).premiumUntil) throwApiError("PREMIUM_REQUIRED");
    Object.assign(database.getCoupleRecord(user).plant, changes);
    const plant = database.getPlant(user);
    database.publishToCouple(user, { type: "plant.updated", plant });
    return [200, { plant }];
  },
};
