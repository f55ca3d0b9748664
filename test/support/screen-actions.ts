import { act, fireEvent, screen } from "@testing-library/react-native";

/** A string matches the start of the name, because a row's name also contains its detail line. */
function createNamePattern(name: string) {
  return new RegExp(`^${name}`);
}

export function queryButton(name: string) {
  return screen.queryByRole("button", { name: createNamePattern(name) });
}

/** Presses the last match, which is the one in the dialog when a dialog repeats its row's name. */
export async function pressButton(name: string, event?: object) {
  const buttons = await screen.findAllByRole("button", { name: createNamePattern(name), disabled: false });
  await act(async () => fireEvent.press(buttons.at(-1)!, event));
}

export async function fillFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    const field = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(field, text));
  }
}

export async function expectText(text: string | RegExp) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

/** Requires fake timers. */
export function advanceTimers(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function acknowledgeConsequences() {
  fireEvent.press(await screen.findByRole("checkbox", { checked: false }));
}
