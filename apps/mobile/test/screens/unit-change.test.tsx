import { toKg } from '@chalkline/shared';
import { screen } from '@testing-library/react-native';

import { enterSet, expectOnServer, fillIn, openLog, openTab, press } from '../support';

/** Switches from lb to kg in Profile. The switch takes effect only once `openForm` has run. */
async function changeUnitUnder(openForm: () => Promise<void>) {
  const { lifter, device } = await openLog([{ weightKg: 150 }], { unit: 'lb', bodyweightKg: 80 });
  await openTab('Profile');
  const letReplyThrough = device.network.holdNextReply('PATCH /me');
  await press('Kilograms', 'radio');
  await openForm();
  letReplyThrough();
  await screen.findAllByText(/^150 kg/, { includeHiddenElements: true });
  return lifter;
}

test('a change of unit under an open Edit leaves the weight as it was', async () => {
  const lifter = await changeUnitUnder(async () => {
    await openTab('Log');
    await press(/^330.69 lb/);
    await press('Edit');
    await fillIn('Note', 'Belt');
  });

  await press('Save changes');

  await expectOnServer(lifter, [{ weightKg: 150, note: 'Belt' }]);
});

test('a weight in New Set is read in the unit that it was typed in', async () => {
  const lifter = await changeUnitUnder(async () => {
    await openTab('Log');
    await enterSet('315', '3');
  });

  await press('Save set');

  await expectOnServer(lifter, [{ weightKg: toKg(315, 'lb') }, {}]);
});

test('a bodyweight is read in the unit that it was typed in', async () => {
  const lifter = await changeUnitUnder(async () => {
    await press(/^Bodyweight/);
    await fillIn('Bodyweight (lb)', '180');
  });

  await press('Save');
  await screen.findByText('81.65 kg');

  expect((await lifter.get('/me')).body.bodyweightKg).toBe(toKg(180, 'lb'));
});
