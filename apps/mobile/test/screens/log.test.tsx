import { screen } from '@testing-library/react-native';

import {
  analyseNextAs,
  createTestDevice,
  expectOnServer,
  findRow,
  fixedAnalysis,
  forgetLog,
  openApp,
  openLog,
  press,
  restartApp,
  sampleVideoPath,
  saveSet,
  signInAgain,
  signUpLifter,
} from '../support';

test('acceptance check 1: a new Log is empty, with Record and Upload', async () => {
  await openLog();

  expect(screen.getByRole('button', { name: 'Record' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Upload' })).toBeVisible();
});

test('a session shows its date, top set and best estimate under its month', async () => {
  await openLog([
    { weightKg: 140, reps: 5 },
    { weightKg: 145, reps: 1 },
  ]);

  expect(await screen.findByText('April 2025')).toBeVisible();
  expect(screen.getByRole('heading', { name: /^Tue 1 Apr/ })).toHaveTextContent(
    /Top set 145 kg × 1 · Est. 1RM 163.5 kg/,
  );
});

test('a log that did not load says so, and loads when tried again', async () => {
  const device = await createTestDevice();
  const lifter = await signUpLifter();
  await openApp({ lifter, device });
  await screen.findByText('No lifts yet');
  await forgetLog(device);
  device.network.loseServer();
  await restartApp(device);
  await screen.findByText('Your log did not load');

  device.network.goOnline();
  await press('Try again');

  expect(await screen.findByText('No lifts yet')).toBeVisible();
});

test('a save shows before any call returns', async () => {
  const { device } = await openLog([{ weightKg: 200 }]);
  device.network.holdNextReply('POST /lifts');

  await saveSet('100', '5');

  expect(await findRow('100 kg × 5, Not sent yet')).toBeVisible();
});

test('with no network the app opens to the log, unsent sets included', async () => {
  const { device } = await openLog([{ weightKg: 200 }]);
  device.network.goOffline();
  await saveSet('100', '5');

  await restartApp(device);

  expect(await findRow('200 kg × 5, Current record')).toBeVisible();
  expect(await findRow('100 kg × 5, Not sent yet')).toBeVisible();
  expect(screen.getByText('1 set will send when you are back online.')).toBeVisible();
});

test('a set that meets a 401 is sent once the lifter is back', async () => {
  const { lifter, device } = await openLog();
  device.network.goOffline();
  await saveSet('100', '5');
  await lifter.post('/auth/sign-out');
  device.network.goOnline();
  await screen.findByLabelText('E-mail');

  const back = await signInAgain(lifter);
  screen.unmount();
  await openApp({ lifter: back, device });

  await expectOnServer(back, [{ weightKg: 100 }]);
});

test('a queue that cannot be read just now is left alone until it can', async () => {
  const { device } = await openLog();
  device.network.goOffline();
  await saveSet('100', '5');
  device.storage.getItem.mockRejectedValueOnce(new Error('The disk is busy.'));
  await restartApp(device);
  await screen.findByText('Your log did not open');

  await press('Try again');

  expect(await findRow(/^100 kg × 5/)).toBeVisible();
});

test('warm-ups are folded away until they are asked for', async () => {
  await openLog([{ weightKg: 60, warmUp: true }, { weightKg: 100, warmUp: true }, {}]);
  await findRow(/^140 kg × 5/);
  expect(screen.queryByText('60 kg × 5')).toBeNull();

  await press('2 warm-ups to 100 kg');

  expect(await findRow('60 kg × 5, Warm-up')).toBeVisible();
});

test('a heavier trap-bar set does not become the headline', async () => {
  await openLog([
    { weightKg: 255, reps: 6, variant: 'trap-bar' },
    { weightKg: 252.5, reps: 1 },
  ]);

  expect(screen.getByText('From 252.5 kg × 1 on 1 Apr 2025')).toBeVisible();
});

describe('with a filmed set', () => {
  async function openWithAnalysis(analysis) {
    const lifter = await signUpLifter();
    await lifter.saveLift({ weightKg: 200 });
    const { id } = await lifter.saveLift({ weightKg: 140 });
    await analyseNextAs(lifter, analysis);
    await lifter.upload(id, sampleVideoPath);
    await lifter.waitForResult(id);
    await openApp({ lifter });
  }

  test('Log can show filmed sets only', async () => {
    await openWithAnalysis(fixedAnalysis(5));

    await press('Filmed sets only', 'checkbox');

    await screen.findByText('1 filmed set');
    expect(screen.getAllByRole('button', { name: /kg × 5/ })).toHaveLength(1);
  });

  test.each([
    [5, 'No score'],
    [0, 'Missed attempt'],
  ])('an analysis of %i reps that gave no score reads "%s"', async (detectedReps, mark) => {
    await openWithAnalysis(fixedAnalysis(5, { overall: null, detectedReps }));

    expect(await findRow(`140 kg × 5, ${mark}`)).toBeVisible();
  });
});
