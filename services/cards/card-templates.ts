import { createEmptyContent, type NoteContent } from "@lovesprig/core";

import {
  type CardDesign,
  createAnniversaryCard,
  createBirthdayCard,
  createDateNightCard,
  createGoodMorningCard,
  createGoodNightCard,
  createMissYouCard,
  createSorryCard,
  createThankYouCard,
} from "./card-designs";

/** In picker order. A free card uses only free stickers. */
export const CARD_TEMPLATES = [
  { id: "birthday", isPremium: false },
  { id: "anniversary", isPremium: false },
  { id: "goodMorning", isPremium: false },
  { id: "sorry", isPremium: false },
  { id: "goodNight", isPremium: true },
  { id: "missYou", isPremium: true },
  { id: "thankYou", isPremium: true },
  { id: "dateNight", isPremium: true },
] as const;

export type CardId = (typeof CARD_TEMPLATES)[number]["id"];

const CREATE_DESIGN: Record<CardId, () => CardDesign> = {
  birthday: createBirthdayCard,
  anniversary: createAnniversaryCard,
  goodMorning: createGoodMorningCard,
  sorry: createSorryCard,
  goodNight: createGoodNightCard,
  missYou: createMissYouCard,
  thankYou: createThankYouCard,
  dateNight: createDateNightCard,
};

export function createCardContent(cardId: CardId): NoteContent {
  return { ...createEmptyContent("drawing"), ...CREATE_DESIGN[cardId]() };
}
