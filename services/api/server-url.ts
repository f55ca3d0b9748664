import type { SocketAddress } from "@/services/platform";

const SCHEME_PATTERN = /^[a-z][a-z0-9+.-]*:\/\//i;

/** Returns the base URL for a typed or pasted address, or null if it is not an HTTP(S) address. The scheme defaults to HTTPS. */
export function parseServerUrl(input: string): string | null {
  const address = input.normalize("NFKC").trim();
  if (/\s/.test(address)) return null;
  try {
    const url = new URL(SCHEME_PATTERN.test(address) ? address : `https://${address}`);
    if (!["http:", "https:"].includes(url.protocol) || url.username || url.password) return null;
    return url.origin + url.pathname.replace(/(\/health)?\/*$/, "");
  } catch {
    return null;
  }
}

export function getSocketAddress(serverUrl: string, path: string, token: string): SocketAddress {
  return { url: serverUrl.replace(/^http/, "ws") + path, token };
}
