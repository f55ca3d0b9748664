import {
  applyNote,
  createEmptyContent,
  createStoredPlant,
  ERROR_STATUS_BY_CODE,
  evaluatePlant,
  FIXED_ERROR_MESSAGES,
  FREE_WIDGET_STYLE,
  getContentVersion,
  getFreeHistoryStart,
  getUtcOffsetMinutes,
  INITIAL_REACTION_STATE,
  isDeliveryDue,
  isPremiumActive,
  isTombstone,
  pickContentSummary,
  type Couple,
  type CreateNoteRequest,
  type ErrorCode,
  type Invite,
  type Milestone,
  type Note,
  type Offer,
  type RealtimeEvent,
  type ScheduledNote,
  type SessionEndReason,
  type StoredPlant,
  type Stroke,
  type Subscription,
  type Tombstone,
  type User,
  type WidgetStyle,
} from "@lovesprig/core";
import { randomUUID } from "node:crypto";

import { ApiError } from "@/services/errors/errors";
import type { Bytes } from "@/services/platform";

import { InMemoryCanvas } from "./InMemoryCanvas";

export type NoteRecord = { note: Note | Tombstone; senderId: string; strokes: Stroke[]; revision: number };

type NoteFields = Partial<CreateNoteRequest & Pick<Note, "createdAt">>;
export type CoupleRecord = {
  id: string;
  members: [User, User];
  createdAt: string;
  widgetStyle: WidgetStyle;
  revision: number;
  plant: StoredPlant;
  /** In creation order. */
  notes: Map<string, NoteRecord>;
  scheduledNotes: Map<string, { note: ScheduledNote; sender: User; fields: NoteFields }>;
  milestones: Map<string, Milestone>;
  canvas: InMemoryCanvas;
};

export function throwApiError(code: ErrorCode, message: string = code): never {
  const messages: Partial<Record<ErrorCode, string>> = FIXED_ERROR_MESSAGES;
  throw new ApiError(ERROR_STATUS_BY_CODE[code], { code, message: messages[code] ?? message });
}

/** The state and domain operations of the in-memory server. Tests also call these to act as the partner. */
export class InMemoryDatabase {
  readonly usersByUsername = new Map<string, User>();
  readonly sessionsByToken = new Map<
    string,
    { id: string; user: User; deviceName: string | null; createdAt: string; pushToken: string | null }
  >();
  readonly endReasonByToken = new Map<string, SessionEndReason>();
  readonly endedCoupleIdByUser = new Map<User, string>();
  readonly cancelledNoteIds = new Set<string>();
  readonly invitesByCreator = new Map<User, Invite>();
  readonly mediaByKey = new Map<string, { bytes: Bytes; coupleId: string; isClaimed: boolean }>();
  readonly subscriptionsByUserId = new Map<string, Subscription>();
  offer: Offer | null = { priceLabel: "$2.99 a month", checkoutUrl: "https://billing.example/checkout" };
  private readonly couplesById = new Map<string, CoupleRecord>();

  constructor(readonly publishEvents: (members: readonly User[], ...events: RealtimeEvent[]) => void) {}

  findOrCreateUser(username: string): User {
    const user = this.usersByUsername.get(username) ?? {
      id: randomUUID(),
      username,
      displayName: username.charAt(0).toUpperCase() + username.slice(1),
      timeZone: "UTC",
      coupleId: null,
      notifyNotes: true,
      notifyDates: true,
      notifyPlant: true,
      createdAt: new Date().toISOString(),
    };
    this.usersByUsername.set(username, user);
    return user;
  }

  createSession(user: User, deviceName: string | null = null) {
    const token = randomUUID();
    const createdAt = new Date().toISOString();
    this.sessionsByToken.set(token, { id: randomUUID(), user, deviceName, createdAt, pushToken: null });
    return { token, user };
  }

  revokeSession(token: string, reason: SessionEndReason) {
    this.sessionsByToken.delete(token);
    this.endReasonByToken.set(token, reason);
  }

  revokeSessions(user: User, reason: SessionEndReason = "passwordChanged", retainedToken?: string) {
    for (const [token, session] of this.sessionsByToken) {
      if (session.user === user && token !== retainedToken) this.revokeSession(token, reason);
    }
  }

