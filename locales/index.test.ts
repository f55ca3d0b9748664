import { FIXED_ERROR_MESSAGES } from "@lovesprig/core";
import { expect, it, vi } from "vitest";

import { createTranslator, findMessage, LANGUAGE_DEFINITIONS, LANGUAGES, resolveLocale, t } from "./index";

it("selects the plural form by count", () => {
  expect([0, 1, 2].map((count) => t("plant.streakDays", { count }))).toEqual(["0 days", "1 day", "2 days"]);
  expect(t("history.lockedNotes", { count: 1200 })).toBe("1,200 older notes are kept safe");
});

it.each(["<b>&", "{{time}}", "{{senderName}}", "$t(common.back)", "$& $1 $$"])(
  "inserts the value %j literally",
  (senderName) => {
    expect(t("notes.partnerLabel.photo", { senderName, time: "Just now" })).toBe(`Photo from ${senderName}, Just now`);
  },
);

it("isolates a right-to-left value", () => {
  expect(t("notifications.newNote", { name: "نور" })).toBe("\u200e\u2068نور\u2069 sent you a note");
});

it.each(Object.entries(FIXED_ERROR_MESSAGES))("words %s as the API does", (code, message) => {
  expect(findMessage(`errors.code.${code}`)).toBe(message);
});

it("evaluates only the catalogue in use, once, and falls back to English for a missing message", () => {
  const spies = LANGUAGES.map((language) => vi.spyOn(LANGUAGE_DEFINITIONS[language], "createCatalogue"));
  spies[LANGUAGES.indexOf("ko")]!.mockReturnValue({ common: { back: "뒤로" } });
  expect(createTranslator({ language: "ko" }).t("common.back")).toBe("뒤로");
  expect(createTranslator({ language: "ko" }).t("plant.streakDays", { count: 1 })).toBe("1 day");
  expect(spies.flatMap(({ mock }) => mock.calls)).toHaveLength(1);
  vi.restoreAllMocks();
});

it.each([
  ["de-DE", 1, "1 Tag"],
  ["de-DE", 12_000, "12.000 Tage"],
  ["en-IN", 120_000, "1,20,000 days"],
  ["ja-JP", 1, "1日"],
])("formats a count for %s", (tag, count, expectedText) => {
  expect(createTranslator(resolveLocale([tag])).t("plant.streakDays", { count })).toBe(expectedText);
});
