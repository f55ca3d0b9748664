import { getBackoffDelayMs } from "./backoff";

afterEach(() => jest.restoreAllMocks());

it.each([
  [0, [1500, 3000, 225_000]],
  [1, [2500, 5000, 300_000]],
])("varies each step by a quarter within the cap, for the random value %i", (randomValue, expectedDelaysMs) => {
  jest.spyOn(Math, "random").mockReturnValue(randomValue);
  expect([1, 2, 20].map((failureCount) => getBackoffDelayMs(failureCount))).toEqual(expectedDelaysMs);
});