  createCouple(...members: [User, User]) {
    const id = randomUUID();
    const now = new Date();
    this.couplesById.set(id, {
      id,
      members,
      createdAt: now.toISOString(),
      widgetStyle: FREE_WIDGET_STYLE,
      revision: 0,
      plant: createStoredPlant(now),
      notes: new Map(),
      scheduledNotes: new Map(),
      milestones: new Map(),
      canvas: new InMemoryCanvas(members, this.publishEvents),
    });
    for (const member of members) {
      member.coupleId = id;
      this.invitesByCreator.delete(member);
    }
    this.publishEvents(members, { type: "couple.created" });
  }

  dissolveCouple(user: User) {
    if (!user.coupleId) return;
    const { id, members } = this.getCoupleRecord(user);
    for (const member of members) {
      member.coupleId = null;
      this.endedCoupleIdByUser.set(member, id);
    }
    this.publishEvents(members, { type: "couple.dissolved" });
  }

  getCoupleRecord(user: User): CoupleRecord {
    return this.couplesById.get(user.coupleId ?? "") ?? throwApiError("NOT_PAIRED");
  }

  getPartner(user: User): User {
    const [first, second] = this.getCoupleRecord(user).members;
    return first === user ? second : first;
  }

  getCouple(user: User): Couple {
    const { id, members, createdAt, widgetStyle } = this.getCoupleRecord(user);
    const { id: partnerId, displayName, timeZone } = this.getPartner(user);
    const getPremiumUntil = (member: User) => this.getActiveSubscription(member.id)?.premiumUntil ?? "";
    const payer = members
      .filter(getPremiumUntil)
      .sort((left, right) => getPremiumUntil(right).localeCompare(getPremiumUntil(left)))[0];
    const partnerSubscription = this.getActiveSubscription(partnerId);
    return {
      id,
      createdAt,
      memberIds: [members[0].id, members[1].id],
      partner: { id: partnerId, displayName, timeZone, utcOffsetMinutes: getUtcOffsetMinutes(new Date(), timeZone) },
      premiumUntil: payer ? getPremiumUntil(payer) : null,
      premiumPayerId: payer?.id ?? null,
      partnerSubscription: partnerSubscription && {
        premiumUntil: partnerSubscription.premiumUntil,
        willRenew: partnerSubscription.willRenew,
      },
      widgetStyle: payer ? widgetStyle : FREE_WIDGET_STYLE,
      status: "active",
    };
  }

  publishToCouple(user: User, ...events: RealtimeEvent[]) {
    if (user.coupleId) this.publishEvents(this.getCoupleRecord(user).members, ...events);
  }

  getActiveSubscription(userId: string) {
    const subscription = this.subscriptionsByUserId.get(userId);
    return subscription && isPremiumActive(subscription.premiumUntil, new Date()) ? subscription : null;
  }

  setSubscription(user: User, premiumUntil: string, willRenew = true) {
    this.subscriptionsByUserId.set(user.id, { premiumUntil, willRenew, manageUrl: "https://billing.example/manage" });
    this.publishToCouple(user, { type: "couple.updated" });
  }

  getPlant(user: User) {
    return evaluatePlant(this.getCoupleRecord(user).plant, new Date());
  }

  storeMedia(user: User, bytes: Bytes) {
    const key = randomUUID();
    this.mediaByKey.set(key, { bytes, coupleId: this.getCoupleRecord(user).id, isClaimed: false });
    return key;
  }

  /** Missing fields describe a small drawing. */
  private buildNote(sender: User, fields: NoteFields) {
    const couple = this.getCoupleRecord(sender);
    const {
      id = randomUUID(),
      strokes = [{ color: "#E5322D", width: 12, points: [[0.5, 0.5]] }],
      sentAt,
      replyToId = null,
      canvasElementIds,
      ...overrides
    } = fields;
    const content = { ...createEmptyContent("drawing"), ...overrides, strokes };
    const note: Note = {
      ...pickContentSummary(content),
      contentVersion: getContentVersion(content),
      id,
      coupleId: couple.id,
      senderId: sender.id,

      imageKey: null,
      renderKey: fields.renderKey ?? this.storeMedia(sender, new Uint8Array(Buffer.from(`render of ${id}`))),

      ...INITIAL_REACTION_STATE,
      replyToId,
      isJoint: canvasElementIds !== undefined,
      createdAt: new Date(Math.max(Date.now(), new Date(couple.plant.lastNoteAt ?? 0).getTime() + 1)).toISOString(),
      deletedAt: null,
      ...overrides,
    };
    return { note, strokes, sentAt };
  }

