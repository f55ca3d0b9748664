import type { RequestHandler, Router } from "express";

import { createAuthRouter } from "./auth";
import { createBillingRouter } from "./billing";
import { createCoupleRouter, createInvitesRouter, createPairRouter, createUnpairRouter } from "./couple";
import { createExportRouter } from "./export";
import { createHealthRouter } from "./health";
import { createAccountRouter, createMeRouter } from "./me";
import { createMediaRouter } from "./media";
import { createMilestonesRouter } from "./milestones";
import { createNotesRouter } from "./notes";
import { createPlantRouter } from "./plant";
import { createWidgetRouter } from "./widget";
import type { Context } from "../lib/context";
import type { RealtimeHub } from "../lib/realtime/RealtimeHub";
import { createAuthenticator, requireCouple } from "../middleware/authentication";

export type Mount = { path: string; guards: RequestHandler[]; router: Router };

/** Guards run before any body parser. `/auth` and `/billing` mix public and private routes, and guard each one. */
export function createMounts(context: Context, hub: RealtimeHub): Mount[] {
  const userGuards = [createAuthenticator(context)];
  const memberGuards = [...userGuards, requireCouple];
  return [
    { path: "/notes", guards: memberGuards, router: createNotesRouter(context) },
    { path: "/media", guards: memberGuards, router: createMediaRouter(context) },
    { path: "/plant", guards: memberGuards, router: createPlantRouter(context) },
    { path: "/milestones", guards: memberGuards, router: createMilestonesRouter(context) },
    { path: "/couple", guards: memberGuards, router: createCoupleRouter(context) },
    { path: "/export", guards: memberGuards, router: createExportRouter(context) },
    { path: "/me", guards: userGuards, router: createMeRouter(context) },
    { path: "/account", guards: userGuards, router: createAccountRouter(context) },
    { path: "/invites", guards: userGuards, router: createInvitesRouter(context) },
    { path: "/pair", guards: userGuards, router: createPairRouter(context) },
    { path: "/unpair", guards: userGuards, router: createUnpairRouter(context) },
    { path: "/widget", guards: [createAuthenticator(context, "widget")], router: createWidgetRouter(context) },
    { path: "/auth", guards: [], router: createAuthRouter(context) },
    { path: "/billing", guards: [], router: createBillingRouter(context) },
    { path: "/health", guards: [], router: createHealthRouter(context, hub) },
  ];
}
