import { expect, test } from 'vitest';
import { leastSquares } from './least-squares';

const ANYTHING = { mean: 0, spread: 1000 };

test('the shared unknown and each frame’s own are found together', () => {
  const angles = [0.3, 0.9, 1.4];
  const frames = angles.map((truth) => ({
    own: { angle: 1 },
    residuals: ({ radius }, { angle }) => [
      radius * Math.cos(angle) - 5 * Math.cos(truth),
      radius * Math.sin(angle) - 5 * Math.sin(truth),
    ],
  }));

  const fit = leastSquares({
    priors: { shared: { radius: ANYTHING }, own: { angle: ANYTHING } },
    shared: { radius: 3 },
    frames,
  });

  expect(fit.shared.radius).toBeCloseTo(5);
  expect(fit.frames.map(({ own }) => own.angle)).toEqual(angles.map((at) => expect.closeTo(at)));
});

test('a measurement and a prior that are equally sure meet halfway', () => {
  const fit = leastSquares({
    priors: { shared: { length: { mean: 10, spread: 1 } }, own: { unused: ANYTHING } },
    shared: { length: 10 },
    frames: [{ own: { unused: 0 }, residuals: ({ length }) => [length - 20] }],
  });

  expect(fit.shared.length).toBeCloseTo(15);
});
