import { isolateDirection } from "@lovesprig/core";
import { createInstance } from "i18next";

import { ENGLISH_CATALOGUE } from "./en";
import type { MessageArguments, MessageKey } from "./message-types";

export type { Catalogue } from "./message-types";

const translator = createInstance();
void translator.init({
  lng: "en",
  initAsync: false,
  resources: { en: { translation: ENGLISH_CATALOGUE } },
  // Messages are plain text, so a value needs no HTML escaping.
  interpolation: { escape: (value) => isolateDirection(String(value)) },
});

/** Returns the message of `key`. Never call it at module scope, which would fix the language at import time. */
export function t<Key extends MessageKey>(key: Key, ...[values]: MessageArguments<Key>): string {
  return translator.t(key as string, { ...values } as Record<string, unknown>);
}

/** For a `key` that is derived from data, and may have no message. */
export function findMessage(key: string): string | undefined {
  return translator.exists(key) ? translator.t(key) : undefined;
}
