import { expect, test } from 'vitest';

import { findRings } from './rings';

const importsIn = (...lines) =>
  lines.map((line) => line.split(' → ')).map(([from, to]) => ({ from, to }));

test.each([
  ['two folders, though no file is in one', ['a/one → b/two', 'b/three → a/four']],
  ['three folders', ['a/one → b/two', 'b/two → c/three', 'c/four → a/five']],
  ['subfolders', ['a/x/one → a/y/two', 'a/y/three → a/x/deep/four']],
  ['a folder and a file beside it', ['a/one → helper', 'helper → a/two']],
])('a ring of %s is found', (_of, lines) => {
  expect(findRings(importsIn(...lines))).toEqual([importsIn(...lines)]);
});

test('two ways down to the same folder are no ring', () => {
  expect(findRings(importsIn('a/one → b/two', 'a/one → c/three', 'b/two → c/four'))).toEqual([]);
});
