import { IMPORT_TOO_BIG_MESSAGE, MAX_IMPORT_BYTES, toKg } from '@chalkline/shared';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { importCsv, strongCsv } from '../../../../test/support/csv';
import {
  expectOnServer,
  openApp,
  openLog,
  openTab,
  press,
  saveSet,
  signUpLifter,
} from '../support';

const HISTORY = strongCsv([
  { date: '2025-02-17', order: 'W', weight: 60 },
  { date: '2025-02-17', weight: 140, reps: 5 },
  { date: '2025-02-17', exercise: 'Romanian Deadlift (Barbell)' },
  { date: '2025-03-03', weight: 150, reps: 3 },
]);

async function openProfile() {
  const lifter = await signUpLifter();
  return { lifter, ...(await openApp({ lifter, url: '/profile' })) };
}

async function choose(device, file: string | Buffer) {
  await press(/Import history/);
  device.csvFiles.offer(file);
  await press('Choose a file');
}

async function preview(file = HISTORY) {
  const { lifter, device } = await openProfile();
  await choose(device, file);
  return { lifter, device };
}

/** Waits for the Log too. The router would carry a move that is still queued into the next test's app. */
async function confirm(button: string) {
  await press(button);
  await screen.findByRole('button', { name: 'New set' });
}

describe('the preview', () => {
  test('sums up the sets', async () => {
    await preview();

    expect(await screen.findByText('17 Feb 2025 – 3 Mar 2025')).toBeOnTheScreen();
    expect(screen.getByText('Best lift 150 kg × 3')).toBeOnTheScreen();
  });

  test('lists each deadlift with its count and variant', async () => {
    await preview();

    expect(await screen.findByText('3 sets · Conventional')).toBeOnTheScreen();
    expect(screen.getByText('1 set · Romanian')).toBeOnTheScreen();
  });

  test('lets an exercise be left out', async () => {
    await preview();

    await press(/Romanian Deadlift/);
    await press('Leave out', 'radio');

    expect(await screen.findByRole('button', { name: 'Import 3 sets' })).toBeOnTheScreen();
  });

  test('lets any other name be picked', async () => {
    const { lifter } = await preview(strongCsv([{}, { exercise: 'Big pulls' }]));

    await press(/Pick another exercise/);
    await press(/Big pulls/);
    await press('Deficit', 'radio');
    await confirm('Import 2 sets');

    await expectOnServer(lifter, [{ variant: 'deficit' }, { variant: 'conventional' }]);
  });

  test('lets warm-ups be left out', async () => {
    await preview();

    fireEvent(await screen.findByLabelText('Include warm-ups'), 'valueChange', false);

    expect(await screen.findByRole('button', { name: 'Import 3 sets' })).toBeOnTheScreen();
  });

  test('stays as it was when a change fails', async () => {
    const { device } = await preview();
    await press(/Romanian Deadlift/);
    device.network.goOffline();

    await press('Leave out', 'radio');

    await screen.findByText(/^Nothing was changed/);
    expect(screen.getByText('1 set · Romanian')).toBeOnTheScreen();
  });
});

describe('a file with no unit', () => {
  const file = strongCsv([{ weight: 315, reps: 5 }]).replace(' (kg)', '');

  test('comes in with the unit that the lifter gives', async () => {
    const { lifter } = await preview(file);

    await press('Pounds');
    await confirm('Import 1 set');

    await expectOnServer(lifter, [{ weightKg: toKg(315, 'lb') }]);
  });

  test('can have its unit changed in the preview', async () => {
    await preview(file);
    await press('Kilograms');

    await press('Pounds', 'radio');

    expect(await screen.findByText('Best lift 315 lb × 5')).toBeOnTheScreen();
  });
});

