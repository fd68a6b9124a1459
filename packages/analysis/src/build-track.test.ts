import { TRACK_JOINTS } from '@chalkline/shared';
import { expect, test } from 'vitest';
import { anObservedSet } from '../../../test/support/observed-sets';
import { measureSet } from './body/measure-set';
import { buildTrack } from './build-track';

const trackOf = (set) => buildTrack(set, measureSet(set));
const drawnIn = ({ joints }) => TRACK_JOINTS.filter((_, index) => joints[index]);

test('at an angle, both sides of the body are drawn', () => {
  const [first] = trackOf(anObservedSet([{}], { view: 'angled' })).frames;

  expect(drawnIn(first)).toEqual(TRACK_JOINTS);
});

test('a joint that the model put on a bystander is not drawn', () => {
  const set = anObservedSet([{}], { view: 'angled' });

  set.pulls[0].frames[0].pose.leftElbow.y -= 150;

  expect(drawnIn(trackOf(set).frames[0])).toHaveLength(TRACK_JOINTS.length - 1);
});

test('a joint keeps its side when its twin is hidden', () => {
  const set = anObservedSet([{}], { view: 'angled' });
  const [whole] = trackOf(set).frames;

  set.pulls[0].frames[0].pose.leftAnkle.confidence = 0;

  const { joints } = trackOf(set).frames[0];
  expect(joints.map((joint, index) => joint ?? whole.joints[index])).toEqual(whole.joints);
});

test('a lifter who is mostly hidden has no limb drawn', () => {
  const set = anObservedSet([{}], { hidden: ['ear', 'elbow', 'wrist', 'knee', 'ankle'] });

  expect(trackOf(set).frames.flatMap(drawnIn)).toEqual([]);
});

test('from the front, no outline is drawn as the back', () => {
  const { frames } = trackOf(anObservedSet([{}], { view: 'front' }));

  expect(frames.filter(({ backLine }) => backLine)).toEqual([]);
});
