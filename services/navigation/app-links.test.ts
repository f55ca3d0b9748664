import { formatAppLink, parseAppLink } from "./app-links";

it.each([
  { target: "dates" },
  { target: "garden" },
  { target: "note", noteId: null },
  { target: "note", noteId: "3f0e1c52-7a54-4c0b-9a1e-0d6f5b6f7a11" },
])("round-trips %j", (link) => {
  expect(parseAppLink(formatAppLink(link))).toEqual(link);
});

it.each([
  "https://lovesprig.example/dates",
  "lovesprig://settings",
  "lovesprig://notes/../account",
  "lovesprig://notes",
])("ignores %s", (url) => {
  expect(parseAppLink(url)).toBeNull();
});
