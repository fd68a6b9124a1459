import { range, uniqBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toCrop } from '../../pose/crop';
import { isInside } from '../../video/picture';
import { fineCrop } from './fine-crop';

const PLATFORM = { feet: { x: 0, y: 0 }, bodyLength: 1 };

/** How far real lifters' joints reach from their feet, in body lengths. */
const REACHES = [
  { phase: 'lift-off', behind: 0.32, ahead: 0.45, above: 0.95 },
  { phase: 'top', behind: 0.3, ahead: 0.32, above: 1.3 },
];

test('every crop holds the whole lifter, whichever way they face', () => {
  const [reaches, facings] = [fc.constantFrom(...REACHES), fc.constantFrom(1, -1)];
  fc.assert(
    fc.property(reaches, facings, fc.nat(30), ({ phase, behind, ahead, above }, facing, index) => {
      const crop = fineCrop(PLATFORM, facing, phase, index);

      const corners = [
        toCrop(crop, { x: -facing * behind, y: 0.05 }),
        toCrop(crop, { x: facing * ahead, y: -above }),
      ];
      expect(corners.filter(({ x, y }) => !isInside(crop, x, y))).toEqual([]);
    }),
    { seed: 1 },
  );
});

test('no two frames of a pull are cropped alike', () => {
  const crops = range(22).map((index) => fineCrop(PLATFORM, 1, 'top', index));

  expect(uniqBy(crops, ({ centre }) => centre.x)).toHaveLength(22);
});
