import {
  deviceFieldsSchema,
  healthSchema,
  type ChangePasswordRequest,
  type CreateAccountRequest,
  type DeviceFields,
  type DeviceSession,
  type RecoverAccountRequest,
  type SessionEndReason,
  type SessionResponse,
  type SignInRequest,
  type UpdateUserRequest,
} from "@lovesprig/core";

import { ApiClient } from "@/services/api/ApiClient";
import { parseServerUrl } from "@/services/api/server-url";
import { RetryingTask } from "@/services/async/RetryingTask";
import type { ServiceContext } from "@/services/context/service-context";
import { ApiError, hasErrorCode, reportUnexpectedError } from "@/services/errors/errors";
import { getSignedOutPreferences } from "@/services/storage/preferences";
import type { SyncService } from "@/services/sync/SyncService";

/** A keychain item holds about 2 KB. */
const MAX_PENDING_REVOCATION_COUNT = 10;

export type ServerChangeResult = "changed" | "invalid" | "insecure" | "unreachable";

/** The operations that change the account, or start or end a session. */
export class AccountService {
  /** Revokes the tokens of the sessions that were signed out on this device. */
  readonly revocationTask = new RetryingTask(() => this.sendRevocations());

  constructor(
    private readonly context: Omit<
      ServiceContext,
      "queryClient" | "endedCoupleIds" | "widgetSnapshot" | "reportTimeZone"
    >,
    private readonly sync: SyncService,
  ) {
    context.sessionError.subscribe(() => {
      const error = context.sessionError.getValue();
      if (error) this.handleRevocation(error.reason ?? "unknown").catch(reportUnexpectedError);
    });
  }

  /** Stores the typed address if a Lovesprig server answers there. */
  async changeServer(input: string): Promise<ServerChangeResult> {
    const { platform } = this.context;
    const serverUrl = parseServerUrl(input);
    if (!serverUrl) return "invalid";
    if (serverUrl.startsWith("http:") && !platform.allowsHttpServer) return "insecure";
    if (!(await this.createClient(serverUrl, null).checkHealth())) return "unreachable";
    await this.context.serverUrl.updateValue(() => serverUrl);
    return "changed";
  }

  /** For use before sign-in. Afterwards, the profile has the level. */
  async fetchApiLevel(serverUrl: string | null): Promise<number> {
    return (await this.createClient(serverUrl, null).fetchJson(healthSchema, "GET", "/health")).apiLevel;
  }

  async signIn(request: SignInRequest): Promise<void> {
    await this.startSession((api, device) => api.account.createSession({ ...request, ...device }));
  }

  async createAccount(fields: Omit<CreateAccountRequest, "timeZone">): Promise<void> {
    // The first sync reports the real zone; an unknown one must not prevent registration.
    await this.startSession((api, device) => api.account.createAccount({ ...fields, ...device, timeZone: "UTC" }));
  }

  async recoverAccount(request: RecoverAccountRequest): Promise<void> {
    await this.startSession((api, device) => api.account.recoverAccount({ ...request, ...device }));
  }

  changePassword(request: ChangePasswordRequest): Promise<void> {
    return this.context.api.account.changePassword(request);
  }

  /** The old key is void once the server responds, so the new one is stored until `confirmRecoveryKey`. */
  async replaceRecoveryKey(password: string): Promise<void> {
    const { recoveryKey } = await this.context.api.account.replaceRecoveryKey(password);
    await this.context.session.updateFields({ unconfirmedRecoveryKey: recoveryKey });
  }

  confirmRecoveryKey(): Promise<void> {
    return this.context.session.updateFields({ unconfirmedRecoveryKey: null });
  }

  async listSessions(): Promise<DeviceSession[]> {
    return (await this.context.api.account.listSessions()).sessions;
  }

  /** Signs out another device. A session that has already ended is not an error. */
  async revokeSession(sessionId: string): Promise<void> {
    await this.context.api.account.revokeSession(sessionId).catch((error: unknown) => {
      if (!hasErrorCode(error, "NOT_FOUND")) throw error;
    });
  }

  /** Runs exclusively, so that consecutive changes apply in order and no earlier profile response overwrites them. */
  async updateUser(changes: UpdateUserRequest): Promise<void> {
    const { api, cache } = this.context;
    await this.sync.runExclusively(async () => {
      const { user } = await api.account.updateUser(changes);
      const { profile } = cache.getData();
      if (profile) await cache.updateData({ profile: { ...profile, user } });
    });
    void this.sync.applyEffects();
  }