  /** Stores a note without validation. */
  createNote(sender: User, fields: NoteFields = {}): Note {
    const couple = this.getCoupleRecord(sender);
    const { note, strokes, sentAt } = this.buildNote(sender, fields);
    couple.notes.set(note.id, { note, senderId: sender.id, strokes, revision: ++couple.revision });
    if (fields.canvasElementIds) couple.canvas.closeElements(sender, fields.canvasElementIds, note.id);
    couple.plant = applyNote(
      couple.plant,
      sender,
      this.getPartner(sender),
      new Date(note.createdAt),
      new Date(sentAt ?? note.createdAt),
    );
    this.publishToCouple(
      sender,
      { type: "note.created", note },
      { type: "plant.updated", plant: this.getPlant(sender) },
    );
    return note;
  }

  /** Stores a waiting note, or changes its time. A `deliverAt` that has passed delivers it. No timer delivers it later. */
  scheduleNote(sender: User, deliverAt: string, fields: NoteFields = {}): Note {
    const note = {
      ...(this.findScheduledRecord(sender, fields.id ?? "") ?? this.buildNote(sender, fields)).note,
      deliverAt,
    };
    const { id, renderKey } = note;
    this.getCoupleRecord(sender).scheduledNotes.set(id, { note, sender, fields: { ...fields, id, renderKey } });
    if (isDeliveryDue(deliverAt, new Date())) return this.deliverScheduledNote(sender, id);
    this.publishEvents([sender], { type: "schedule.updated" });
    return note;
  }

  findScheduledRecord(sender: User, noteId: string) {
    const record = this.getCoupleRecord(sender).scheduledNotes.get(noteId);
    return record?.sender === sender ? record : undefined;
  }

  /** Soonest first. */
  listScheduledNotes(sender: User): ScheduledNote[] {
    return [...this.getCoupleRecord(sender).scheduledNotes.values()]
      .flatMap((record) => (record.sender === sender ? record.note : []))
      .sort((left, right) => left.deliverAt.localeCompare(right.deliverAt));
  }

  deleteScheduledNote(sender: User, noteId: string) {
    this.getCoupleRecord(sender).scheduledNotes.delete(noteId);
    this.publishEvents([sender], { type: "schedule.updated" });
  }

  deliverScheduledNote(sender: User, noteId: string): Note {
    const note = this.createNote(
      sender,
      (this.findScheduledRecord(sender, noteId) ?? throwApiError("NOT_FOUND")).fields,
    );
    this.deleteScheduledNote(sender, noteId);
    return note;
  }

  getNoteRecord(user: User, noteId: string): NoteRecord {
    return this.getCoupleRecord(user).notes.get(noteId) ?? throwApiError("NOT_FOUND");
  }

  replaceNote(user: User, note: Note | Tombstone) {
    Object.assign(this.getNoteRecord(user, note.id), { note, revision: ++this.getCoupleRecord(user).revision });
    this.publishToCouple(
      user,
      isTombstone(note) ? { type: "note.deleted", noteId: note.id } : { type: "note.updated", note },
    );
  }

  deleteNote(user: User, noteId: string) {
    this.replaceNote(user, { id: noteId, deletedAt: new Date().toISOString() });
  }

  /** Newest first, locked notes included. */
  listNotes(user: User): Note[] {
    return [...this.getCoupleRecord(user).notes.values()]
      .flatMap(({ note }) => (isTombstone(note) ? [] : [note]))
      .reverse();
  }

  /** Notes created before the returned instant are locked. */
  getHistoryStart(user: User) {
    return this.getCouple(user).premiumUntil
      ? new Date(0).toISOString()
      : getFreeHistoryStart(new Date()).toISOString();
  }

  saveMilestone(user: User, fields: Pick<Milestone, "title" | "date"> & Partial<Milestone>): Milestone {
    const couple = this.getCoupleRecord(user);
    const milestone: Milestone = {
      id: randomUUID(),
      remindYearly: false,
      kind: "anniversary",
      isChosenForWidget: false,
      coupleId: couple.id,
      createdBy: user.id,
      createdAt: new Date().toISOString(),
      ...fields,
    };
    couple.milestones.set(milestone.id, milestone);
    this.publishToCouple(user, { type: "milestones.updated" });
    return milestone;
  }

  deleteMilestone(user: User, milestoneId: string) {
    this.getCoupleRecord(user).milestones.delete(milestoneId);
    this.publishToCouple(user, { type: "milestones.updated" });
  }
}
