import { findInvitation } from "@/services/account/invitation-links";
import { type ReadableStore, Store, type Unsubscribe } from "@/services/async/Store";
import { reportUnexpectedError } from "@/services/errors/errors";
import type { InvitationService } from "@/services/invitations/InvitationService";
import type { Links } from "@/services/platform";

/** The only consumer of the platform's links. It stores an invitation, and holds any other link until it can open. */
export class LinkRouter {
  private readonly pendingUrl = new Store<string | null>(null);

  constructor(
    private readonly links: Links,
    private readonly invitations: InvitationService,
    private readonly isLocked: ReadableStore<boolean>,
  ) {}

  /** Call it while the interface is mounted, after the stored state is restored. */
  startRouting(): Unsubscribe {
    return this.links.subscribe((url) => {
      const invitation = findInvitation(url);
      if (invitation) this.invitations.receiveInvitation(invitation).catch(reportUnexpectedError);
      else this.pendingUrl.setValue(url);
    });
  }

  /** `listener` receives the latest link that is no invitation, once, and only while the app is unlocked. */
  subscribe(listener: (url: string) => void): Unsubscribe {
    const deliverUrl = (): void => {
      const url = this.pendingUrl.getValue();
      if (url === null || this.isLocked.getValue()) return;
      this.pendingUrl.setValue(null);
      listener(url);
    };
    const subscriptions = [this.pendingUrl.subscribe(deliverUrl), this.isLocked.subscribe(deliverUrl)];
    // The subscriber's navigator is not ready until the effects of the current commit have run.
    const timer = setTimeout(deliverUrl, 0);
    return () => {
      clearTimeout(timer);
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }
}
