import type { MessageGroup } from "../message-types";

export function createGermanCatalogue(): MessageGroup {
  return {};
}
