import type { MessageGroup } from "../message-types";

export function createChineseCatalogue(): MessageGroup {
  return {};
}
