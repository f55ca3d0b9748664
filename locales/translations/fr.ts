import type { MessageGroup } from "../message-types";

export function createFrenchCatalogue(): MessageGroup {
  return {};
}
