import { toKg } from '@chalkline/shared';
import { fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { shiftDay } from '@/lib/progress';
import { formatDay, formatWeekday } from '@/lib/wording';

import {
  analyseNextAs,
  createTestDevice,
  fillIn,
  fixedAnalysis,
  openApp,
  press,
  sampleVideoPath,
  signUpLifter,
} from '../support';
import { fixToday } from '../support/fixed-date';

const today = '2025-06-11';
fixToday(today);
const daysAgo = (days) => shiftDay(today, -days);

/** A lifter whose sets are 140 kg × 5, today and not filmed, unless they say otherwise. */
async function lifterWith(sets, profile = {}) {
  const lifter = await signUpLifter(profile);
  for (const { ago = 0, score, ...fields } of sets) {
    const lift = await lifter.saveLift({ performedAt: daysAgo(ago), ...fields });
    if (score === undefined) continue;
    await analyseNextAs(lifter, fixedAnalysis(lift.reps, { overall: score }));
    await lifter.upload(lift.id, sampleVideoPath);
    await lifter.waitForResult(lift.id);
  }
  return lifter;
}

async function openProgress(sets, profile?) {
  return openApp({ lifter: await lifterWith(sets, profile), url: '/progress' });
}

async function openWhileLogLoads() {
  const device = await createTestDevice();
  device.network.holdNextReply('GET /lifts');
  await openApp({ lifter: await lifterWith([{}]), device, url: '/progress' });
  await screen.findByLabelText('Loading your log');
  return device;
}

function findChart(name: RegExp) {
  return screen.findByRole('adjustable', { name });
}

/** Swipes back from the latest mark as a screen reader does, and gives what it says for each. */
async function readBack(name: RegExp, marks: number) {
  const readings = [];
  for (let mark = 0; mark < marks; mark++) {
    fireEvent(await findChart(name), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
    readings.push((await findChart(name)).props['aria-valuetext']);
  }
  return readings;
}

/** Drags a finger sideways through a chart, over each x in turn. */
async function dragAcross(name: RegExp, xs: number[]) {
  let detector = await findChart(name);
  while (!detector.props.gesture) detector = detector.parent;
  const [drag] = detector.props.gesture.toGestureArray();
  fireGestureHandler(
    drag,
    xs.map((x) => ({ x, y: 80 })),
  );
}

test('acceptance check 1: a new account is asked to log a lift', async () => {
  await openProgress([]);

  expect(await screen.findByText('Log a lift to see progress')).toBeVisible();
});

test('acceptance check 9: 163.5 kg at 80 kg is 2.04, and reaches 1×, 1.5× and 2×', async () => {
  await openProgress([{ weightKg: 140, reps: 5 }], { bodyweightKg: 80 });

  expect(await screen.findByText('2.04 × bodyweight')).toBeVisible();
  expect(
    screen.getByLabelText(/^1× reached, 1.5× reached, 2× reached, 2.5× not reached/),
  ).toBeVisible();
});

test('the gauge gives the weight to the next milestone', async () => {
  await openProgress([{ weightKg: 140, reps: 5 }], { bodyweightKg: 80 });

  expect(await screen.findByLabelText(/36.5 kg to reach 2.5×/)).toBeVisible();
});

test('the prompt for a bodyweight leads to the gauge', async () => {
  await openProgress([{ weightKg: 140, reps: 5 }]);

  await press('Add bodyweight');
  await fillIn(/^Bodyweight/, '80');
  await press('Save');

  expect(await screen.findByText('2.04 × bodyweight')).toBeVisible();
});

test("the strength chart reads each day's best, and says which were records", async () => {
  await openProgress([
    { ago: 7, weightKg: 140, reps: 5 },
    { ago: 7, weightKg: 150, reps: 1 },
    { ago: 0, weightKg: 160, reps: 1 },
  ]);

  expect(await readBack(/^Estimated 1RM/, 2)).toEqual([
    `160 kg, ${formatDay(daysAgo(0))} · 160 kg × 1`,
    `163.5 kg, ${formatDay(daysAgo(7))} · 140 kg × 5 · Record`,
  ]);
});

test('a drag to the left edge of a chart reads its first day', async () => {
  await openProgress([{ ago: 60, weightKg: 100, reps: 1 }, { ago: 30 }, { ago: 0 }]);

  await dragAcross(/^Estimated 1RM/, [300, 200, 100, 0]);

  expect(await screen.findByText(`${formatDay(daysAgo(60))} · 100 kg × 1 · Record`)).toBeVisible();
});

test('a card goes back to its current figure after it has been read', async () => {
  await openProgress([{ ago: 7, reps: 1 }, { reps: 5 }]);
  await readBack(/^Weekly volume/, 2);

  await press('Back to the current figure');

  expect(await screen.findByText('700 kg this week')).toBeVisible();
});

test('a longer range takes in older lifts', async () => {
  await openProgress([
    { ago: 150, weightKg: 100, reps: 1 },
    { ago: 120, weightKg: 130, reps: 1 },
    { ago: 0, weightKg: 140, reps: 1 },
  ]);
  await screen.findByText('+10 kg');

  await press('6 months', 'radio');

  expect(await screen.findByText('+40 kg')).toBeVisible();
});

test('a range with no lifts says when the last one was', async () => {
  await openProgress([{ ago: 200 }]);

  await press('3 months', 'radio');

  const lastDay = formatDay(daysAgo(200));
  expect(
    await screen.findByText(`No lifts in the last 3 months. Your last was on ${lastDay}.`),
  ).toBeVisible();
});

test('the rolling average counts analyses from before the range', async () => {
  await openProgress([{ ago: 120, score: 60 }, { score: 90 }]);

  expect(
    await findChart(/^Form score in the last 3 months: 1 analysed set/),
  ).toHaveAccessibilityValue({
    text: /^90 out of 100, .* Average 75$/,
  });
});

test('a lifter who has filmed nothing is invited to', async () => {
  await openProgress([{}]);

  expect(await screen.findByRole('button', { name: 'Film a set' })).toBeVisible();
});

test('a week off has a bar of its own', async () => {
  await openProgress([{ ago: 14, reps: 1 }, { reps: 5 }]);

  const readings = await readBack(/^Weekly volume/, 3);

  expect(readings.map((reading) => reading.split(',')[0])).toEqual(['700 kg', '0 kg', '140 kg']);
});

test('the heatmap reads the sets of each day, back from today', async () => {
  await openProgress([{ ago: 1 }, { ago: 1 }]);

  expect(await readBack(/^Sets on each day/, 2)).toEqual([
    `0 sets, ${formatWeekday(daysAgo(0))}`,
    `2 sets, ${formatWeekday(daysAgo(1))}`,
  ]);
});

test('a lifter who uses pounds sees no kilograms', async () => {
  await openProgress([{ weightKg: toKg(225, 'lb'), reps: 10 }], { unit: 'lb', bodyweightKg: 80 });

  expect(await screen.findByText('2,250 lb this week')).toBeVisible();
  expect(screen.queryByText(/kg/)).toBeNull();
});

test('a set saved offline is charted at once', async () => {
  const { device } = await openProgress([]);
  await press('Log a lift');
  device.network.goOffline();

  await fillIn(/^Weight/, '100');
  await fillIn(/^Reps/, '3');
  await press(/^Save/);

  expect(await screen.findByText('300 kg this week')).toBeVisible();
});

test('a log that is still on its way is not called empty', async () => {
  await openWhileLogLoads();

  expect(screen.queryByText('Log a lift to see progress')).toBeNull();
});

test('a log that did not load can be tried again', async () => {
  const { network } = await openWhileLogLoads();
  network.loseServer();
  await screen.findByText('Your log did not load');
  network.goOnline();

  await press('Try again');

  expect(await screen.findByText('700 kg this week')).toBeVisible();
});

test('a variant has a strength chart of its own', async () => {
  await openProgress([
    { weightKg: 200, reps: 1 },
    { weightKg: 255, reps: 1, variant: 'trap-bar' },
  ]);
  await findChart(/highest 200 kg/);

  await press('Trap bar', 'radio');

  expect(await findChart(/highest 255 kg/)).toBeVisible();
});

test('weekly volume counts every variant, and no warm-up', async () => {
  await openProgress([{ warmUp: true }, {}, { weightKg: 100, reps: 1, variant: 'romanian' }]);

  expect(await screen.findByText('800 kg this week')).toBeVisible();
});

test("where a bar is several weeks, the card gives that bar's value", async () => {
  await openProgress([{ ago: 500 }, { ago: 7, weightKg: 200 }, { weightKg: 100 }]);

  await press('All time', 'radio');

  expect(await screen.findByText('750 kg a week, last 2 weeks')).toBeVisible();
});

test("a heatmap's day opens its sets", async () => {
  await openProgress([{ ago: 1, weightKg: 120 }, { weightKg: 150 }]);
  await readBack(/^Sets on each day/, 2);

  await press('Open these sets');

  expect(await screen.findByRole('button', { name: /kg × 5/ })).toHaveTextContent(/120 kg × 5/);
});

test('speed against load reads the fastest rep of a filmed set', async () => {
  const fastestMps = Math.max(...fixedAnalysis(5).report.reps.map((rep) => rep.meanSpeedMps));
  await openProgress([{ score: 80 }]);

  expect(await screen.findByText(`${fastestMps.toFixed(2)} m/s, fastest rep`)).toBeVisible();
});
