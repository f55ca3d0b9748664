import type { Request } from "express";
import ipaddr from "ipaddr.js";

const IPV6_SUBNET_BYTES = 8;

/** Accepts the forms that proxies write to `X-Forwarded-For`: with or without brackets, and with or without a port. */
function parseAddress(text = ""): ipaddr.IPv4 | ipaddr.IPv6 | null {
  const address = [text, text.replace(/^\[|\]?(:\d+)?$/g, "")].find((candidate) => ipaddr.isValid(candidate));
  return address ? ipaddr.process(address) : null;
}

/** The default `trust proxy` function: only a direct peer on this machine is a proxy. A remote client cannot be one. */
export function isLocalProxy(address: string, hopIndex: number): boolean {
  return hopIndex === 0 && parseAddress(address)?.range() === "loopback";
}

/**
 * Returns the rate limit subject for the caller: its IPv4 address, or its IPv6 /64, which one subscriber controls.
 * Forwarded values that are no address share one subject, because they may differ on every request.
 */
export function getClientAddress({ ip }: Request): string {
  return parseAddress(ip)?.toByteArray().slice(0, IPV6_SUBNET_BYTES).join(".") ?? "unknown";
}
