import { mediaQuerySchema, RENDER_WIDTH_PX, widgetStateQuerySchema } from "@lovesprig/core";
import { Router } from "express";

import type { Context } from "../lib/context";
import { readVariant, VARIANT_CONTENT_TYPE } from "../lib/media/variants";
import { findLatestPartnerNote } from "../lib/notes/notes";
import { findNextDeliveryTime } from "../lib/notes/scheduled-rows";
import { parseInput } from "../lib/validation";
import { getWidgetState } from "../lib/widgets/widget-state";
import { getSession } from "../middleware/authentication";

export function createWidgetRouter(context: Context): Router {
  return Router()
    .get("/state", async (request, response) => {
      const { milestoneId = null } = parseInput(widgetStateQuerySchema, request.query);
      const session = getSession(response);
      // Read first, so that a note delivered in between is in one of the two.
      const nextDeliveryAt = await findNextDeliveryTime(context, session);
      response.json({ state: await getWidgetState(context, session, milestoneId), nextDeliveryAt });
    })
    .get("/note", async (request, response) => {
      const { width = RENDER_WIDTH_PX } = parseInput(mediaQuerySchema, request.query);
      const note = await findLatestPartnerNote(context.pool, getSession(response));
      if (!note) {
        response.status(204).end();
        return;
      }
      const entityTag = `"${note.id}"`;
      // `request.fresh` is false under `Cache-Control: no-cache`, which clients add when they set this header themselves.
      const isUnchanged = request.get("If-None-Match")?.includes(entityTag);
      const bytes = isUnchanged ? null : await readVariant(context, note.renderKey, width);
      response.set({ ETag: entityTag, "Cache-Control": "private, no-cache" }).vary("Authorization");
      if (bytes) response.type(VARIANT_CONTENT_TYPE).send(bytes);
      else response.status(304).end();
    });
}
