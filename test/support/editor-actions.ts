import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { captureRef } from "react-native-view-shot";

import { NoteSurface } from "@/components/drawing/note-surface";

import { RENDER_BYTES, type TestDevice } from "./test-device";

export const NOTE_SIZE = { width: 400, height: 500 };

/** The test renderer computes no layout. */
export async function layOutNote() {
  fireEvent(await screen.findByTestId("note-area"), "layout", { nativeEvent: { layout: NOTE_SIZE } });
}

/** Resolves to the note surface that waits to be captured. */
export async function layOutCapture() {
  const surface = (await screen.findByTestId("capture-stage")).findByType(NoteSurface);
  fireEvent(surface, "layout");
  return surface;
}

/** Waits for the second capture of a photo note, which has no photo. */
export async function layOutOverlayCapture() {
  await waitFor(() => expect(screen.getByTestId("capture-stage").findByType(NoteSurface).props.photoUri).toBeNull());
  await layOutCapture();
}

/** Needs `jest.mock("react-native-view-shot")`. */
export function mockCapture(device: TestDevice) {
  jest
    .mocked(captureRef)
    .mockReset()
    .mockImplementation(async () => {
      device.platform.state.temporaryFiles.set("file:///tmp/capture", RENDER_BYTES);
      return "file:///tmp/capture";
    });
}
