import { DAY_MS, MAX_COMMENT_LENGTH } from "@lovesprig/core";

import { createSamplePhotos } from "../../../../dev/seed/sample-photos";
import { uploadMedia } from "../../../support/api-requests";
import { getDialogButton } from "../account";
import { drawStroke, getButton } from "../editor";
import { expectImageLoaded, getHistoryTiles, getPartnerNote, getViewedNote, openTab } from "../notes";
import type { StateGroup } from "./state-group";

export const REPLY_STATES: StateGroup = {
  name: "replies",
  routeNames: ["Tabs", "Home", "History", "Dates", "NoteViewer", "Canvas"],
  async visitStates({ server, user, partner, texts, openPhone, inspectState }) {
    const lockedNote = await server.sendNote(user, { ageMs: 40 * DAY_MS });
    const ownNote = await server.sendNote(user);
    const { page } = await openPhone({ account: user });
    await expectImageLoaded(page.getByTestId("own-note"));
    await inspectState("Home, own note", "Draw");

    // A visible Home would mark each note as seen.
    await openTab(page, "Dates");
    await server.sendNote(partner, { text: "first", replyToId: lockedNote.id });
    await server.sendNote(partner, { text: "second", replyToId: ownNote.id });
    const { content, render } = (await createSamplePhotos())[0]!;
    await server.sendNote(partner, { ...content, renderKey: await uploadMedia(partner, render) });
    await expectImageLoaded(getPartnerNote(page, content.texts[0]!.text));
    await openTab(page, "Home");
    const nextButton = getButton(page, "2 more new");
    await inspectState("Home, more new", nextButton);
    await nextButton.click();
    await expectImageLoaded(getPartnerNote(page, "second"));
    await getButton(page, "Reply").click();
    await inspectState("reply", "Draw on it");
    await page.getByRole("textbox", { name: "Comment" }).fill("a".repeat(MAX_COMMENT_LENGTH + 1));
    await getDialogButton(page, "Send comment").click();
    await inspectState("reply, too long", "Send comment", page.getByRole("alert"));
    await getDialogButton(page, "Close").click();
    await inspectState("discard comment", "Discard");
    await getDialogButton(page, "Keep editing").click();
    await page.getByRole("textbox", { name: "Comment" }).fill(texts.noteText);
    await getDialogButton(page, "Send comment").click();
    await getButton(page, "Dismiss widget tip").click();
    await server.callApi(partner, "PATCH", `/notes/${ownNote.id}`, {
      seen: true,
      liked: true,
      comment: texts.noteText,
    });
    await inspectState("Home, commented", "Draw", /commented on your drawing/);

    await openTab(page, "History");
    await inspectState("History, commented", getHistoryTiles(page).first());
    await getHistoryTiles(page, "second").click();
    await expectImageLoaded(getViewedNote(page));
    await inspectState("note, reply", "Share or save");
    await page.getByRole("button", { name: /^In reply to/ }).click();
    await inspectState("note, partner's comment", "Delete");
    await getButton(page, "Back").click();
    await getButton(page, "Next note").click();
    await inspectState("note, locked original", "Share or save", "A note older than 30 days");

    await getButton(page, "Reply").click();
    await getDialogButton(page, "Draw on it").click();
    await getButton(page, "Send").waitFor();
    await server.sendNote(partner, { text: "third" });
    await inspectState("drawing on a note", "Send", /^New drawing from/);
    await drawStroke(page);
    await getButton(page, "Close").click();
    await getButton(page, "Previous note").click();
    await getButton(page, "Reply").click();
    await getDialogButton(page, "Draw on it").click();
    await inspectState("replace draft with a note", "Replace it");
    await getDialogButton(page, "Keep my draft").click();
    await getButton(page, "Close").click();
    await getButton(page, "Back").click();
    await openTab(page, "Dates");
    await server.sendNote(partner);
    await inspectState("arrival", "Add a date", /^New drawing from/);
  },
};
