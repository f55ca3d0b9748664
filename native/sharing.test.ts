import { Share } from "react-native";

import { sharingModule } from "@/test/fakes/native";

import { sharing } from "./sharing";

it("shares text, and treats a dismissed sheet as no error", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: Share.dismissedAction });
  await sharing.shareText("KOI7AB");
  expect(share).toHaveBeenCalledWith({ message: "KOI7AB" });
});

it("shares a file with its type", async () => {
  await sharing.shareFile("file:///cache/notes.zip", "application/zip");
  expect(sharingModule.shareAsync).toHaveBeenCalledWith("file:///cache/notes.zip", { mimeType: "application/zip" });
});
