import { canonicalizeCode, CODE_ALPHABET, foldTypedInput, INVITE_CODE_LENGTH } from "@lovesprig/core";

import { parseServerUrl } from "@/services/api/server-url";
import { hasErrorCode } from "@/services/errors/errors";

const APP_LINK_PATTERN = /lovesprig:\/\/join\/?\?(\S*)/i;
const WEB_LINK_PATTERN = /(https?:\/\/\S+)\/join\/?(?:\?[^\s#]*)?#(\w+)/i;
const CODE_PATTERN = new RegExp(`^[${CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`);
/** The confirmation shows the whole address, so it must be short and have no lookalike letters. */
const DISPLAYABLE_URL_PATTERN = /^[!-~]{1,200}$/;
const MAX_TEXT_LENGTH = 2000;

export type Invitation = { code: string; serverUrl: string };

export function isInviteCode(code: string): boolean {
  return CODE_PATTERN.test(code);
}

/** The code is in the fragment, which keeps it out of the server's logs. */
export function formatWebInvitationLink({ code, serverUrl }: Invitation): string {
  return `${serverUrl}/join#${code}`;
}

/** The link that the `/join` page opens. */
export function formatAppInvitationLink({ code, serverUrl }: Invitation): string {
  return `lovesprig://join?${new URLSearchParams({ code, server: serverUrl })}`;
}

/** Returns null unless both parts are valid. */
export function createInvitation(typedCode: string, address: string): Invitation | null {
  const code = canonicalizeCode(typedCode);
  const serverUrl = parseServerUrl(address);
  return serverUrl && DISPLAYABLE_URL_PATTERN.test(serverUrl) && isInviteCode(code) ? { code, serverUrl } : null;
}

/** Finds a link of either form in `text`. Any app or page can supply one, so a malformed link gives null. */
export function findInvitation(text: string): Invitation | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const foldedText = foldTypedInput(text);
  const query = new URLSearchParams(APP_LINK_PATTERN.exec(foldedText)?.[1] ?? "");
  const [, address = query.get("server"), typedCode = query.get("code")] = WEB_LINK_PATTERN.exec(foldedText) ?? [];
  return address && typedCode ? createInvitation(typedCode, address) : null;
}

/** Omits the scheme, unless it is insecure. */
export function formatServerAddress(serverUrl: string): string {
  return serverUrl.replace(/^https:\/\//, "");
}

/** Whether the server refused the code itself, so that a retry cannot succeed. */
export function isCodeRefusal(error: unknown): boolean {
  return hasErrorCode(error, "CODE_EXPIRED", "CODE_NOT_FOUND", "SELF_PAIRING");
}
