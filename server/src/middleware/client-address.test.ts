import { expect, it } from "vitest";

import { isLocalProxy } from "./client-address";

it.each([
  ["127.0.0.1", 0, true],
  ["::1", 0, true],
  ["::ffff:127.0.0.1", 0, true],
  ["127.0.0.1", 1, false],
  ["192.168.1.20", 0, false],
  ["203.0.113.8", 0, false],
])("treats %s at hop %i as a proxy: %s", (address, hopIndex, expected) => {
  expect(isLocalProxy(address, hopIndex)).toBe(expected);
});
