import {
  API_LEVEL,
  createAccountSchema,
  deviceFieldsSchema,
  formatRecoveryKey,
  recoverAccountSchema,
  RECOVERY_KEY_LENGTH,
  SERVICE_NAME,
  setPushTokenSchema,
  signInSchema,
  updateUserSchema,
} from "@lovesprig/core";
import { randomUUID } from "node:crypto";

import { throwApiError } from "@/test/fakes/InMemoryDatabase";

import { createCode, type PublicRequest, type RouteResult, type SessionRoutes } from "./route-support";

const EMPTY_ZIP_BYTES = Uint8Array.from([0x50, 0x4b, 5, 6, ...Array<number>(18).fill(0)]);

/** Any credential is accepted: a username always gives the same user. */
export const PUBLIC_ROUTES: Record<string, (request: PublicRequest) => RouteResult> = {
  "GET /health": () => [200, { service: SERVICE_NAME, apiLevel: API_LEVEL }],
  "POST /auth/session": ({ database, body }) => [
    200,
    database.createSession(
      database.findOrCreateUser(signInSchema.parse(body).username),
      deviceFieldsSchema.parse(body).deviceName,
    ),
  ],
  "POST /auth/recovery": ({ database, body }) => {
    const user = database.findOrCreateUser(recoverAccountSchema.parse(body).username);
    database.revokeSessions(user);
    return [200, database.createSession(user, deviceFieldsSchema.parse(body).deviceName)];
  },
  "POST /auth/account": ({ database, body }) => {
    const { username, displayName, timeZone } = createAccountSchema.parse(body);
    if (database.usersByUsername.has(username)) throwApiError("USERNAME_TAKEN");
    const user = Object.assign(database.findOrCreateUser(username), { displayName, timeZone });
    const session = database.createSession(user, deviceFieldsSchema.parse(body).deviceName);
    return [201, { ...session, recoveryKey: formatRecoveryKey(createCode(RECOVERY_KEY_LENGTH)) }];
  },
};

export const ACCOUNT_ROUTES: SessionRoutes = {
  "DELETE /auth/session": ({ database, token }) => database.revokeSession(token, "signedOut"),
  "GET /me": ({ database, user }) => [
    200,
    {
      user,
      couple: user.coupleId ? database.getCouple(user) : null,
      apiLevel: API_LEVEL,
      endedCoupleId: database.endedCoupleIdByUser.get(user) ?? null,
    },
  ],
  "PATCH /me": ({ database, user, body }) => {
    Object.assign(user, updateUserSchema.parse(body));
    database.publishToCouple(user, { type: "couple.updated" });
    return [200, { user }];
  },
  "PUT /me/password": ({ database, user, token }) => database.revokeSessions(user, "passwordChanged", token),
  "POST /me/recovery-key": () => [201, { recoveryKey: formatRecoveryKey(createCode(RECOVERY_KEY_LENGTH)) }],
  "GET /me/sessions": ({ database, user, token }) => {
    const sessions = [...database.sessionsByToken]
      .filter(([, session]) => session.user === user)
      .map(([sessionToken, { id, deviceName, createdAt }]) => ({
        id,
        deviceName,
        createdAt,
        lastUsedAt: createdAt,
        isCurrent: sessionToken === token,
      }));
    return [200, { sessions: sessions.reverse().sort((a, b) => Number(b.isCurrent) - Number(a.isCurrent)) }];
  },
  "DELETE /me/sessions/:id": ({ database, user, id }) => {
    const entry = [...database.sessionsByToken].find(([, session]) => session.user === user && session.id === id);
    database.revokeSession(entry?.[0] ?? throwApiError("NOT_FOUND"), "signedOut");
  },
  "PUT /me/push-token": ({ database, token, body }) =>
    void Object.assign(database.sessionsByToken.get(token)!, setPushTokenSchema.parse(body)),
  "POST /me/widget-token": () => [201, { widgetToken: randomUUID() }],
  "DELETE /account": ({ database, user }) => {
    database.dissolveCouple(user);
    database.revokeSessions(user, "accountDeleted");
    database.usersByUsername.delete(user.username);
  },
  "GET /export": () => [200, EMPTY_ZIP_BYTES],
};
