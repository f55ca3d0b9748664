import { MAX_MEDIA_BYTES } from "@lovesprig/core";

import type { Bytes } from "@/services/platform";
import { throwApiError } from "@/test/fakes/InMemoryDatabase";

import type { SessionRoutes } from "./route-support";

export const MEDIA_ROUTES: SessionRoutes = {
  "POST /media": ({ database, user, body }) => {
    if ((body as Bytes).length > MAX_MEDIA_BYTES) throwApiError("PAYLOAD_TOO_LARGE");
    return [201, { key: database.storeMedia(user, body as Bytes) }];
  },
  "GET /media/:id": ({ database, user, id }) => {
    const media = database.mediaByKey.get(id);
    return [200, media?.coupleId === database.getCoupleRecord(user).id ? media.bytes : throwApiError("NOT_FOUND")];
  },
};
