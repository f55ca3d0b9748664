import {
  FREE_WIDGET_STYLE,
  INVITE_CODE_LENGTH,
  INVITE_TTL_MS,
  pairSchema,
  unpairSchema,
  updateCoupleSchema,
} from "@lovesprig/core";

import { throwApiError } from "@/test/fakes/InMemoryDatabase";

import { createCode, type SessionRoutes } from "./route-support";

export const COUPLE_ROUTES: SessionRoutes = {
  "POST /invites": ({ database, user }) => {
    if (user.coupleId) throwApiError("ALREADY_PAIRED");
    const existingInvite = database.invitesByCreator.get(user);
    if (existingInvite && Date.parse(existingInvite.expiresAt) > Date.now()) return [200, { invite: existingInvite }];
    const invite = {
      code: createCode(INVITE_CODE_LENGTH),
      expiresAt: new Date(Date.now() + INVITE_TTL_MS).toISOString(),
    };
    database.invitesByCreator.set(user, invite);
    return [201, { invite }];
  },
  "POST /pair": ({ database, user, body }) => {
    const { code } = pairSchema.parse(body);
    if (user.coupleId) throwApiError("ALREADY_PAIRED");
    const [creator, invite] =
      [...database.invitesByCreator].find((entry) => entry[1].code === code) ?? throwApiError("CODE_NOT_FOUND");
    if (creator === user) throwApiError("SELF_PAIRING");
    if (Date.parse(invite.expiresAt) <= Date.now()) throwApiError("CODE_EXPIRED");
    database.createCouple(creator, user);
    return [200, { couple: database.getCouple(user), plant: database.getPlant(user) }];
  },
  "PATCH /couple": ({ database, user, body }) => {
    const { widgetStyle } = updateCoupleSchema.parse(body);
    if (widgetStyle !== FREE_WIDGET_STYLE && !database.getCouple(user).premiumUntil) throwApiError("PREMIUM_REQUIRED");
    database.getCoupleRecord(user).widgetStyle = widgetStyle;
    database.publishToCouple(user, { type: "couple.updated" });
    return [200, { couple: database.getCouple(user) }];
  },
  "POST /unpair": ({ database, user, body }) => {
    const { coupleId = user.coupleId } = unpairSchema.parse(body ?? {});
    if (user.coupleId && coupleId !== user.coupleId) throwApiError("COUPLE_MISMATCH");
    database.dissolveCouple(user);
  },
};
