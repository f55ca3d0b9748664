import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { createAccountSchema, displayNameSchema, passwordSchema, signInSchema } from "./account";
import { canonicalizeCode, CODE_ALPHABET, formatRecoveryKey } from "./codes";
import { pairSchema } from "./couple";
import { noteTextValueSchema } from "./note-content";

const COUPLE_EMOJI = "👩‍❤️‍👨";

describe("text limits", () => {
  it("accepts 139 letters plus one emoji sequence whole, and refuses one more character", () => {
    const text = "a".repeat(139) + COUPLE_EMOJI;
    expect(noteTextValueSchema.parse(text)).toBe(text);
    expect(noteTextValueSchema.safeParse(`${text}a`).error.issues[0].params).toEqual({
      rule: "maxLength",
      maximum: 140,
    });
  });

  it("refuses one grapheme cluster that exceeds the UTF-16 bound", () => {
    expect(displayNameSchema.safeParse(`a${"\u0301".repeat(479)}`).success).toBe(true);
    expect(displayNameSchema.safeParse(`a${"\u0301".repeat(480)}`).success).toBe(false);
  });

  it.each(["", "  ", "\u200B\u3000", "a\0b", "a\uD83D"])("refuses the display name %j", (name) => {
    expect(displayNameSchema.safeParse(name).success).toBe(false);
  });

  it("trims a name and joins its lines", () => {
    expect(displayNameSchema.parse("\u00A0 Mary\r\nAnn \n")).toBe("Mary Ann");
  });
});

describe("typed credentials", () => {
  it.each([" k01-7ab ", "KOI 7AB\n", "ｋｏｉ７ａｂ", "koi–7ab", "\u200EKOI7AB"])(
    "reads the code %j as KOI7AB",
    (code) => {
      expect(pairSchema.parse({ code })).toEqual({ code: "KOI7AB" });
    },
  );

  it("restores any formatted, lowercased recovery key", () => {
    const keyArbitrary = fc.string({ unit: fc.constantFrom(...CODE_ALPHABET), minLength: 24, maxLength: 24 });
    fc.assert(fc.property(keyArbitrary, (key) => canonicalizeCode(formatRecoveryKey(key).toLowerCase()) === key));
  });

  it("ignores letter case and surrounding spaces in a username, but not in a password", () => {
    expect(signInSchema.parse({ username: " Mia ", password: " Secret " })).toEqual({
      username: "mia",
      password: " Secret ",
    });
  });

  it("treats composed and decomposed accents as the same password", () => {
    expect(passwordSchema.parse("cafe\u0301-au-lait")).toBe(passwordSchema.parse("café-au-lait"));
  });

  it("reports each invalid account field", () => {
    const { error } = createAccountSchema.safeParse({
      username: "a b c",
      password: "short",
      displayName: "",
      timeZone: "Mars/Base",
    });
    expect(error.issues.map(({ path }) => path[0])).toEqual(["username", "password", "displayName", "timeZone"]);
  });
});
