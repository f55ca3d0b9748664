import { afterAll, describe, expect, it } from "vitest";

import { createDrawingPng } from "@/test/support/images";
import {
  callApi,
  createAccount,
  createCouple,
  createMilestoneBody,
  createNoteText,
  createWidgetToken,
  formatOutcome,
  getOutcome,
  listMountedRoutes,
  prepareNote,
  registerPushToken,
  sendRequest,
  startTestServer,
  TEST_PASSWORD,
} from "@/test/support/test-server";

const server = await startTestServer();
afterAll(server.stop);

const PRIVATE_TEXT = "only for the two of us";
const [owner, partner] = await createCouple(server, { displayName: PRIVATE_TEXT });
const noteBody = await prepareNote(owner, { texts: [createNoteText(PRIVATE_TEXT)] });
const milestoneBody = createMilestoneBody({ title: PRIVATE_TEXT });
const canvasBody = {
  coupleId: owner.coupleId,
  operations: [{ id: noteBody.id, version: 1, content: { texts: noteBody.texts } }],
};
await callApi(owner, "POST /canvas/operations", canvasBody);
await callApi(owner, "POST /notes", noteBody);
await callApi(owner, "POST /milestones", milestoneBody);
await callApi(owner, "PUT /plant", { name: PRIVATE_TEXT });

const PUBLIC_ROUTES = [
  "GET /health",
  "POST /auth/account",
  "POST /auth/session",
  "POST /auth/recovery",
  "POST /auth/account-deletion",
  ...["join", "privacy", "terms", "support", "delete-account", "page-assets/:name"].map((path) => `GET /${path}`),
  "GET /.well-known/apple-app-site-association",
  "POST /billing/events",
];

/** `outcome` is for a member of another couple. Path parameters name the owner's resources. */
const PRIVATE_ROUTES = [
  { route: "DELETE /auth/session", outcome: "204" },
  { route: "GET /me", outcome: "200" },
  { route: "GET /me/sessions", outcome: "200" },
  { route: "DELETE /me/sessions/:id", outcome: "404 NOT_FOUND" },
  { route: "PATCH /me", outcome: "200", body: { id: owner.user.id, displayName: "Changed" } },
  { route: "PUT /me/password", outcome: "204", body: { currentPassword: TEST_PASSWORD, password: "new password" } },
  { route: "POST /me/recovery-key", outcome: "201", body: { password: TEST_PASSWORD } },
  { route: "PUT /me/push-token", outcome: "204", body: { pushToken: null } },
  { route: "POST /me/widget-token", outcome: "201" },
  { route: "DELETE /account", outcome: "204" },
  { route: "POST /invites", outcome: "409 ALREADY_PAIRED" },
  { route: "POST /pair", outcome: "409 ALREADY_PAIRED", body: { code: "ABCDEF" } },
  { route: "POST /unpair", outcome: "204" },
  { route: "GET /billing/status", outcome: "200" },
  { route: "GET /widget/note", outcome: "204", needsWidgetToken: true },
  { route: "GET /widget/state", outcome: "200", needsWidgetToken: true },
  ...[
    { route: "PATCH /couple", outcome: "200", body: { widgetStyle: "classic" } },
    { route: "POST /media", outcome: "201", body: await createDrawingPng(), headers: { "content-type": "image/png" } },
    { route: "GET /media/:key", outcome: "404 NOT_FOUND" },
    { route: "POST /notes", outcome: "409 COUPLE_MISMATCH", body: noteBody },
    { route: "GET /notes", outcome: "200" },
    {
      route: "POST /notes/scheduled",
      outcome: "409 COUPLE_MISMATCH",
      body: { ...noteBody, deliverAt: new Date().toISOString() },
    },
    { route: "GET /notes/scheduled", outcome: "200" },
    { route: "GET /canvas", outcome: "200" },
    { route: "GET /canvas/status", outcome: "200" },
    { route: "POST /canvas/operations", outcome: "409 COUPLE_MISMATCH", body: canvasBody },
    { route: "POST /canvas/clear", outcome: "204", body: { elementIds: [noteBody.id] } },
    { route: "POST /canvas/invitation", outcome: "204" },
    { route: "GET /notes/latest", outcome: "200" },
    { route: "GET /notes/:id", outcome: "404 NOT_FOUND" },
    { route: "PATCH /notes/:id", outcome: "404 NOT_FOUND", body: { liked: true } },
    { route: "DELETE /notes/:id", outcome: "404 NOT_FOUND" },
    { route: "GET /plant", outcome: "200" },
    { route: "PUT /plant", outcome: "200", body: { name: "Changed" } },
    { route: "GET /milestones", outcome: "200" },
    { route: "POST /milestones", outcome: "404 NOT_FOUND", body: milestoneBody },
    { route: "PUT /milestones/:id", outcome: "404 NOT_FOUND", body: createMilestoneBody() },
    { route: "PUT /milestones/:id/widget", outcome: "404 NOT_FOUND" },
    { route: "DELETE /milestones/:id", outcome: "404 NOT_FOUND" },
    { route: "GET /export", outcome: "200" },
  ].map((entry) => ({ ...entry, needsCouple: true })),
];

function expandRoute(route) {
  return route
    .replace(":key", noteBody.renderKey)
    .replace(":id", route.includes("/notes") ? noteBody.id : milestoneBody.id);
}

function readCoupleState() {
  return Promise.all(
    ["GET /me", "GET /notes", "GET /plant", "GET /milestones"].map((route) => callApi(partner, route)),
  );
}

it("lists every mounted route in the authorisation table", () => {
  expect(listMountedRoutes(server)).toEqual(new Set([...PUBLIC_ROUTES, ...PRIVATE_ROUTES.map(({ route }) => route)]));
});

const unpaired = await createAccount(server);
const partnerWidget = await createWidgetToken(partner);
const partnerPush = await registerPushToken(partner);

describe.each(PRIVATE_ROUTES)("$route", ({ route, outcome, body, headers, needsCouple, needsWidgetToken }) => {
  it("refuses a missing token, an unknown token and a token of another scope", async () => {
    const tokens = [undefined, "unknown", partnerPush.token, (needsWidgetToken ? partner : partnerWidget).token];
    for (const token of tokens) {
      expect(await getOutcome({ url: server.url, token }, expandRoute(route), body, headers)).toBe("401 UNAUTHORIZED");
    }
  });

  it("neither reveals nor changes the data of another couple", async () => {
    const [nonMember] = await createCouple(server);
    const expectedState = await readCoupleState();
    const caller = needsWidgetToken ? await createWidgetToken(nonMember) : nonMember;

    const response = await sendRequest(caller, expandRoute(route), body, headers);

    expect(formatOutcome(response)).toBe(outcome);
    const responseText = Buffer.isBuffer(response.body) ? String(response.body) : JSON.stringify(response.body);
    for (const secret of [PRIVATE_TEXT, owner.coupleId, noteBody.id]) expect(responseText).not.toContain(secret);
    expect(await readCoupleState()).toEqual(expectedState);
  });

  if (needsCouple) {
    it("refuses an unpaired user", async () => {
      expect(await getOutcome(unpaired, expandRoute(route), body, headers)).toBe("409 NOT_PAIRED");
    });
  }
});
