import {
  type AccountResponse,
  type BillingStatus,
  type ChangePasswordRequest,
  type Couple,
  type CreateAccountRequest,
  type CreateMilestoneRequest,
  type CreateNoteRequest,
  type CreateNoteResponse,
  type Invite,
  type LatestNotes,
  MAX_PAGE_SIZE,
  type MediaContentType,
  type Milestone,
  type MilestoneFields,
  MINUTE_MS,
  type Note,
  type NoteChanges,
  type NotePage,
  type NoteReaction,
  type NoteWithStrokes,
  type PairResponse,
  type Plant,
  type Profile,
  type RecoverAccountRequest,
  SERVICE_NAME,
  type SessionResponse,
  type SignInRequest,
  type UpdateUserRequest,
  type User,
  type VariantWidth,
  type WidgetStyle,
} from "@lovesprig/core";

import type { Bytes, HttpResponse } from "@/services/platform";

import { HttpClient } from "./HttpClient";

const DOWNLOAD_OPTIONS = { bodyTimeoutMs: 2 * MINUTE_MS };

/** A captive portal answers with its own page and status 200. */
async function readImageBody(response: HttpResponse): Promise<Bytes> {
  const contentType = response.headers.get("Content-Type");
  if (!contentType?.startsWith("image/")) throw new Error(`Expected an image, received Content-Type ${contentType}`);
  return new Uint8Array(await response.arrayBuffer());
}

/** One method per route. Unless noted, each resolves to the response body. */
export class ApiClient extends HttpClient {
  /** Resolves to whether a healthy Lovesprig server answers. Never rejects. */
  async checkHealth(): Promise<boolean> {
    const health = await this.sendRequest<{ service: string }>("GET", "/health").catch(() => null);
    return health?.service === SERVICE_NAME;
  }

  createAccount(json: CreateAccountRequest): Promise<AccountResponse> {
    return this.sendRequest("POST", "/auth/account", { json });
  }

  createSession(json: SignInRequest): Promise<SessionResponse> {
    return this.sendRequest("POST", "/auth/session", { json });
  }

  recoverAccount(json: RecoverAccountRequest): Promise<SessionResponse> {
    return this.sendRequest("POST", "/auth/recovery", { json });
  }

  deleteSession(): Promise<void> {
    return this.sendRequest("DELETE", "/auth/session");
  }

  getProfile(): Promise<Profile> {
    return this.sendRequest("GET", "/me");
  }

  updateUser(json: UpdateUserRequest): Promise<{ user: User }> {
    return this.sendRequest("PATCH", "/me", { json });
  }

  changePassword(json: ChangePasswordRequest): Promise<void> {
    return this.sendRequest("PUT", "/me/password", { json });
  }

  replaceRecoveryKey(password: string): Promise<{ recoveryKey: string }> {
    return this.sendRequest("POST", "/me/recovery-key", { json: { password } });
  }

  setPushToken(pushToken: string | null): Promise<void> {
    return this.sendRequest("PUT", "/me/push-token", { json: { pushToken } });
  }

  createWidgetToken(): Promise<{ widgetToken: string }> {
    return this.sendRequest("POST", "/me/widget-token");
  }

  deleteAccount(): Promise<void> {
    return this.sendRequest("DELETE", "/account");
  }

  createInvite(): Promise<{ invite: Invite }> {
    return this.sendRequest("POST", "/invites");
  }

  redeemInvite(code: string): Promise<PairResponse> {
    return this.sendRequest("POST", "/pair", { json: { code } });
  }

  setWidgetStyle(widgetStyle: WidgetStyle): Promise<{ couple: Couple }> {
    return this.sendRequest("PATCH", "/couple", { json: { widgetStyle } });
  }

  dissolveCouple(coupleId: string): Promise<void> {
    return this.sendRequest("POST", "/unpair", { json: { coupleId } });
  }

  uploadMedia(bytes: Bytes, contentType: MediaContentType, signal?: AbortSignal): Promise<{ key: string }> {
    return this.sendRequest("POST", "/media", { media: { bytes, contentType }, signal });
  }

  downloadMedia(key: string, width?: VariantWidth): Promise<Bytes> {
    const path = `/media/${key}${width ? `?width=${width}` : ""}`;
    return this.sendRequest("GET", path, DOWNLOAD_OPTIONS, readImageBody);
  }

  createNote(json: CreateNoteRequest, signal?: AbortSignal): Promise<CreateNoteResponse> {
    return this.sendRequest("POST", "/notes", { json, signal });
  }

  listNotes(pageToken?: string | null): Promise<NotePage> {
    return this.sendRequest("GET", `/notes?limit=${MAX_PAGE_SIZE}${pageToken ? `&pageToken=${pageToken}` : ""}`);
  }

  listNoteChanges(syncCursor: string): Promise<NoteChanges> {
    return this.sendRequest("GET", `/notes?limit=${MAX_PAGE_SIZE}&since=${syncCursor}`);
  }

  getLatestNotes(): Promise<LatestNotes> {
    return this.sendRequest("GET", "/notes/latest");
  }

  getNote(noteId: string): Promise<{ note: NoteWithStrokes }> {
    return this.sendRequest("GET", `/notes/${noteId}`, DOWNLOAD_OPTIONS);
  }

  updateNote(noteId: string, json: NoteReaction): Promise<{ note: Note }> {
    return this.sendRequest("PATCH", `/notes/${noteId}`, { json });
  }

  deleteNote(noteId: string): Promise<void> {
    return this.sendRequest("DELETE", `/notes/${noteId}`);
  }

  /** Deletes the note, also if it arrives later. */
  cancelNote(noteId: string): Promise<void> {
    return this.sendRequest("DELETE", `/notes/${noteId}?cancel=true`);
  }

  getPlant(): Promise<{ plant: Plant }> {
    return this.sendRequest("GET", "/plant");
  }

  setPlantName(name: string | null): Promise<{ plant: Plant }> {
    return this.sendRequest("PUT", "/plant", { json: { name } });
  }

  listMilestones(): Promise<{ milestones: Milestone[] }> {
    return this.sendRequest("GET", "/milestones");
  }

  createMilestone(json: CreateMilestoneRequest): Promise<{ milestone: Milestone }> {
    return this.sendRequest("POST", "/milestones", { json });
  }

  updateMilestone(milestoneId: string, json: MilestoneFields): Promise<{ milestone: Milestone }> {
    return this.sendRequest("PUT", `/milestones/${milestoneId}`, { json });
  }

  deleteMilestone(milestoneId: string): Promise<void> {
    return this.sendRequest("DELETE", `/milestones/${milestoneId}`);
  }

  getBillingStatus(): Promise<BillingStatus> {
    return this.sendRequest("GET", "/billing/status");
  }
}
