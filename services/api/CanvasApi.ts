import {
  CANVAS_API_LEVEL,
  canvasChangesSchema,
  canvasStatusSchema,
  type CanvasChanges,
  type CanvasStatus,
  type WriteCanvasRequest,
} from "@lovesprig/core";

import type { HttpClient } from "./HttpClient";

const OPTIONS = { apiLevel: CANVAS_API_LEVEL };

export class CanvasApi {
  constructor(private readonly http: HttpClient) {}

  /** A `since` of 0 returns the whole canvas. */
  getChanges(since: number): Promise<CanvasChanges> {
    return this.http.fetchJson(canvasChangesSchema, "GET", `/canvas?since=${since}`, OPTIONS);
  }

  getStatus(): Promise<CanvasStatus> {
    return this.http.fetchJson(canvasStatusSchema, "GET", "/canvas/status", OPTIONS);
  }

  /** The elements of the response lack their contents. */
  sendOperations(json: WriteCanvasRequest): Promise<CanvasChanges> {
    return this.http.fetchJson(canvasChangesSchema, "POST", "/canvas/operations", { ...OPTIONS, json });
  }

  clearElements(elementIds: string[]): Promise<void> {
    return this.http.sendRequest("POST", "/canvas/clear", { ...OPTIONS, json: { elementIds } });
  }

  invitePartner(): Promise<void> {
    return this.http.sendRequest("POST", "/canvas/invitation", OPTIONS);
  }
}
