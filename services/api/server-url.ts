import { foldTypedInput } from "@lovesprig/core";

import type { SocketAddress } from "@/services/platform";

const SCHEME_PATTERN = /^[a-z][a-z0-9+.-]*:\/\//i;
const EMBEDDED_URL_PATTERN = /https?:\/\/\S+(?=\s*$)/im;
const SURROUNDING_PUNCTUATION_PATTERN = /^["'(<]+|["')>.,;!?]+$/g;

/** Returns the base URL for a typed address or a pasted invitation, or null if it is not an HTTP(S) address. The scheme defaults to HTTPS. */
export function parseServerUrl(input: string): string | null {
  const text = foldTypedInput(input).trim();
  const address = (EMBEDDED_URL_PATTERN.exec(text)?.[0] ?? text).replace(SURROUNDING_PUNCTUATION_PATTERN, "");
  if (/\s/.test(address)) return null;
  try {
    const url = new URL(SCHEME_PATTERN.test(address) ? address : `https://${address}`);
    if (!["http:", "https:"].includes(url.protocol) || url.username || url.password) return null;
    return url.origin + url.pathname.replace(url.hash ? /(\/join)?\/*$/ : /(\/health)?\/*$/, "");
  } catch {
    return null;
  }
}

export function getSocketAddress(serverUrl: string, path: string, token: string): SocketAddress {
  return { url: serverUrl.replace(/^http/, "ws") + path, token };
}
