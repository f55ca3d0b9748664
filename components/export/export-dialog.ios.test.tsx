import { act, screen, waitFor } from "@testing-library/react-native";
import { Modal } from "react-native";

import { renderApp } from "@/test/support/render-app";
import { expectText, pressButton } from "@/test/support/screen-actions";
import { createPairedDevice } from "@/test/support/test-device";

it("opens the share sheet only after the dialog is dismissed, and shows the dialog again afterwards", async () => {
  const { device } = await createPairedDevice();
  let closeSheet = () => {};
  const shareFile = jest
    .spyOn(device.platform.sharing, "shareFile")
    .mockImplementation(() => new Promise((resolve) => (closeSheet = resolve)));
  await renderApp(device);
  await pressButton("Settings");
  await pressButton("Export");
  const { onShow, onDismiss } = screen.UNSAFE_getByType(Modal).props;
  onShow();

  jest.useFakeTimers();
  await pressButton("Export");
  await waitFor(() => expect(screen.queryByText("Export your notes")).toBeNull());
  expect(shareFile).not.toHaveBeenCalled();
  await act(async () => onDismiss());
  jest.useRealTimers();
  expect(shareFile).toHaveBeenCalledTimes(1);
  expect(screen.queryByText("Export your notes")).toBeNull();

  await act(async () => closeSheet());
  await expectText("Export ready");
});

it("opens no share sheet above the lock screen", async () => {
  const { device } = await createPairedDevice();
  const { cacheFiles, state } = device.platform;
  const { isLocked } = device.services.appLock;
  const downloadFile = cacheFiles.downloadFile.bind(cacheFiles);
  jest.spyOn(cacheFiles, "downloadFile").mockImplementation((path, request) => {
    isLocked.setValue(true);
    return downloadFile(path, request);
  });
  await renderApp(device);
  await pressButton("Settings");
  await pressButton("Export");
  await pressButton("Export");
  await act(async () => isLocked.setValue(false));
  await expectText("Export ready");
  expect(state.sharedItems).toEqual([]);

  await pressButton("Share");
  expect(state.sharedItems).toMatchObject([{ mimeType: "application/zip" }]);
});
