import { toKg } from '@chalkline/shared';
import { expect, test } from 'vitest';

import { platesFor } from './plates';

test('405 lb is four full plates a side', () => {
  expect(platesFor(toKg(405, 'lb'), 'lb')).toEqual([45, 45, 45, 45]);
});

test('the heaviest plates go on first', () => {
  expect(platesFor(130, 'kg')).toEqual([20, 20, 10, 5]);
});

test('a load lighter than the bar takes no plates', () => {
  expect(platesFor(16, 'kg')).toEqual([]);
});