  /** Deletes unsent notes and drafts too. Works offline: the token is revoked at the next connection. */
  async signOut(): Promise<void> {
    const { session, pendingRevocations, coupleScopes } = this.context;
    const activeSession = session.getValue();
    if (activeSession) {
      const { serverUrl, token } = activeSession;
      await pendingRevocations.updateValue((endpoints) =>
        [...endpoints, { serverUrl, token }].slice(-MAX_PENDING_REVOCATION_COUNT),
      );
    }
    await this.endSession(() => coupleScopes.switchScope(null));
    void this.revocationTask.requestRun();
  }

  /** Uses a separate client, because a concurrent request's 401 cancels every request of the shared one. */
  async deleteAccount(): Promise<void> {
    const session = this.context.session.getValue();
    if (!session) return;
    await this.createClient(session.serverUrl, session.token)
      .account.deleteAccount()
      .catch((error: unknown) => {
        // The response to an earlier attempt was lost.
        if (!(error instanceof ApiError && error.reason === "accountDeleted")) throw error;
      });
    await this.handleRevocation("accountDeleted");
    await this.context.sessionEndReason.resetValue();
  }

  /** Unsent notes and drafts are kept for the next sign-in, unless there can be none. */
  private async handleRevocation(reason: SessionEndReason | "unknown"): Promise<void> {
    const { sessionEndReason, coupleScopes, reminderLog } = this.context;
    const isDeleted = reason === "accountDeleted";
    await Promise.all([
      sessionEndReason.updateValue(() => reason),
      this.endSession(() => (isDeleted ? coupleScopes.switchScope(null) : coupleScopes.suspendScope())),
    ]);
    if (isDeleted) await reminderLog.resetValue();
  }

  private async sendRevocations(): Promise<void> {
    const { pendingRevocations, restoreState } = this.context;
    await restoreState();
    await Promise.all(
      pendingRevocations.getValue().map(async ({ serverUrl, token }) => {
        await this.createClient(serverUrl, token)
          .account.deleteSession()
          .catch((error: unknown) => {
            if (!hasErrorCode(error, "UNAUTHORIZED")) throw error;
          });
        await pendingRevocations.updateValue((endpoints) => endpoints.filter((endpoint) => endpoint.token !== token));
      }),
    );
  }

  private createClient(serverUrl: string | null, token: string | null): ApiClient {
    return new ApiClient({
      fetch: this.context.platform.fetch,
      getEndpoint: () => (serverUrl ? { serverUrl, token } : null),
    });
  }

  private async startSession(
    authenticate: (api: ApiClient, device: DeviceFields) => Promise<SessionResponse & { recoveryKey?: string }>,
  ): Promise<void> {
    const { session, sessionError, sessionEndReason, restoreState } = this.context;
    await restoreState();
    const serverUrl = this.context.serverUrl.getValue() ?? "";
    // An invalid model name must not prevent sign-in.
    const device = deviceFieldsSchema.catch({}).parse({ deviceName: this.context.platform.deviceName });
    const { token, user, recoveryKey = null } = await authenticate(this.createClient(serverUrl, null), device);
    if (session.getValue()) await this.signOut();
    await this.sync.runExclusively(async () => {
      sessionError.setValue(null);
      this.sync.hasFailed.setValue(false);
      await session.updateValue(() => ({
        serverUrl,
        userId: user.id,
        token,
        pushToken: null,
        widgetToken: null,
        unconfirmedRecoveryKey: recoveryKey,
      }));
      await sessionEndReason.resetValue();
    });
    await this.sync.syncDevice();
  }

  private async endSession(releaseScope: () => Promise<void>): Promise<void> {
    const { api, session, cache, preferences } = this.context;
    // The first cancellation frees the sync queue; the second drops requests that started while waiting for it.
    api.cancelRequests();
    await this.sync.runExclusively(async () => {
      await releaseScope();
      await session.resetValue();
      api.cancelRequests();
      await cache.resetData(null);
      await preferences.updateValue(getSignedOutPreferences);
    });
    await this.sync.applyEffects();
  }
}
