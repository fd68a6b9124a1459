import { expect, test } from 'vitest';

import { networkOf } from './network';

test.each([
  ['192.0.2.1', '::ffff:192.0.2.1'],
  ['2001:db8:1:2::1', '2001:0db8:0001:0002:aaaa:bbbb:cccc:dddd'],
  ['not an address', ''],
])('%j and %j are one network', (a, b) => {
  expect(networkOf(a)).toBe(networkOf(b));
});

test.each([
  ['192.0.2.1', '192.0.2.2'],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2'],
  ['2001:db8:1:2::1', '2001:db8:1:3::1'],
])('%j and %j are two networks', (a, b) => {
  expect(networkOf(a)).not.toBe(networkOf(b));
});
