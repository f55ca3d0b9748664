import { formatByteCount } from "./format-bytes";

it.each([
  [0, "0 KB"],
  [999_499, "999 KB"],
  [999_500, "1.0 MB"],
  [48_260_000, "48.3 MB"],
  [999_950_000, "1.00 GB"],
  [21_474_836_480, "21.47 GB"],
])("formats %d bytes as %s", (byteCount, expectedLabel) => {
  expect(formatByteCount(byteCount)).toBe(expectedLabel);
});
