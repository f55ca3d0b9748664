import {
  accountResponseSchema,
  profileSchema,
  sessionResponseSchema,
  userSchema,
  type AccountResponse,
  type ChangePasswordRequest,
  type CreateAccountRequest,
  type Profile,
  type RecoverAccountRequest,
  type SessionResponse,
  type SignInRequest,
  type UpdateUserRequest,
  type User,
} from "@lovesprig/core";
import { z } from "zod";

import type { HttpClient } from "./HttpClient";

const userResponseSchema = z.object({ user: userSchema });
const recoveryKeyResponseSchema = z.object({ recoveryKey: z.string() });
const widgetTokenResponseSchema = z.object({ widgetToken: z.string() });

export class AccountApi {
  constructor(private readonly http: HttpClient) {}

  createAccount(json: CreateAccountRequest): Promise<AccountResponse> {
    return this.http.fetchJson(accountResponseSchema, "POST", "/auth/account", { json });
  }

  createSession(json: SignInRequest): Promise<SessionResponse> {
    return this.http.fetchJson(sessionResponseSchema, "POST", "/auth/session", { json });
  }

  recoverAccount(json: RecoverAccountRequest): Promise<SessionResponse> {
    return this.http.fetchJson(sessionResponseSchema, "POST", "/auth/recovery", { json });
  }

  deleteSession(): Promise<void> {
    return this.http.sendRequest("DELETE", "/auth/session");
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
