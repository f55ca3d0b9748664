import type { MessageGroup } from "../message-types";

export function createPortugueseCatalogue(): MessageGroup {
  return {};
}
