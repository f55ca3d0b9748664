import type { MessageGroup } from "../message-types";

export function createJapaneseCatalogue(): MessageGroup {
  return {};
}
