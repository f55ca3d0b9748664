import { CODE_ALPHABET, formatRecoveryKey, INVITE_CODE_LENGTH, RECOVERY_KEY_LENGTH } from "@lovesprig/core";
import fc from "fast-check";

import { formatInvitation, formatRecoveryMessage, joinFormSchema, recoveryFormSchema } from "./shared-messages";

/** A single-line field keeps a pasted line break, replaces it with a space or drops it, depending on the platform. */
const lineBreakArbitrary = fc.constantFrom("\n", " ", "");

function createCodeArbitrary(length: number) {
  return fc.string({ unit: fc.constantFrom(...CODE_ALPHABET), minLength: length, maxLength: length });
}

it("reads the code from a whole pasted invitation", () => {
  const serverUrlArbitrary = fc.constantFrom(null, "https://notes.example");
  fc.assert(
    fc.property(
      createCodeArbitrary(INVITE_CODE_LENGTH),
      serverUrlArbitrary,
      lineBreakArbitrary,
      (code, serverUrl, lineBreak) => {
        const pastedText = formatInvitation(code, serverUrl).replaceAll("\n", lineBreak);
        expect(joinFormSchema.parse({ code: pastedText })).toEqual({ code });
      },
    ),
  );
});

it("reads the key from a whole pasted recovery message", () => {
  fc.assert(
    fc.property(createCodeArbitrary(RECOVERY_KEY_LENGTH), lineBreakArbitrary, (key, lineBreak) => {
      const recoveryKey = formatRecoveryMessage(formatRecoveryKey(key), "mia").replaceAll("\n", lineBreak);
      expect(recoveryFormSchema.parse({ recoveryKey, username: "mia", password: "new-password" }).recoveryKey).toBe(
        key,
      );
    }),
  );
});

it.each(["KB٢٧AC", "KB27AC. ", "ｋｂ２７ａｃ", "“kb-२७-ac”", "My code is KB۲۷AC"])("reads the code %j", (code) => {
  expect(joinFormSchema.parse({ code })).toEqual({ code: "KB27AC" });
});
