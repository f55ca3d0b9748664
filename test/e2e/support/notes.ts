import { RENDER_WIDTH_PX } from "@lovesprig/core";
import { expect, type Locator, type Page } from "@playwright/test";

/** The partner's note on Home, with its footer and heart. With `text`, it matches only a note that contains that text. */
export function getPartnerNote(page: Page, text?: string): Locator {
  const note = page.getByTestId("partner-note");
  return text === undefined ? note : note.filter({ has: page.getByLabel(`“${text}”`) });
}

/** The delivery status of the user's notes on Home: one element per listed note. */
export function getOwnNoteStatus(page: Page): Locator {
  return page.getByTestId("own-note-status");
}

/** The mounted tiles of History, newest first. With `text`, only those of notes that contain that text. */
export function getHistoryTiles(page: Page, text?: string): Locator {
  const name = text === undefined ? /^(Drawing|Photo) from / : `“${text}”`;
  return page.getByTestId("history-grid").getByRole("button", { name });
}

/** The note that the full view shows. */
export function getViewedNote(page: Page): Locator {
  return page.getByRole("img", { name: /^(Drawing|Photo) from / });
}

/** The `<img>` inside a note that one of the locators above returned. */
export function getNoteImage(note: Locator): Locator {
  return note.getByTestId("note-image").locator("img").last();
}

/** Waits until the image inside `note` is decoded at full size. */
export async function expectImageLoaded(note: Locator): Promise<void> {
  await expect(getNoteImage(note)).toHaveJSProperty("naturalWidth", RENDER_WIDTH_PX);
}

/** A tile shows its thumbnail or, if only that is cached, the full image. */
export async function expectTileLoaded(tile: Locator): Promise<void> {
  await expect(getNoteImage(tile)).not.toHaveJSProperty("naturalWidth", 0);
}

export async function openTab(page: Page, name: "Home" | "History" | "Garden" | "Dates"): Promise<void> {
  await page.getByRole("tab", { name }).click();
}
