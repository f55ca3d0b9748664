import { pairSchema, unpairSchema, updateCoupleSchema } from "@lovesprig/core";
import { Router } from "express";

import type { Context } from "../lib/context";
import { setWidgetStyle, unpairAccount } from "../lib/couple/couples";
import { ensureInvite, redeemInvite } from "../lib/couple/invites";
import { parseInput } from "../lib/validation";
import { getMember, getSession } from "../middleware/authentication";
import { parseJsonBody } from "../middleware/body-parsers";
import { getClientAddress } from "../middleware/client-address";

export function createInvitesRouter(context: Context): Router {
  return Router().post("/", async (_request, response) => {
    const { invite, isCreated } = await ensureInvite(context, getSession(response).user.id);
    response.status(isCreated ? 201 : 200).json({ invite });
  });
}

export function createPairRouter(context: Context): Router {
  return Router().post("/", parseJsonBody, async (request, response) => {
    const { code } = parseInput(pairSchema, request.body);
    response.json(await redeemInvite(context, getSession(response).user.id, code, getClientAddress(request)));
  });
}

export function createCoupleRouter(context: Context): Router {
  return Router().patch("/", parseJsonBody, async (request, response) => {
    const { widgetStyle } = parseInput(updateCoupleSchema, request.body);
    response.json({ couple: await setWidgetStyle(context, getMember(response), widgetStyle) });
  });
}

export function createUnpairRouter(context: Context): Router {
  return Router().post("/", parseJsonBody, async (request, response) => {
    await unpairAccount(context, getSession(response), parseInput(unpairSchema, request.body ?? {}).coupleId);
    response.status(204).end();
  });
}
