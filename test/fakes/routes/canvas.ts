import { canvasQuerySchema, clearCanvasSchema, writeCanvasSchema } from "@lovesprig/core";

import type { SessionRoutes } from "./route-support";
import { throwApiError } from "../InMemoryDatabase";

export const CANVAS_ROUTES: SessionRoutes = {
  "GET /canvas": ({ database, user, query }) => [
    200,
    database.getCoupleRecord(user).canvas.getChanges(canvasQuerySchema.parse(query).since),
  ],
  "GET /canvas/status": ({ database, user }) => [200, database.getCoupleRecord(user).canvas.getStatus(user)],
  "POST /canvas/operations": ({ database, user, body }) => {
    const { coupleId, operations } = writeCanvasSchema.parse(body);
    const { id, canvas } = database.getCoupleRecord(user);
    if (coupleId !== id) throwApiError("COUPLE_MISMATCH");
    return [200, canvas.applyOperations(user, operations) ?? throwApiError("CANVAS_FULL")];
  },
  "POST /canvas/clear": ({ database, user, body }) =>
    database.getCoupleRecord(user).canvas.closeElements(user, clearCanvasSchema.parse(body).elementIds),
  "POST /canvas/invitation": ({ database, user }) => database.getCoupleRecord(user).canvas.invitePartner(user),
};
