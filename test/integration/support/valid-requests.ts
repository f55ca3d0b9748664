import { randomUUID } from "node:crypto";

import {
  callApi,
  type Caller,
  createAccount,
  createAccountBody,
  createMilestoneBody,
  createSession,
  createWidgetToken,
  prepareNote,
  sendNote,
  TEST_PASSWORD,
  type TestMember,
} from "@/test/support/api-requests";

import { RENDER_PNG } from "./ConnectedDevice";

export type ValidRequest = {
  /** The first member by default. */
  caller?: Caller;
  /** The value of the route's path parameter. */
  parameter?: string;
  queryNames?: string[];
  body?: unknown;
  headers?: Record<string, string>;
  /** Whether a success uses the request up, so that a repetition would not reach the same code. */
  isSingleUse?: boolean;
};

type RequestFactory = (member: TestMember, partner: TestMember) => ValidRequest | Promise<ValidRequest>;

async function createMilestoneId(member: TestMember): Promise<string> {
  return (await callApi(member, "POST /milestones", createMilestoneBody())).milestone.id;
}

/** A request that succeeds, for every route. Invalid requests are derived from it. */
export const REQUEST_FACTORY_BY_ROUTE: Record<string, RequestFactory> = {
  "GET /health": () => ({}),
  "GET /join": () => ({}),
  "GET /privacy": () => ({}),
  "GET /terms": () => ({}),
  "GET /support": () => ({}),
  "GET /delete-account": () => ({}),
  "GET /page-assets/:name": () => ({ parameter: "logo.png" }),
  "GET /.well-known/apple-app-site-association": () => ({}),
  "POST /auth/account": () => ({ body: createAccountBody(), isSingleUse: true }),
  "POST /auth/session": ({ user }) => ({
    body: { username: user.username, password: TEST_PASSWORD, deviceName: "Pixel 9" },
  }),
  "POST /auth/account-deletion": async (member) => ({
    body: { username: (await createAccount(member)).user.username, password: TEST_PASSWORD },
    isSingleUse: true,
  }),
  "POST /auth/recovery": ({ user, recoveryKey }) => ({
    body: { username: user.username, recoveryKey, password: TEST_PASSWORD },
  }),
  "DELETE /auth/session": async (member) => ({ caller: await createSession(member), isSingleUse: true }),
  "GET /me": () => ({}),
  "GET /me/sessions": () => ({}),
  "DELETE /me/sessions/:id": async (member) => ({
    parameter: (await callApi(await createSession(member), "GET /me/sessions")).sessions[0].id,
    isSingleUse: true,
  }),
  "PATCH /me": () => ({
    body: { displayName: "Mia", timeZone: "Asia/Tokyo", notifyNotes: true, notifyDates: true, notifyPlant: true },
  }),
  "PUT /me/password": async (member) => ({
    caller: await createAccount(member),
    body: { currentPassword: TEST_PASSWORD, password: "new password" },
    isSingleUse: true,
  }),
  "POST /me/recovery-key": () => ({ body: { password: TEST_PASSWORD } }),
  "PUT /me/push-token": () => ({ body: { pushToken: randomUUID() } }),
  "POST /me/widget-token": () => ({}),
  "DELETE /account": async (member) => ({ caller: await createAccount(member), isSingleUse: true }),
  "POST /invites": async (member) => ({ caller: await createAccount(member) }),
  "POST /pair": async (member) => ({
    caller: await createAccount(member),
    body: { code: (await callApi(await createAccount(member), "POST /invites")).invite.code },
    isSingleUse: true,
  }),
  "POST /unpair": () => ({}),
  "PATCH /couple": () => ({ body: { widgetStyle: "classic" } }),
  "POST /media": () => ({ body: RENDER_PNG, headers: { "content-type": "image/png" } }),
  "GET /media/:key": async (member) => ({ parameter: (await sendNote(member)).renderKey, queryNames: ["width"] }),
  "POST /notes": async (member) => ({
    body: await prepareNote(member, { kind: "photo", description: "A sunset" }),
    isSingleUse: true,
  }),
  "GET /notes": (member) => sendNote(member).then(() => ({ queryNames: ["since", "pageToken", "limit"] })),
  "POST /notes/scheduled": async (member) => ({
    body: await prepareNote(member, { deliverAt: new Date().toISOString() }),
    isSingleUse: true,
  }),
  "GET /notes/scheduled": () => ({}),
  "GET /canvas": () => ({ queryNames: ["since"] }),
  "GET /canvas/status": () => ({}),
  "POST /canvas/operations": async (member) => {
    // The texts of earlier requests would fill the canvas.
    const { elements } = await callApi(member, "GET /canvas?since=0");
    const elementIds = elements.map(({ id }: { id: string }) => id);
    await callApi(member, "POST /canvas/clear", { elementIds: [randomUUID(), ...elementIds] });
    const { coupleId, strokes, texts } = await prepareNote(member);
    const operations = [{ strokes }, { texts }].map((content) => ({ id: randomUUID(), version: 1, content }));
    return { body: { coupleId, operations }, isSingleUse: true };
  },
  "POST /canvas/clear": () => ({ body: { elementIds: [randomUUID()] } }),
  "POST /canvas/invitation": () => ({}),
  "GET /notes/latest": () => ({}),
  "GET /notes/:id": async (member) => ({ parameter: (await sendNote(member)).id }),
  "PATCH /notes/:id": async (_, partner) => ({
    parameter: (await sendNote(partner)).id,
    body: { seen: true, liked: true },
  }),
  "DELETE /notes/:id": async (member) => ({ parameter: (await sendNote(member)).id }),
  "GET /plant": () => ({}),
  "PUT /plant": () => ({ body: { name: "Fern" } }),
  "GET /milestones": () => ({}),
  "POST /milestones": () => ({ body: createMilestoneBody(), isSingleUse: true }),
  "PUT /milestones/:id": async (member) => ({
    parameter: await createMilestoneId(member),
    body: createMilestoneBody(),
  }),
  "PUT /milestones/:id/widget": async (member) => ({ parameter: await createMilestoneId(member) }),
  "DELETE /milestones/:id": async (member) => ({ parameter: await createMilestoneId(member) }),
  "GET /billing/status": () => ({}),
  // After one event from the far future, a user's other events would be stale and never stored.
  "POST /billing/events": async (member) => ({
    body: {
      userId: (await createAccount(member)).user.id,
      premiumUntil: "2999-01-01T00:00:00Z",
      willRenew: true,
      occurredAt: new Date().toISOString(),
    },
    isSingleUse: true,
  }),
  "GET /widget/state": async (member) => ({ caller: await createWidgetToken(member) }),
  "GET /widget/note": (member, partner) =>
    sendNote(partner).then(async () => ({ caller: await createWidgetToken(member) })),
  "GET /export": (member) => sendNote(member).then(() => ({})),
};
