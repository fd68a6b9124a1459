import { expect, test } from 'vitest';
import { captionsSvg, faultCaptionAt, repCountAt } from './captions';

function aRep(startSeconds, changes = {}) {
  const times = { startSeconds, lockoutSeconds: startSeconds + 1, endSeconds: startSeconds + 2 };
  return { ...times, completed: true, faults: [], findings: [], ...changes };
}

const findings = [
  { check: 'rounded-back', title: 'Rounded back' },
  { check: 'hitch', title: 'Hitch' },
];
const REPS = [
  aRep(0),
  aRep(3, { faults: ['rounded-back', 'hitch'], findings }),
  aRep(6, { completed: false }),
];

test.each([
  [0.9, 0],
  [1, 1],
  [8, 2],
])('at %d s, %i of the completed reps have locked out', (seconds, done) => {
  expect(repCountAt(REPS, seconds)).toEqual({ done, total: 2 });
});

test.each([
  [1, ''],
  [4, 'Rounded back +1'],
  [7, 'Missed attempt'],
])('the caption at %d s is "%s"', (seconds, caption) => {
  expect(faultCaptionAt(REPS, seconds)).toBe(caption);
});

test('a title stays text', () => {
  const svg = captionsSvg({ reps: [], title: '<image href="x"/>', seconds: 0 }, { width: 360 });

  expect(svg).toContain('&lt;image href=&quot;x&quot;/&gt;');
});
