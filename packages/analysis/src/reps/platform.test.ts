import { expect, test } from 'vitest';
import { FLOOR, LOCKOUT, repeated, tracksThrough } from '../../../../test/support/sparse-tracks';
import { skeletonOf } from '../skeleton';
import { platformUnder } from './platform';

const aBody = (position, zoom = 2) =>
  skeletonOf(tracksThrough([position, position], { zoom }).coarsePoses[0]);

const STANDING = aBody(LOCKOUT);
/** As from the front, where a bent body looks shorter. */
const BENT = aBody(FLOOR, 1.5);

test('a lifter who is mostly bent over is measured as they stand', () => {
  const { bodyLength } = platformUnder([...repeated(20, BENT), STANDING]);

  expect(bodyLength).toBe(STANDING.length);
});

test('the walk up to the phone does not make the lifter larger', () => {
  const walk = [aBody(LOCKOUT, 2.5), aBody(LOCKOUT, 3)];

  const { bodyLength } = platformUnder([...repeated(20, BENT), ...repeated(4, STANDING), ...walk]);

  expect(bodyLength).toBe(STANDING.length);
});
