import { usernameSchema } from "@lovesprig/core";
import fc from "fast-check";

import { createUsernameSuffix, suggestUsername } from "./username-suggestions";

it.each([
  ["Mia", "mia"],
  [" Zoë-Marie O’Neil ♥ ", "zoe.marie.oneil"],
  ["Søren Weiß", "soren.weiss"],
  ["Ｎｏａｈ", "noah"],
  ["Jo", "jo427"],
  ["みあ", "sprig427"],
])("suggests for %j the username %j", (displayName, expectedUsername) => {
  expect(suggestUsername(displayName, "427")).toBe(expectedUsername);
});

it("suggests a valid username for any name", () => {
  const nameArbitrary = fc.oneof(fc.string({ unit: "grapheme" }), fc.string({ maxLength: 80, size: "max" }));
  fc.assert(
    fc.property(nameArbitrary, fc.boolean(), (displayName, needsSuffix) => {
      const username = suggestUsername(displayName, createUsernameSuffix(), needsSuffix);
      expect(usernameSchema.parse(username)).toBe(username);
    }),
  );
});
