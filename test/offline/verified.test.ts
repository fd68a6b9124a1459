import { expect, test } from 'vitest';

import { aFilmedLift } from '../support/filmed-lift';
import { aLifterWithPhone } from './setting';

test.each([
  [[10, 100], true],
  [[200, 100], true],
  [[200], false],
])(
  'a Verified 100 kg edited offline to %j shows the mark that the server will give: %s',
  async (weights, verified) => {
    const { sam, phone } = await aLifterWithPhone();
    const { id } = await aFilmedLift(sam, { weightKg: 100 });
    await phone.refresh();
    phone.set({ isOnline: false });

    for (const weightKg of weights) await phone.logbook.edit(id, { weightKg });

    expect(phone.lift(id).verified).toBe(verified);
  },
);
