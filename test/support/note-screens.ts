import { act, fireEvent, screen, within } from "@testing-library/react-native";

import { formatAppLink } from "@/services/navigation/app-links";

import type { TestDevice } from "./test-device";

type Element = ReturnType<typeof screen.getByTestId>;

/** Jest has no layout engine. */
export function reportLayout(element: Element) {
  fireEvent(element, "layout", { nativeEvent: { layout: { x: 0, y: 0, width: 360, height: 450 } } });
}

/** Jest has no image decoder. Resolves to the URI of the note image inside `container`. */
export async function reportImageEvent(container: Element, eventName: "load" | "error") {
  const image = await within(container).findByTestId("note-image");
  const [{ uri }] = image.props.source as [{ uri: string }];
  await act(async () => fireEvent(image, eventName, { nativeEvent: {} }));
  return uri;
}

export function openNoteLink(device: TestDevice, noteId: string | null) {
  return act(async () => device.platform.emitLink(formatAppLink({ target: "note", noteId })));
}
