import type { RequestHandler, Router } from "express";

import { createAuthRouter } from "./auth";
import { createBillingRouter } from "./billing";
import { createCanvasRouter } from "./canvas";
import { createCoupleRouter, createInvitesRouter, createPairRouter, createUnpairRouter } from "./couple";
import { createExportRouter } from "./export";
import { createHealthRouter } from "./health";
import { createAccountRouter, createMeRouter } from "./me";
import { createMediaRouter } from "./media";
import { createMilestonesRouter } from "./milestones";
import { createNotesRouter } from "./notes";
import { createPageRouters } from "./pages";
import { createPlantRouter } from "./plant";
import { createWidgetRouter } from "./widget";
import type { Context } from "../lib/context";
import type { RealtimeHub } from "../lib/realtime/RealtimeHub";
import {
  createAdmissionGuard,
  createDatabaseGuard,
  createPermitGuard,
  type AdmissionRule,
} from "../middleware/admission";
import { createAuthenticator, requireCouple } from "../middleware/authentication";

export type Mount = { path: string; guards: RequestHandler[]; router: Router };

/** The routes that take much processor time or memory, by mount path. A rule also sets its route's body limit. */
const ADMISSION_RULES: Record<string, AdmissionRule[]> = {
  "/notes": [
    ["post", "/", "note"],
    ["post", "/scheduled", "note"],
    ["get", "/:id", "download"],
  ],
  "/canvas": [
    ["get", "/", "download"],
    ["post", "/operations", "note"],
    ["post", "/clear", "note"],
  ],
  "/media": [
    ["post", "/", "upload"],
    ["get", "/:key", "download"],
  ],
  "/widget": [["get", "/note", "download"]],
  "/export": [["get", "/", "export"]],
  "/me": [
    ["put", "/password", "password"],
    ["post", "/recovery-key", "password"],
  ],
  "/auth": [
    ["post", "/account", "password"],
    ["post", "/session", "password"],
    ["post", "/recovery", "password"],
    ["post", "/account-deletion", "password"],
  ],
};

function addAdmissionControl(context: Context, mount: Mount): Mount {
  const rules = ADMISSION_RULES[mount.path];
  const guards = rules
    ? [createAdmissionGuard(context, rules), ...mount.guards, createPermitGuard(context)]
    : mount.guards;
  return { ...mount, guards: [createDatabaseGuard(context), ...guards] };
}

/** Guards run before any body parser. `/auth` and `/billing` mix public and private routes, and guard each one. */
export function createMounts(context: Context, hub: RealtimeHub): Mount[] {
  const userGuards = [createAuthenticator(context)];
  const memberGuards = [...userGuards, requireCouple];
  const mounts: Mount[] = [
    { path: "/notes", guards: memberGuards, router: createNotesRouter(context) },
    { path: "/canvas", guards: memberGuards, router: createCanvasRouter(context) },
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
  ];
  return [
    ...mounts.map((mount) => addAdmissionControl(context, mount)),
    ...createPageRouters(context).map((mount) => ({ ...mount, guards: [] })),
    // Never refused, or a load balancer would move all of a busy instance's load to the others.
    { path: "/health", guards: [], router: createHealthRouter(context, hub) },
  ];
}
