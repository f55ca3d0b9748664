import { act, render, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";

import { dateDialog } from "@/test/fakes/native";

import { DatePicker } from "./date-picker";

let closeDialog: (result: object) => void;

function getNativeOptions() {
  if (Platform.OS === "android") return dateDialog.open.mock.lastCall[0];
  return { ...screen.root.props, value: screen.root.props.date };
}

/** Returns the day that the native picker shows for `timestamp`. */
function formatNativeDate(timestamp: number) {
  return new Date(timestamp).toLocaleDateString("sv", { timeZone: getNativeOptions().timeZoneName });
}

/** Both native pickers keep the time of day of their initial value. */
function selectDate(date: string) {
  return selectTimestamp(Date.parse(date + new Date(getNativeOptions().value).toISOString().slice(10)));
}

function selectTimestamp(timestamp: number) {
  return act(async () =>
    Platform.OS === "android"
      ? closeDialog({ action: "dateSetAction", timestamp })
      : screen.root.props.onChange({ nativeEvent: { timestamp } }),
  );
}

beforeEach(() => {
  dateDialog.open.mockReset().mockImplementation(() => new Promise((resolve) => (closeDialog = resolve)));
  dateDialog.dismiss.mockClear();
});

it("shows the value, from 1900 to 2100, independently of the device's zone", () => {
  render(<DatePicker value="2027-02-21" onChange={jest.fn()} onClose={jest.fn()} />);
  const { minimumDate, value, maximumDate, timeZoneName } = getNativeOptions();

  expect(timeZoneName).toBe("UTC");
  expect([minimumDate, value, maximumDate].map(formatNativeDate)).toEqual(["1900-01-01", "2027-02-21", "2100-12-31"]);
});

it.each(["1900-01-01", "1970-01-01", "2024-02-29", "2100-12-31"])("reports the selected day %s", async (date) => {
  const calls: string[] = [];
  render(<DatePicker value="2027-02-21" onChange={(value) => calls.push(value)} onClose={() => calls.push("close")} />);
  await selectDate(date);

  expect(calls).toEqual(Platform.select({ ios: [date], android: [date, "close"] }));
});

it("shows and reports a time of day, independently of the device's zone", async () => {
  const onChange = jest.fn();
  render(<DatePicker mode="time" value="08:05" onChange={onChange} onClose={jest.fn()} />);
  const { value, timeZoneName } = getNativeOptions();
  expect(new Date(value).toLocaleTimeString("sv", { timeZone: timeZoneName })).toBe("08:05:00");

  await selectTimestamp(Date.parse("2000-01-01T23:59:00Z"));
  expect(onChange.mock.calls).toEqual([["23:59"]]);
});

if (Platform.OS === "android") {
  it("keeps one dialog across renders, and reports a cancellation to the latest onClose", async () => {
    const handlers = { onChange: jest.fn(), onClose: jest.fn() };
    render(<DatePicker value="2027-02-21" onChange={jest.fn()} onClose={jest.fn()} />);
    screen.rerender(<DatePicker value="2027-02-21" {...handlers} />);
    closeDialog({ action: "dismissedAction" });

    await waitFor(() => expect(handlers.onClose).toHaveBeenCalledTimes(1));
    expect(handlers.onChange).not.toHaveBeenCalled();
    expect(dateDialog.open).toHaveBeenCalledTimes(1);
    screen.unmount();
    expect(dateDialog.dismiss).toHaveBeenCalledTimes(1);
  });
}