describe('import', () => {
  test('confirming opens the Log with the sets in it', async () => {
    await preview();

    await press('Import 4 sets');

    expect(await screen.findAllByText('140 kg × 5')).not.toEqual([]);
  });

  test('no imported record is celebrated', async () => {
    const { device } = await preview();

    await confirm('Import 4 sets');

    await screen.findByText('4 sets imported');
    expect(device.celebrate).not.toHaveBeenCalled();
  });

  test('an import can be undone', async () => {
    const { lifter } = await openProfile();
    await importCsv(lifter, HISTORY);
    await press(/Import history/);

    await press('Undo');

    await screen.findByText('Import undone');
    expect(await lifter.readLog()).toEqual([]);
  });

  test('no file is sent ahead of a set that is still on the phone', async () => {
    const { device } = await openLog();
    for (let time = 0; time < 9; time++) device.network.answerNext('POST /lifts', 503);
    await saveSet('140', '5');
    await openTab('Profile');

    await choose(device, HISTORY);

    await screen.findByText(/an import could double them/);
    expect(device.network.calls).not.toContain('POST /lifts/import');
  });

  test('a file that was imported before has nothing new', async () => {
    const { lifter, device } = await openProfile();
    await importCsv(lifter, HISTORY, 'variants=true&warmUps=true');

    await choose(device, HISTORY);

    expect(await screen.findByText('Nothing new')).toBeOnTheScreen();
  });

  test('a file whose deadlifts are all left out is not said to have none', async () => {
    await preview(strongCsv([{ reps: 25 }]));

    expect(await screen.findByText('Nothing to import')).toBeOnTheScreen();
  });

  test('a file that is not UTF-8 reaches the server as it is, and the cause is shown', async () => {
    const { device } = await openProfile();

    await choose(device, Buffer.from(strongCsv([{ note: 'Gürtel' }]), 'latin1'));

    expect(await screen.findByText(/is not UTF-8/)).toBeOnTheScreen();
  });

  test('a file over 20 MB is refused without being sent', async () => {
    const { device } = await openProfile();

    await choose(device, Buffer.alloc(MAX_IMPORT_BYTES + 1));

    expect(await screen.findByText(IMPORT_TOO_BIG_MESSAGE)).toBeOnTheScreen();
    expect(device.network.calls).not.toContain('POST /lifts/import');
  });

  test('a file that the picker cannot open is reported', async () => {
    const { device } = await openProfile();
    device.csvFiles.pick.mockRejectedValueOnce(new Error('The file is not downloaded.'));

    await press(/Import history/);
    await press('Choose a file');

    expect(await screen.findByText('The file could not be opened')).toBeOnTheScreen();
  });

  test('a file chosen offline can be sent again without picking it again', async () => {
    const { device } = await openProfile();
    device.network.goOffline();
    await choose(device, HISTORY);
    await screen.findByText('The file was not sent');

    device.network.goOnline();
    await press('Try again');

    expect(await screen.findByText('Best lift 150 kg × 3')).toBeOnTheScreen();
  });

  test('confirming again after a lost reply adds each set once', async () => {
    const { lifter, device } = await openProfile();
    await choose(device, HISTORY);
    await screen.findByText('Ready to import');
    device.network.holdNextReply('POST /lifts/import');
    await press('Import 4 sets');
    await waitFor(async () => expect(await lifter.readLog()).toHaveLength(4));
    device.network.goOffline();
    await screen.findByText(/Trying again adds no set twice/);

    device.network.goOnline();
    await confirm('Import 4 sets');

    await screen.findByText('4 sets imported');
    expect(await lifter.readLog()).toHaveLength(4);
  });
});

describe('export', () => {
  test('opens the share sheet on the log as CSV', async () => {
    const { lifter, device } = await openProfile();
    await lifter.saveLift({ performedAt: '2025-02-17', weightKg: 140 });

    await press(/Export log/);

    await waitFor(() => expect(device.shareFile).toHaveBeenCalledWith(expect.any(String), 'csv'));
    const [uri] = device.shareFile.mock.lastCall;
    expect(device.csvFiles.read(uri)).toMatch(/^\uFEFFDate,.*\n2025-02-17,Deadlift,140,/);
    expect(device.confirm).not.toHaveBeenCalled();
  });

  test('warns of a set that is still only on the phone, and can be called off', async () => {
    const { device } = await openLog();
    device.network.answerNext('POST /lifts', 422, { message: 'The log is full.' });
    await saveSet('140', '5');
    device.confirm.mockResolvedValue(false);

    await openTab('Profile');
    await press(/Export log/);

    await waitFor(() => expect(device.confirm.mock.lastCall?.[0].title).toBe('1 set not sent yet'));
    await screen.findByRole('button', { name: /Export log/ });
    expect(device.shareFile).not.toHaveBeenCalled();
  });

  test('says so when it fails', async () => {
    const { device } = await openProfile();
    device.network.goOffline();

    await press(/Export log/);

    expect(await screen.findByText('Your log was not exported')).toBeOnTheScreen();
  });
});
