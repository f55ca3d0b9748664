import {
  accountResponseSchema,
  deviceSessionSchema,
  profileSchema,
  sessionResponseSchema,
  userSchema,
  type AccountResponse,
  type ChangePasswordRequest,
  type CreateAccountRequest,
  type DeviceFields,
  type DeviceSession,
  type Profile,
  type RecoverAccountRequest,
  type SessionResponse,
  type SignInRequest,
  type UpdateUserRequest,
  type User,
} from "@lovesprig/core";
import * as z from "zod";

import type { HttpClient } from "./HttpClient";

const userResponseSchema = z.object({ user: userSchema });
const recoveryKeyResponseSchema = z.object({ recoveryKey: z.string() });
const sessionsResponseSchema = z.object({ sessions: z.array(deviceSessionSchema) });
const widgetTokenResponseSchema = z.object({ widgetToken: z.string() });

export class AccountApi {
  constructor(private readonly http: HttpClient) {}

  createAccount(json: CreateAccountRequest & DeviceFields): Promise<AccountResponse> {
    return this.http.fetchJson(accountResponseSchema, "POST", "/auth/account", { json });
  }

  createSession(json: SignInRequest & DeviceFields): Promise<SessionResponse> {
    return this.http.fetchJson(sessionResponseSchema, "POST", "/auth/session", { json });
  }

  recoverAccount(json: RecoverAccountRequest & DeviceFields): Promise<SessionResponse> {
    return this.http.fetchJson(sessionResponseSchema, "POST", "/auth/recovery", { json });
  }

  deleteSession(): Promise<void> {
    return this.http.sendRequest("DELETE", "/auth/session");
  }

  listSessions(): Promise<{ sessions: DeviceSession[] }> {
    return this.http.fetchJson(sessionsResponseSchema, "GET", "/me/sessions", { apiLevel: 2 });
  }

  revokeSession(sessionId: string): Promise<void> {
    return this.http.sendRequest("DELETE", `/me/sessions/${sessionId}`, { apiLevel: 2 });
  }

  getProfile(): Promise<Profile> {
    return this.http.fetchJson(profileSchema, "GET", "/me");
  }

  updateUser(json: UpdateUserRequest): Promise<{ user: User }> {
    return this.http.fetchJson(userResponseSchema, "PATCH", "/me", { json });
  }

  changePassword(json: ChangePasswordRequest): Promise<void> {
    return this.http.sendRequest("PUT", "/me/password", { json });
  }

  replaceRecoveryKey(password: string): Promise<{ recoveryKey: string }> {
    return this.http.fetchJson(recoveryKeyResponseSchema, "POST", "/me/recovery-key", { json: { password } });
  }

  setPushToken(pushToken: string | null): Promise<void> {
    return this.http.sendRequest("PUT", "/me/push-token", { json: { pushToken } });
  }

  createWidgetToken(): Promise<{ widgetToken: string }> {
    return this.http.fetchJson(widgetTokenResponseSchema, "POST", "/me/widget-token");
  }

  deleteAccount(): Promise<void> {
    return this.http.sendRequest("DELETE", "/account");
  }
}
