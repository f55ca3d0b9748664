import { canvasFrameSchema, REALTIME_HEARTBEAT_INTERVAL_MS, type TouchFrame } from "@lovesprig/core";

import type { CanvasApi } from "@/services/api/CanvasApi";
import { Store, type Unsubscribe } from "@/services/async/Store";
import type { EditorDependencies } from "@/services/editor/NoteEditor";
import { reportUnexpectedError } from "@/services/errors/errors";
import type { Platform, SocketAddress } from "@/services/platform";
import { openReconnectingSocket, type SocketPlatform } from "@/services/realtime/reconnecting-socket";

import type { CanvasReplica } from "./CanvasReplica";
import { PartnerInk } from "./PartnerInk";
import { SharedDocument } from "./SharedDocument";
import { SharedEditor } from "./SharedEditor";
import { SharedTouch } from "./SharedTouch";
import { decodePoint, encodePoint, sendTouches } from "./touch-frames";

type SessionDependencies = EditorDependencies & {
  api: Pick<CanvasApi, "invitePartner">;
  platform: SocketPlatform & Pick<Platform, "createUuid">;
  address: SocketAddress;
};

/** One opening of the shared canvas: its editor, and everything that is live. */
export class CanvasSession {
  readonly editor: SharedEditor;
  readonly partnerInk: PartnerInk;
  readonly sharedTouch: SharedTouch;
  /** True once the socket is open and the canvas is current. */
  readonly isConnected = new Store(false);

  private readonly document: SharedDocument;
  private hasInvited = false;

  constructor(
    readonly replica: CanvasReplica,
    private readonly dependencies: SessionDependencies,
  ) {
    this.document = new SharedDocument(replica, dependencies.platform.createUuid);
    this.editor = new SharedEditor(this.document, replica, dependencies);
    this.partnerInk = new PartnerInk((elementId) => replica.elements.getValue().some(({ id }) => id === elementId));
    this.sharedTouch = new SharedTouch(this.editor.ink, this.partnerInk.position);
  }

  /** Makes the user present until the returned function is called. */
  joinCanvas(): Unsubscribe {
    const { editor, replica, partnerInk, sharedTouch } = this;
    const { platform, address } = this.dependencies;
    let isSocketReady = false;
    const socket = openReconnectingSocket(platform, {
      address,
      heartbeatIntervalMs: REALTIME_HEARTBEAT_INTERVAL_MS,
      onReady: () => {
        isSocketReady = true;
        void this.catchUp().then(() => this.isConnected.setValue(isSocketReady));
      },
      onEvent: (frame) => this.handleFrame(frame),
      // This also keeps the canvas current where WebSockets are blocked.
      onRefusal: () => void this.catchUp(),
      onDisconnect: () => {
        isSocketReady = false;
        this.isConnected.setValue(false);
        partnerInk.clearLines();
      },
    });
    const sendFrame = (frame: TouchFrame): void => socket.send(JSON.stringify(frame));
    const unsubscribers = [
      editor.observeCanvas(),
      replica.elements.subscribe(() => partnerInk.removeArrivedLines()),
      sendTouches(editor.ink, () => this.document.lastEditedId, sendFrame),
      sharedTouch.observeFingers((position) => sendFrame({ type: "heart", point: encodePoint(position) })),
    ];
    return () => {
      editor.finishInteraction();
      socket.close();
      for (const unsubscribe of unsubscribers) unsubscribe();
      void replica.saveRecord();
    };
  }

  private async catchUp(): Promise<void> {
    if (!this.hasInvited)
      this.dependencies.api.invitePartner().then(() => (this.hasInvited = true), reportUnexpectedError);
    await this.replica.reloadElements();
  }

  private handleFrame(data: unknown): void {
    const frame = canvasFrameSchema.safeParse(data).data;
    if (!frame) return;
    if (Array.isArray(frame)) this.partnerInk.receiveFrame(frame);
    else if (frame.type === "changes" || frame.type === "revision") this.replica.receiveChanges(frame);
    else if (frame.type === "heart") this.sharedTouch.showHeart(decodePoint(frame.point));
    else this.partnerInk.receiveFrame(frame);
  }
}
