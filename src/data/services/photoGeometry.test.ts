import { assert, integer, property, record } from 'fast-check';

import { getCropRectangle } from './photoGeometry';

const sizeArbitrary = record({
  width: integer({ min: 1, max: 3000 }),
  height: integer({ min: 1, max: 3000 }),
});
const PROPERTY_OPTIONS = { seed: 43, numRuns: 1000 };

it.each([
  [1920, 1080, { originX: 240, originY: 0, width: 1440, height: 1080 }],
  [1200, 1600, { originX: 0, originY: 350, width: 1200, height: 900 }],
  [1001, 1002, { originX: 0, originY: 125, width: 1001, height: 751 }],
])('crops %i × %i around its centre', (width, height, expected) => {
  expect(getCropRectangle({ width, height })).toEqual(expected);
});

it('returns a non-empty integer rectangle inside the image', () => {
  assert(
    property(sizeArbitrary, (size) => {
      const { originX, originY, width, height } = getCropRectangle(size);

      expect([originX, originY, width, height].every(Number.isInteger)).toBe(true);
      expect(Math.min(originX, originY)).toBeGreaterThanOrEqual(0);
      expect(Math.min(width, height)).toBeGreaterThan(0);
      expect(originX + width).toBeLessThanOrEqual(size.width);
      expect(originY + height).toBeLessThanOrEqual(size.height);
    }),
    PROPERTY_OPTIONS,
  );
});

it('returns a rectangle less than one pixel from 4:3', () => {
  assert(
    property(sizeArbitrary, (size) => {
      const { width, height } = getCropRectangle(size);

      expect(Math.abs(height - (width * 3) / 4)).toBeLessThan(1);
    }),
    PROPERTY_OPTIONS,
  );
});

it('does not crop a cropped image again', () => {
  assert(
    property(sizeArbitrary, (size) => {
      const { width, height } = getCropRectangle(size);

      expect(getCropRectangle({ width, height })).toEqual({ originX: 0, originY: 0, width, height });
    }),
    PROPERTY_OPTIONS,
  );
});
