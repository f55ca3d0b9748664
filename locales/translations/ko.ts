import type { MessageGroup } from "../message-types";

export function createKoreanCatalogue(): MessageGroup {
  return {};
}
