import { expect, test } from 'vitest';

import { barPathAt } from './bar-path';

const REP = { startSeconds: 1, lockoutSeconds: 2 };

/** The bar's height on the stage, each half second from lift-off. */
function aBar(...ys) {
  return ys.map((y, index) => ({ seconds: 1 + index / 2, points: [[500, y]] }));
}

const pacesOf = (bar) => [...new Set(barPathAt(bar, REP, 2).map(({ pace }) => pace))];

test('the path reaches only as far as the bar has come', () => {
  expect(barPathAt(aBar(800, 650, 500), REP, 1.25).at(-1).to).toEqual([500, 725]);
});

test('the path stops at lockout while the bar is lowered', () => {
  expect(barPathAt(aBar(800, 650, 500, 700), REP, 2.5).at(-1).to).toEqual([500, 500]);
});

test('an even pull has one pace', () => {
  expect(pacesOf(aBar(800, 650, 500))).toEqual(['steady']);
});

test('a pull that sticks near the top is fast and then slow', () => {
  expect(pacesOf(aBar(800, 550, 500))).toEqual(['fast', 'slow']);
});

test('a bar that was never seen has no path', () => {
  expect(barPathAt([], REP, 2)).toEqual([]);
});
