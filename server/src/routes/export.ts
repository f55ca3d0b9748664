import { getCalendarDate, MINUTE_MS } from "@lovesprig/core";
import { Router } from "express";

import type { Context } from "../lib/context";
import { writeArchive } from "../lib/export/archive";
import { limitAttempts } from "../lib/security/rate-limits";
import { getMember } from "../middleware/authentication";
import { negotiateTranslator } from "../middleware/request-locale";

const STALLED_DOWNLOAD_TIMEOUT_MS = 5 * MINUTE_MS;

export function createExportRouter(context: Context): Router {
  return Router().get("/", async (request, response) => {
    const member = getMember(response);
    response.setTimeout(STALLED_DOWNLOAD_TIMEOUT_MS);
    response.attachment(`lovesprig-${getCalendarDate(context.clock.getNow(), member.user.timeZone)}.zip`);
    await limitAttempts(context.rateLimiters.exportsByUser, member.user.id, () =>
      writeArchive(context, member, negotiateTranslator(request, response), response),
    );
    // Tells `RequestTracker` that the handler of an abandoned download has finished.
    if (response.destroyed) response.end();
  });
}
