import { setQuickEmoji } from "./comments";

it.each([
  [null, "😘"],
  ["😍", "😘"],
  ["😘", "😘"],
  ["So sweet ", "So sweet 😘"],
  ["So sweet 😍", "So sweet 😘"],
  ["❤️‍🔥", "❤️‍🔥 😘"],
])("sets a quick emoji on %j without losing text", (comment, expected) => {
  expect(setQuickEmoji(comment, "😘")).toBe(expected);
});
