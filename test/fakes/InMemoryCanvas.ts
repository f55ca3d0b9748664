import {
  applyCanvasOperations,
  CANVAS_INVITATION_INTERVAL_MS,
  findExceededLimit,
  measureElement,
  type CanvasChanges,
  type CanvasElement,
  type CanvasFrame,
  type CanvasOperation,
  type CanvasStatus,
  type RealtimeEvent,
  type User,
} from "@lovesprig/core";

type ElementRecord = CanvasElement & { revision: number; noteId?: string };
type Visit = { user: User; sendFrame: (frame: CanvasFrame) => void };

function serializeElement({ revision: _revision, noteId: _noteId, content, ...element }: ElementRecord): CanvasElement {
  return element.isClosed || !content ? element : { ...element, content };
}

function listUsage(elements: Map<string, CanvasElement>) {
  return [...elements.values()].flatMap(({ content, isClosed }) =>
    content && !isClosed ? measureElement(content) : [],
  );
}

/** One couple's shared canvas on the in-memory server. Tests also call it to act as the partner. */
export class InMemoryCanvas {
  private readonly records = new Map<string, ElementRecord>();
  private readonly visits = new Set<Visit>();
  private readonly seenMarkByUser = new Map<User, { revision: number; timeMs: number }>();
  private readonly invitationTimeMsByInviter = new Map<User, number>();
  private revision = 0;

  constructor(
    private readonly members: readonly User[],
    private readonly publishEvents: (members: readonly User[], ...events: RealtimeEvent[]) => void,
  ) {}

  getChanges(since = 0): CanvasChanges {
    const baseRevision = since > this.revision ? 0 : since;
    const elements = [...this.records.values()]
      .filter(({ revision }) => revision > baseRevision)
      .map(serializeElement)
      .filter(({ content }) => content || baseRevision > 0);
    return { baseRevision, revision: this.revision, elements };
  }

  getStatus(user: User): CanvasStatus {
    const partner = this.getPartner(user);
    const { revision = 0, timeMs = 0 } = this.seenMarkByUser.get(user) ?? {};
    const invitationTimeMs = this.getInvitationTimeMs(partner);
    return {
      isPartnerPresent: this.isPresent(partner),
      hasUnseenElements: this.getChanges().elements.some(
        ({ authorId, stackIndex, content }) => authorId === partner.id && stackIndex > revision && !content?.paper,
      ),
      invitedAt: invitationTimeMs > timeMs ? new Date(invitationTimeMs).toISOString() : null,
    };
  }

  /** Returns null if the canvas would exceed a limit. */
  applyOperations(user: User, operations: CanvasOperation[]): CanvasChanges | null {
    const { records, revision: baseRevision } = this;
    const elements = applyCanvasOperations(records, baseRevision, user.id, operations).filter(
      ({ id, isClosed }) => !isClosed || records.get(id)?.noteId,
    );
    const elementsById = new Map([...records.values(), ...elements].map((element) => [element.id, element]));
    if (findExceededLimit(listUsage(elementsById), listUsage(records))) return null;
    const changedElements = elements.map((element) => this.putElement(element, records.get(element.id)?.noteId));
    const changes = { baseRevision, revision: this.revision, elements: changedElements };
    if (elements.length > 0) this.announceChanges(user, { type: "changes", ...changes });
    return { ...changes, elements: changedElements.map(({ content: _content, ...element }) => element) };
  }

  /** Sends the elements as the note with `noteId`, or clears them without one. */
  closeElements(user: User, elementIds: string[], noteId?: string) {
    for (const id of elementIds) {
      const record = this.records.get(id);
      if (record?.isClosed && !noteId) continue;
      const element = record ?? { id, authorId: user.id, version: 0, stackIndex: this.revision + 1 };
      this.putElement({ ...element, isClosed: true }, noteId);
    }
    this.announceChanges(user);
  }

  findSentNoteId(elementIds: string[]) {
    const records = elementIds.map((id) => this.records.get(id));
    if (!records.every((record) => record?.noteId)) return undefined;
    return records.sort((left, right) => right!.revision - left!.revision)[0]?.noteId;
  }

  releaseElements(user: User, noteId: string, isCancelled: boolean) {
    const records = [...this.records.values()].filter((record) => record.noteId === noteId);
    for (const record of records) this.putElement({ ...record, isClosed: !isCancelled });
    if (records.length > 0) this.announceChanges(user);
  }

  invitePartner(user: User) {
    const partner = this.getPartner(user);
    this.markSeen(user);
    if (this.isPresent(partner) || this.getInvitationTimeMs(user) > 0) return;
    this.invitationTimeMsByInviter.set(user, Date.now());
    this.publishEvents([partner], { type: "canvas.invited" });
  }

  /** Returns a function that ends the visit. */
  startVisit(user: User, sendFrame: Visit["sendFrame"] = () => {}) {
    const visit = { user, sendFrame };
    this.visits.add(visit);
    this.markSeen(user);
    return () => void (this.visits.delete(visit) && this.markSeen(user));
  }

  relayFrame(sender: User, frame: CanvasFrame) {
    for (const { user, sendFrame } of this.visits) if (user !== sender) sendFrame(frame);
  }

  private getPartner(user: User) {
    return this.members.find((member) => member !== user)!;
  }

  private isPresent(user: User) {
    return [...this.visits].some((visit) => visit.user === user);
  }

  /** Returns 0 once the interval has passed. */
  private getInvitationTimeMs(inviter: User) {
    const timeMs = this.invitationTimeMsByInviter.get(inviter) ?? 0;
    return timeMs > Date.now() - CANVAS_INVITATION_INTERVAL_MS ? timeMs : 0;
  }

  private markSeen(user: User) {
    this.seenMarkByUser.set(user, { revision: this.revision, timeMs: Date.now() });
    this.publishEvents(this.members, { type: "canvas.updated" });
  }

  private putElement(element: CanvasElement, noteId?: string) {
    const record = { ...element, noteId, revision: ++this.revision };
    this.records.set(element.id, record);
    return serializeElement(record);
  }

  private announceChanges(author: User, partnerFrame?: CanvasFrame) {
    const revisionFrame = { type: "revision", revision: this.revision } as const;
    this.relayFrame(author, partnerFrame ?? revisionFrame);
    this.relayFrame(this.getPartner(author), revisionFrame);
    if (!this.isPresent(author)) this.publishEvents(this.members, { type: "canvas.updated" });
  }
}
