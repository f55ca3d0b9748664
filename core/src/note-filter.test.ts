import fc from "fast-check";
import { expect, it } from "vitest";

import { createNoteMatcher } from "./note-filter";

const isFound = (searchText, text, description = null) =>
  createNoteMatcher({ searchText })({ texts: [{ text }], description });

it.each([
  ["CAFE", "Un café ?"],
  ["cafe\u0301", "CAFÉ"],
  ["grusse", "Liebe Grüße"],
  ["istanbul", "İSTANBUL"],
  ["lodz", "Łódź"],
  ["ЛЮБЛЮ", "люблю тебя"],
  ["ΦΙΛΟΣ", "φιλοσοφία"],
  ["you're  mine ", "You’re\nmine"],
  ["❤", "I ❤️ you"],
  ["ｌｏｖｅ", "love"],
  ["شكرا", "شُكْرًا"],
])("finds %j in %j", (searchText, text) => {
  expect(isFound(searchText, text)).toBe(true);
});

it.each([
  ["l%e", "love"],
  ["l.ve", "love"],
  ["かき", "かぎ"],
  ["하", "한"],
  ["कल", "किला"],
])("does not find %j in %j", (searchText, text) => {
  expect(isFound(searchText, text)).toBe(false);
});

it("searches the description, but never across two fields", () => {
  expect(isFound("cat", "good", "morning cat")).toBe(true);
  expect(isFound("good morning", "good", "morning cat")).toBe(false);
});

it("finds any word of a text, in either case", () => {
  const wordArbitrary = fc.string({ unit: "grapheme", minLength: 1 });
  fc.assert(
    fc.property(wordArbitrary, wordArbitrary, (first, second) =>
      [second, second.toUpperCase(), first.toLowerCase()].every((word) => isFound(word, `${first} ${second}`)),
    ),
  );
});
