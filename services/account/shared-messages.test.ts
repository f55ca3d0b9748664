import { CODE_ALPHABET, formatRecoveryKey, INVITE_CODE_LENGTH, RECOVERY_KEY_LENGTH } from "@lovesprig/core";
import { LANGUAGES, resolveLocale, setActiveLocale, type Language } from "@lovesprig/locales";
import fc from "fast-check";

import { formatAppInvitationLink, formatWebInvitationLink } from "./invitation-links";
import {
  formatInvitation,
  formatRecoveryMessage,
  joinFormSchema,
  parsePastedInvitation,
  recoveryFormSchema,
} from "./shared-messages";

/** A single-line field keeps a pasted line break, replaces it with a space or drops it, depending on the platform. */
const lineBreakArbitrary = fc.constantFrom("\n", " ", "");

/** The message is then read in English. */
function formatInLanguage(language: Language, formatMessage: () => string) {
  setActiveLocale(resolveLocale([language]));
  const message = formatMessage();
  setActiveLocale(resolveLocale(["en"]));
  return message;
}

function createCodeArbitrary(length: number) {
  return fc.string({ unit: fc.constantFrom(...CODE_ALPHABET), minLength: length, maxLength: length });
}

it.each(LANGUAGES)("reads the code and the server from an invitation in %s, and from each link alone", (language) => {
  const invitationArbitrary = fc.record({
    code: createCodeArbitrary(INVITE_CODE_LENGTH),
    serverUrl: fc.constantFrom("https://notes.example", "https://notes.example:8443/a/b", "http://127.0.0.1:4000"),
  });
  fc.assert(
    fc.property(invitationArbitrary, lineBreakArbitrary, (invitation, lineBreak) => {
      const messages = [true, false].map((hasJoinPage) =>
        formatInLanguage(language, () => formatInvitation(invitation, hasJoinPage)),
      );
      for (const text of [...messages, formatWebInvitationLink(invitation), formatAppInvitationLink(invitation)]) {
        const pastedText = text.replaceAll("\n", lineBreak);
        expect(joinFormSchema.parse({ code: pastedText })).toEqual({ code: invitation.code });
        expect(parsePastedInvitation(pastedText)).toEqual(invitation);
      }
    }),
  );
});

it.each([
  "KB27AC",
  "lovesprig://home",
  "lovesprig://join?code=KB27AC",
  "lovesprig://join?code=KB27A&server=notes.example",
  "lovesprig://join?code=KB27AC&server=ftp://notes.example",
  "lovesprig://join?code=KB27AC&server=https://notes.example@other.example",
  `lovesprig://join?code=KB27AC&server=https://notes.example/${"a".repeat(200)}`,
  "https://notes.example/join",
])("finds no invitation in %j", (text) => {
  expect(parsePastedInvitation(text)).toBeNull();
});

it.each(LANGUAGES)("reads the key from a whole recovery message in %s", (language) => {
  fc.assert(
    fc.property(createCodeArbitrary(RECOVERY_KEY_LENGTH), lineBreakArbitrary, (key, lineBreak) => {
      const recoveryKey = formatInLanguage(language, () =>
        formatRecoveryMessage(formatRecoveryKey(key), "mia"),
      ).replaceAll("\n", lineBreak);
      expect(recoveryFormSchema.parse({ recoveryKey, username: "mia", password: "new-password" }).recoveryKey).toBe(
        key,
      );
    }),
  );
});

it.each(["KB٢٧AC", "KB27AC. ", "ｋｂ２７ａｃ", "“kb-२७-ac”", "My code is KB۲۷AC"])("reads the code %j", (code) => {
  expect(joinFormSchema.parse({ code })).toEqual({ code: "KB27AC" });
});
