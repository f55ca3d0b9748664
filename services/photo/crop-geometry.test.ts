import fc from "fast-check";

import { CENTERED_TRANSFORM, getCropRectangle, getOutputSize, panPhoto, zoomPhoto } from "./crop-geometry";

const LANDSCAPE = { width: 3000, height: 1000 };

it.each([
  [1200, 1800, 1200, 1500],
  [8000, 6000, 1280, 1600],
  [400, 300, 240, 300],
  [1170, 2532, 1168, 1460],
  [1, 1, 1, 1],
])("turns a photo of %d×%d into %d×%d", (width, height, expectedWidth, expectedHeight) => {
  const size = getOutputSize(getCropRectangle(CENTERED_TRANSFORM, { width, height }));
  expect(size).toEqual({ width: expectedWidth, height: expectedHeight });
});

it("frames the left edge after a long drag to the right", () => {
  const transform = panPhoto(CENTERED_TRANSFORM, LANDSCAPE, 99, 99);
  expect(getCropRectangle(transform, LANDSCAPE)).toEqual({ originX: 0, originY: 0, width: 800, height: 1000 });
});

it("keeps the pinched point in place", () => {
  const transform = zoomPhoto(CENTERED_TRANSFORM, LANDSCAPE, 2, -0.5, -0.625);
  expect(getCropRectangle(transform, LANDSCAPE)).toEqual({ originX: 1100, originY: 0, width: 400, height: 500 });
});

it("frames a 4:5 area inside the photo after any gestures", () => {
  const side = fc.integer({ min: 1, max: 12_000 });
  const offset = fc.double({ min: -3, max: 3, noNaN: true });
  const gesture = fc.record({ x: offset, y: offset, factor: fc.double({ min: 0.1, max: 10, noNaN: true }) });
  fc.assert(
    fc.property(fc.record({ width: side, height: side }), fc.array(gesture), (photo, gestures) => {
      const transform = gestures.reduce(
        (transform, { x, y, factor }) => zoomPhoto(panPhoto(transform, photo, x, y), photo, factor),
        CENTERED_TRANSFORM,
      );
      const { originX, originY, width, height } = getCropRectangle(transform, photo);
      expect(Math.min(originX, originY, width - 1, height - 1)).toBeGreaterThanOrEqual(0);
      expect(originX + width).toBeLessThanOrEqual(photo.width);
      expect(originY + height).toBeLessThanOrEqual(photo.height);
      expect(Math.abs(width - height * 0.8)).toBeLessThan(1);
    }),
  );
});
