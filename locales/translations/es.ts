import type { MessageGroup } from "../message-types";

export function createSpanishCatalogue(): MessageGroup {
  return {};
}
