import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_MILESTONE_TITLE_LENGTH,
  MAX_NOTE_TEXT_LENGTH,
  MAX_PLANT_NAME_LENGTH,
  MAX_USERNAME_LENGTH,
} from "@lovesprig/core";

/** The text that users have entered. */
export const TYPICAL_TEXTS = {
  username: "alex",
  userName: "Alex",
  partnerName: "Sam",
  plantName: "Basil",
  milestoneTitle: "The day we met",
  noteText: "thinking of you",
};

export type SampleTexts = typeof TYPICAL_TEXTS;

/** Repeats `phrase`, whose characters must be one code unit each, up to every length limit. */
export function createLongestTexts(phrase: string): SampleTexts {
  const repeatPhrase = (length: number) => "".padEnd(length - 1, phrase) + phrase[0];
  return {
    username: "w".repeat(MAX_USERNAME_LENGTH),
    userName: repeatPhrase(MAX_DISPLAY_NAME_LENGTH),
    partnerName: repeatPhrase(MAX_DISPLAY_NAME_LENGTH),
    plantName: repeatPhrase(MAX_PLANT_NAME_LENGTH),
    milestoneTitle: repeatPhrase(MAX_MILESTONE_TITLE_LENGTH),
    noteText: repeatPhrase(MAX_NOTE_TEXT_LENGTH),
  };
}
