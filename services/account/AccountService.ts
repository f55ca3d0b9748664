import {
  type CreateAccountRequest,
  type RecoverAccountRequest,
  type SessionResponse,
  type SignInRequest,
  type UpdateUserRequest,
} from "@lovesprig/core";

import { ApiClient } from "@/services/api/ApiClient";
import { ApiError, hasErrorCode, reportUnexpectedError } from "@/services/api/errors";
import { parseServerUrl } from "@/services/api/server-url";
import type { ServiceContext } from "@/services/context";
import type { SyncService } from "@/services/sync/SyncService";

export type ServerChangeResult = "changed" | "invalid" | "insecure" | "unreachable";

/** The operations that change the account, or start or end a session or a pairing. */
export class AccountService {
  constructor(
    private readonly context: ServiceContext,
    private readonly sync: SyncService,
  ) {
    context.isSessionRevoked.subscribe(() => {
      if (context.isSessionRevoked.getValue()) this.handleRevocation().catch(reportUnexpectedError);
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

  async signIn(request: SignInRequest): Promise<void> {
    await this.startSession((api) => api.createSession(request));
  }

  async createAccount(fields: Omit<CreateAccountRequest, "timeZone">): Promise<void> {
    // The first sync reports the real zone; an unknown one must not prevent registration.
    await this.startSession((api) => api.createAccount({ ...fields, timeZone: "UTC" }));
  }

  async recoverAccount(request: RecoverAccountRequest): Promise<void> {
    await this.startSession((api) => api.recoverAccount(request));
  }

  /** The old key is void once the server responds, so the new one is stored until `confirmRecoveryKey`. */
  async replaceRecoveryKey(password: string): Promise<void> {
    const { recoveryKey } = await this.context.api.replaceRecoveryKey(password);
    await this.context.session.updateFields({ unconfirmedRecoveryKey: recoveryKey });
  }

  confirmRecoveryKey(): Promise<void> {
    return this.context.session.updateFields({ unconfirmedRecoveryKey: null });
  }

  /** Runs exclusively, so that consecutive changes apply in order and no earlier profile response overwrites them. */
  async updateUser(changes: UpdateUserRequest): Promise<void> {
    const { api, cache } = this.context;
    await this.sync.runExclusively(async () => {
      const { user } = await api.updateUser(changes);
      const { profile } = cache.getData();
      if (profile) await cache.updateData({ profile: { ...profile, user } });
    });
    void this.sync.applyEffects();
  }

  async joinCouple(code: string): Promise<void> {
    await this.context.api.redeemInvite(code);
    await this.sync.syncDevice();
  }

  /** Runs exclusively, so that the resulting `couple.dissolved` event is not taken for the partner's action. */
  dissolveCouple(): Promise<void> {
    const { api, cache } = this.context;
    return this.sync.runExclusively(async () => {
      await api.dissolveCouple();
      const user = cache.getData().profile?.user;
      if (user) await this.sync.applyProfile({ user: { ...user, coupleId: null }, couple: null });
    });
  }

  /** Deletes unsent notes and drafts too. Works offline: revocation on the server is not awaited. */
  async signOut(): Promise<void> {
    const session = this.context.session.getValue();
    await this.endSession(() => this.context.coupleScopes.switchScope(null));
    if (session) this.createClient(session.serverUrl, session.token).deleteSession().catch(reportUnexpectedError);
  }

  /** Uses a separate client, because a concurrent request's 401 cancels every request of the shared one. */
  async deleteAccount(): Promise<void> {
    const session = this.context.session.getValue();
    if (!session) return;
    await this.context.session.updateFields({ isDeletionPending: true });
    try {
      await this.createClient(session.serverUrl, session.token).deleteAccount();
    } catch (error) {
      const isAlreadyDeleted = session.isDeletionPending && hasErrorCode(error, "UNAUTHORIZED");
      if (error instanceof ApiError && error.status < 500)
        await this.context.session.updateFields({ isDeletionPending: isAlreadyDeleted });
      if (!isAlreadyDeleted) throw error;
    }
    await this.completeDeletion();
  }

  private async completeDeletion(): Promise<void> {
    await this.endSession(() => this.context.coupleScopes.switchScope(null));
    this.context.isSessionRevoked.setValue(false);
  }

  private handleRevocation(): Promise<void> {
    const { session, coupleScopes } = this.context;
    return session.getValue()?.isDeletionPending
      ? this.completeDeletion()
      : this.endSession(() => coupleScopes.suspendScope());
  }

  private createClient(serverUrl: string | null, token: string | null): ApiClient {
    return new ApiClient({
      fetch: this.context.platform.fetch,
      getEndpoint: () => (serverUrl ? { serverUrl, token } : null),
    });
  }

  private async startSession(
    authenticate: (api: ApiClient) => Promise<SessionResponse & { recoveryKey?: string }>,
  ): Promise<void> {
    const { session, isSessionRevoked, restoreState } = this.context;
    await restoreState();
    const serverUrl = this.context.serverUrl.getValue() ?? "";
    const { token, user, recoveryKey = null } = await authenticate(this.createClient(serverUrl, null));
    if (session.getValue()) await this.signOut();
    await this.sync.runExclusively(async () => {
      isSessionRevoked.setValue(false);
      this.sync.hasFailed.setValue(false);
      await session.updateValue(() => ({
        serverUrl,
        userId: user.id,
        token,
        pushToken: null,
        widgetToken: null,
        unconfirmedRecoveryKey: recoveryKey,
        isDeletionPending: false,
      }));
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
      await preferences.resetValue();
    });
    await this.sync.applyEffects();
  }
}
