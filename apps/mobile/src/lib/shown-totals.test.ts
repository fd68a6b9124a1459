import { expect, test } from 'vitest';

import { formatTotal } from './shown-totals';

test('volume shows in whole pounds', () => {
  expect(formatTotal(700, 'lb')).toBe('1,543 lb');
});
