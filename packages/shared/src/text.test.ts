import { expect, test } from 'vitest';

import { toAsciiDigits } from './text';

test.each(['arab', 'arabext', 'beng', 'deva', 'fullwide', 'latn', 'mathmono', 'mymr', 'thai'])(
  'the digits of the %s numbering system are read',
  (numberingSystem) => {
    const format = new Intl.NumberFormat('en', { numberingSystem, useGrouping: false });

    expect(toAsciiDigits(format.format(1234567890))).toBe('1234567890');
  },
);

test('superscripts and fractions are not digits', () => {
  expect(toAsciiDigits('10² 2½')).toBe('10² 2½');
});
