import { FIXED_ERROR_MESSAGES } from "@lovesprig/core";
import { expect, it } from "vitest";

import { findMessage, t } from "./index";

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
