import { render, screen } from "@testing-library/react-native";
import { LinearGradient, Path } from "react-native-svg";

import { STICKER_PACKS } from "@/constants/stickers";

import { StickerArtwork } from "./sticker-artwork";

const STICKER_IDS = STICKER_PACKS.flatMap(({ stickerIds }) => stickerIds);
const MAX_PATH_COUNT = 32;
const POINT_COUNT_BY_COMMAND = { M: 1, L: 1, Q: 2, C: 3, Z: 0 };

const getGradientIds = () => screen.UNSAFE_getAllByType(LinearGradient).map(({ props }) => props.id);

// A browser draws a malformed path up to the error, but the Android parser throws.
it.each(STICKER_IDS)("draws %s with few paths, each well-formed and with a defined paint", (stickerId) => {
  render(<StickerArtwork stickerId={stickerId} size={64} />);
  const paths = screen.UNSAFE_getAllByType(Path).map(({ props }) => props);
  const gradientFills = getGradientIds().map((id) => `url(#${id})`);
  const malformedCommands = paths
    .flatMap(({ d }) => d.split(/(?=[A-Za-z])/))
    .filter((command) => (command.match(/[\d.]+/g) ?? []).length !== 2 * POINT_COUNT_BY_COMMAND[command[0]]);

  expect(paths.length).toBeLessThanOrEqual(MAX_PATH_COUNT);
  expect(malformedCommands).toEqual([]);
  expect(paths.filter(({ fill }) => fill.startsWith("url") && !gradientFills.includes(fill))).toEqual([]);
});

it("gives each copy of a sticker gradient ids of its own", () => {
  render(
    <>
      <StickerArtwork stickerId="heart" size={64} />
      <StickerArtwork stickerId="heart" size={64} />
    </>,
  );
  expect([...new Set(getGradientIds())]).toEqual(getGradientIds());
});

it.each(["unicorn", "constructor", ""])("draws nothing for the unknown id %j", (stickerId) => {
  render(<StickerArtwork stickerId={stickerId} size={64} />);
  expect(screen.toJSON()).toBeNull();
});
