import { failFileOperations, ignoreStorageErrors } from "./faults";
import type { StateGroup } from "./state-group";
import { createPhotoJpeg } from "../../../support/images";
import { getDialogButton, pressRow } from "../account";
import {
  drawStroke,
  getButton,
  getOption,
  getTextBox,
  openCanvas,
  pickPhoto,
  pickShade,
  pinchNote,
  submitText,
} from "../editor";
import { HEART_STROKE } from "../heart-stroke";

export const CANVAS_STATES: StateGroup = {
  name: "canvas",
  routeNames: ["Canvas"],
  async visitStates({ user, texts, openPhone, inspectState }) {
    const phone = await openPhone({ account: user, hasTouch: true });
    const { page } = phone;
    await openCanvas(page);
    await inspectState("canvas, empty", "Add text");
    await getButton(page, "Paper").click();
    await inspectState("paper", getOption(page, "Plain"));
    await pickShade(page, "Yellow", 1);
    await getButton(page, "More colours").click();
    await inspectState("shades", "Close");
    await pickShade(page, "Red", 3);
    await drawStroke(page, HEART_STROKE, 1);
    await pinchNote(
      page,
      [
        [0.4, 0.3],
        [0.6, 0.3],
      ],
      [
        [0.2, 0.4],
        [0.8, 0.4],
      ],
    );
    await inspectState("canvas, zoomed", "Reset zoom");
    await getButton(page, "Stickers").click();
    await inspectState("stickers", "Sunshine");
    await getButton(page, "Sunshine").click();
    await page.getByRole("slider", { name: "Sticker rotation" }).click();
    await inspectState("canvas, sticker selected", "Delete sticker");
    await getButton(page, "Add text").click();
    await page.getByRole("textbox").fill(texts.noteText);
    await inspectState("note text", "Done");
    await getButton(page, "Cancel").click();
    await inspectState("discard note text", "Keep editing");
    await getDialogButton(page, "Keep editing").click();
    await submitText(page, texts.noteText);
    await inspectState("canvas, text selected", "Send", getTextBox(page, texts.noteText));

    await getButton(page, "Note options").click();
    await inspectState("note options", "Change paper");
    await pressRow(page, "Description");
    await inspectState("note description", "Done");
    await submitText(page, texts.noteText);
    await getButton(page, "Note options").click();
    await pressRow(page, "Start over");
    await inspectState("start over", "Start over", "Start over?");
    await getDialogButton(page, "Keep editing").click();

    await getButton(page, "Note options").click();
    await pressRow(page, "Start from a card");
    await inspectState("cards", "Birthday");
    await getButton(page, "Birthday").click();
    await inspectState("replace draft", "Use the card");
    await getButton(page, "Use the card").click();
    await inspectState("canvas, card", "Send");

    await failFileOperations(phone, "put");
    await drawStroke(page);
    await inspectState("canvas, save failed", "Send", "Couldn’t save your draft");
    await getButton(page, "Send").click();
    await inspectState("canvas, send failed", "Send", "Couldn’t send");
    await phone.restartApp();
    await getButton(page, "Draw").waitFor();
    await failFileOperations(phone, "get");
    await getButton(page, "Draw").click();
    await inspectState("draft, unreadable", "Try again");
    ignoreStorageErrors(phone);
  },
};

export const PHOTO_STATES: StateGroup = {
  name: "photo",
  routeNames: ["Photo"],
  async visitStates({ user, texts, openPhone, inspectState }) {
    const { page, updateSettings } = await openPhone({ account: user, deniedPhotoSources: ["camera", "gallery"] });
    await getButton(page, "Photo").click();
    await inspectState("photo access denied", "Open settings");
    await updateSettings({ deniedPhotoSources: ["camera"] });
    await inspectState("camera access denied", "Choose from gallery");
    await updateSettings({ deniedPhotoSources: [] });
    await inspectState("photo source", "Take a photo");
    await pickPhoto(page, { buffer: Buffer.from("not an image") });
    await inspectState("photo, unreadable", "Choose from gallery", page.getByRole("alert"));

    await pickPhoto(page, { buffer: await createPhotoJpeg({ width: 900, height: 900 }) }, "Take a photo");
    await inspectState("crop", "Use photo");
    await getButton(page, "Back").click();
    await inspectState("discard photo", "Keep");
    await getDialogButton(page, "Keep").click();
    await getButton(page, "Use photo").click();
    await inspectState("photo text", "Done");
    await getButton(page, "Cancel").click();
    await inspectState("photo editor, no text", "Add text", "Add text to send this photo");
    await getButton(page, "Add text").click();
    await submitText(page, texts.noteText);
    await inspectState("photo editor", "Send");
    await getButton(page, "Note options").click();
    await inspectState("photo options", "Change photo");
  },
};
