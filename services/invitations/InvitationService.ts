import { INVITE_TTL_MS } from "@lovesprig/core";

import type { AccountService, ServerChangeResult } from "@/services/account/AccountService";
import type { Invitation } from "@/services/account/invitation-links";
import type { ServiceContext } from "@/services/context/service-context";
import type { CoupleService } from "@/services/couple/CoupleService";
import type { ReceivedInvitation } from "@/services/storage/received-invitation";

/** Takes a partner's invitation from its link to the pairing. Nothing is sent before `acceptInvitation`. */
export class InvitationService {
  private isJoining = false;

  constructor(
    private readonly context: Pick<ServiceContext, "platform" | "session" | "serverUrl" | "receivedInvitation">,
    private readonly account: AccountService,
    private readonly couple: CoupleService,
  ) {}

  receiveInvitation(invitation: Invitation): Promise<void> {
    return this.storeInvitation(invitation, false);
  }

  /** Its code has expired by then, so it no longer applies to whoever signs in next. */
  isExpired({ receivedAt }: ReceivedInvitation): boolean {
    return this.context.platform.clock.getNow().getTime() - Date.parse(receivedAt) >= INVITE_TTL_MS;
  }

  /** Switches to the invitation's server, which ends a session on another one. Any other result changes nothing. */
  async acceptInvitation(invitation: Invitation): Promise<ServerChangeResult> {
    const session = this.context.session.getValue();
    if (invitation.serverUrl !== (session?.serverUrl ?? this.context.serverUrl.getValue())) {
      const result = await this.account.changeServer(invitation.serverUrl);
      if (result !== "changed") return result;
      if (session) await this.account.signOut();
    }
    await this.storeInvitation(invitation, true);
    return "changed";
  }

  /** Has no effect unless the stored invitation is accepted and belongs to the session's server. */
  async redeemInvitation(): Promise<void> {
    const { receivedInvitation, session } = this.context;
    const invitation = receivedInvitation.getValue();
    if (!invitation?.isAccepted || invitation.serverUrl !== session.getValue()?.serverUrl) return;
    this.isJoining = true;
    try {
      await this.couple.joinCouple(invitation.code);
      await this.discardInvitation();
    } finally {
      this.isJoining = false;
    }
  }

  /** Call it for a paired user. Resolves to false when the invitation is the one that is being redeemed. */
  async discardUnusedInvitation(): Promise<boolean> {
    if (this.isJoining || !this.context.receivedInvitation.getValue()) return false;
    await this.discardInvitation();
    return true;
  }

  discardInvitation(): Promise<void> {
    return this.context.receivedInvitation.resetValue();
  }

  private storeInvitation({ code, serverUrl }: Invitation, isAccepted: boolean): Promise<void> {
    const receivedAt = this.context.platform.clock.getNow().toISOString();
    return this.context.receivedInvitation.updateValue(() => ({ code, serverUrl, receivedAt, isAccepted }));
  }
}
