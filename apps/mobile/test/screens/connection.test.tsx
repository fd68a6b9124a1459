import { waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { LOG_POLL_MS } from '@/data/log/logbook-provider';

import { restartApp } from '../support';
import { expectOnServer, findRow, openLog, saveFilmedSet, saveSet } from '../support/sets';

const UPLOAD = /^POST .*\/video$/;

function moveAppTo(state: 'active' | 'background') {
  for (const [, listener] of AppState.addEventListener.mock.calls) listener(state);
}

describe('a cold start with no signal', () => {
  async function startOffline() {
    const { lifter, device } = await openLog([{ weightKg: 140, reps: 5 }]);
    device.network.goOffline();
    await restartApp(device);
    return { lifter, device };
  }

  test('shows the log', async () => {
    await startOffline();

    expect(await findRow(/^140 kg × 5/)).toBeOnTheScreen();
  });

  test('takes a set, and sends it once there is signal', async () => {
    const { lifter, device } = await startOffline();

    await saveSet('100', '3');
    device.network.goOnline();

    await expectOnServer(lifter, [{ weightKg: 100 }, { weightKg: 140 }]);
  });
});

describe('a log that is left open', () => {
  const intervals = jest.spyOn(globalThis, 'setInterval');
  const skipToNextPoll = () => intervals.mock.calls.findLast(([, ms]) => ms === LOG_POLL_MS)[0]();

  test('catches up with another phone', async () => {
    const { lifter } = await openLog();

    await lifter.saveLift({ weightKg: 150, reps: 3 });
    skipToNextPoll();

    expect(await findRow(/^150 kg × 3/)).toBeOnTheScreen();
  });

  test('catches up after a refresh has failed', async () => {
    const { lifter, device } = await openLog();
    await lifter.saveLift({ weightKg: 150, reps: 3 });
    device.network.answerNext('GET /lifts', 503);
    skipToNextPoll();
    await waitFor(() => expect(device.reportError).toHaveBeenCalled());

    skipToNextPoll();

    expect(await findRow(/^150 kg × 3/)).toBeOnTheScreen();
  });
});

describe('an upload', () => {
  test('keeps the phone awake until it ends', async () => {
    const { device } = await openLog();
    const finish = device.network.holdNextReply(UPLOAD);
    await saveFilmedSet();
    await waitFor(() => expect(device.keepAwake).toHaveBeenCalled());
    const letPhoneLock = device.keepAwake.mock.results[0].value;
    expect(letPhoneLock).not.toHaveBeenCalled();

    finish();

    await waitFor(() => expect(letPhoneLock).toHaveBeenCalled());
  });

  test('that is cut off in the background goes again when the app returns', async () => {
    const { lifter, device } = await openLog();
    const cutOff = device.network.hangNext(UPLOAD);
    await saveFilmedSet();
    await waitFor(() => expect(device.network.calls).toContainEqual(expect.stringMatching(UPLOAD)));

    moveAppTo('background');
    cutOff();
    await waitFor(() => expect(device.keepAwake.mock.results[0].value).toHaveBeenCalled());
    moveAppTo('active');

    await expectOnServer(lifter, [{ status: 'analysed' }]);
  });
});
