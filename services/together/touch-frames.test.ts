import { MAX_FRAME_POINT_COUNT, touchFrameSchema } from "@lovesprig/core";
import fc from "fast-check";

import { decodeMove, decodePoint, encodeMove, encodePoint } from "./touch-frames";

it("encodes any samples as a valid move frame that decodes without drift", () => {
  const coordinate = fc.double({ min: -5, max: 5, noNaN: true });
  const samples = fc.array(fc.tuple(coordinate, coordinate), { minLength: 1, maxLength: MAX_FRAME_POINT_COUNT });
  fc.assert(
    fc.property(samples, (points) => {
      const frame = encodeMove(points.map(encodePoint));
      expect(touchFrameSchema.safeParse(frame).success).toBe(true);
      // JSON does not distinguish -0 from 0.
      expect(JSON.stringify(decodeMove(frame))).toBe(JSON.stringify(points.map(encodePoint).map(decodePoint)));
    }),
  );
});
