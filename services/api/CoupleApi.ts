import {
  coupleSchema,
  inviteSchema,
  pairResponseSchema,
  type Couple,
  type Invite,
  type PairResponse,
  type WidgetStyle,
} from "@lovesprig/core";
import * as z from "zod";

import type { HttpClient } from "./HttpClient";

const inviteResponseSchema = z.object({ invite: inviteSchema });
const coupleResponseSchema = z.object({ couple: coupleSchema });

export class CoupleApi {
  constructor(private readonly http: HttpClient) {}

  createInvite(): Promise<{ invite: Invite }> {
    return this.http.fetchJson(inviteResponseSchema, "POST", "/invites");
  }

  redeemInvite(code: string): Promise<PairResponse> {
    return this.http.fetchJson(pairResponseSchema, "POST", "/pair", { json: { code } });
  }

  setWidgetStyle(widgetStyle: WidgetStyle): Promise<{ couple: Couple }> {
    return this.http.fetchJson(coupleResponseSchema, "PATCH", "/couple", { json: { widgetStyle } });
  }

  dissolveCouple(coupleId: string): Promise<void> {
    return this.http.sendRequest("POST", "/unpair", { json: { coupleId } });
  }
}
