import { updatePlantSchema } from "@lovesprig/core";

import type { SessionRoutes } from "./route-support";

export const PLANT_ROUTES: SessionRoutes = {
  "GET /plant": ({ database, user }) => [200, { plant: database.getPlant(user) }],
  "PUT /plant": ({ database, user, body }) => {
    Object.assign(database.getCoupleRecord(user).plant, updatePlantSchema.parse(body));
    const plant = database.getPlant(user);
    database.publishToCouple(user, { type: "plant.updated", plant });
    return [200, { plant }];
  },
};
