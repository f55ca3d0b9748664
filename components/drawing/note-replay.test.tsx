import { act, render, screen } from "@testing-library/react-native";
import { Path } from "react-native-svg";

import { createDraft } from "@/test/support/test-device";

import { NoteReplay } from "./note-replay";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("draws a large drawing progressively, and finishes once within 2 s", () => {
  const strokes = Array.from({ length: 120 }, (_, row) => ({
    color: "#E5322D",
    width: 6,
    points: Array.from({ length: 20 }, (_, column) => [column / 20, row / 120]),
  }));
  const countPaths = () => screen.UNSAFE_queryAllByType(Path).length;
  const onFinish = jest.fn();
  render(<NoteReplay note={createDraft({ strokes })} width={320} onFinish={onFinish} />);
  expect(countPaths()).toBe(0);

  act(() => jest.advanceTimersByTime(1000));
  expect(countPaths()).toBeGreaterThan(50);
  expect(countPaths()).toBeLessThan(100);
  expect(onFinish).not.toHaveBeenCalled();

  act(() => jest.advanceTimersByTime(1000));
  expect(countPaths()).toBe(120);
  expect(onFinish).toHaveBeenCalledTimes(1);
});
