import type { Request } from "express";
import ipaddr from "ipaddr.js";

const IPV6_SUBNET_BYTES = 8;

/** Returns the rate limit subject for the caller: its IPv4 address, or its IPv6 /64, which one subscriber controls. */
export function getClientAddress({ ip = "" }: Request): string {
  return ipaddr.isValid(ip) ? ipaddr.process(ip).toByteArray().slice(0, IPV6_SUBNET_BYTES).join(".") : ip;
}
