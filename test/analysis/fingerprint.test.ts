import { isSameFootage, lookUpKeys, mirrored, thinned } from '@chalkline/analysis/fingerprint';
import { probeVideo } from '@chalkline/analysis/video';
import { intersection } from 'es-toolkit';
import { expect, test } from 'vitest';
import { takeFingerprint } from '../../packages/analysis/src/fingerprint/fingerprint';
import { FrameStore } from '../../packages/analysis/src/video/frame-store';
import { ffmpeg } from '../support/videos';

/** A blotchy room on a tripod, in which a dark shape rises and falls once in `seconds`. */
function aSet({ seconds = 3, left = 60 } = {}) {
  return ffmpeg(`-f lavfi -i color=gray:size=18x32:rate=30:duration=3,noise=alls=99,scale=180:320
    -f lavfi -i color=navy:size=60x100 -lavfi overlay=${left}:200-150*sin(PI*t/${seconds}):shortest=1`);
}

async function fingerprintOf(path) {
  const frames = await FrameStore.open(path, await probeVideo(path));
  return takeFingerprint(frames, [{ startSeconds: 0, topSeconds: 1.5 }]).finally(() =>
    frames.close(),
  );
}

const original = await aSet();
const known = await fingerprintOf(original);

function isKnown(fresh) {
  const isFound = intersection(lookUpKeys(fresh), lookUpKeys(known)).length > 0;
  return isFound && isSameFootage(fresh, thinned(known));
}

test.each([
  ['saved again, smaller', '-vf scale=126:224 -crf 28'],
  ['trimmed at both ends', '-ss 0.3 -t 1.9'],
  ['saved at another frame rate', '-vf fps=24'],
  ['brightened', '-vf lutyuv=y=val*1.1+8'],
])('a video that was %s is known again', async (_, options) => {
  const copy = await ffmpeg(`-i ${original} ${options}`);

  expect(isKnown(await fingerprintOf(copy))).toBe(true);
});

test('a mirrored video is known by its mirrored fingerprint', async () => {
  const copy = await ffmpeg(`-i ${original} -vf hflip`);

  expect(isKnown(mirrored(await fingerprintOf(copy)))).toBe(true);
});

test.each([
  ['a little slower', { seconds: 3.4 }],
  ['a little to one side', { left: 64 }],
])('a second set from the same tripod, %s, is another video', async (_, difference) => {
  const second = await fingerprintOf(await aSet(difference));

  expect(isSameFootage(second, thinned(known))).toBe(false);
});
