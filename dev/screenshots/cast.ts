import { setTimeout as sleep } from 'node:timers/promises';

import type { SignedIn } from '@chalkline/shared';
import type { INestApplication } from '@nestjs/common';
import { eq } from 'drizzle-orm';

import { Database } from '../../apps/api/src/infrastructure/database/database';
import { LiftsService } from '../../apps/api/src/lifts/lifts.service';
import { lifts } from '../../apps/api/src/lifts/lifts.tables';
import { ProfileService } from '../../apps/api/src/profile/profile.service';
import { DEMO_LIFTER } from '../demo/lifters';
import { filmSets, seedLogs, signInAs } from '../demo/seed';
import type { Scene } from './scenes';

export interface Cast {
  accounts: Partial<Record<NonNullable<Scene['as']> | 'demo', SignedIn>>;
  analysedLiftId: string;
}

/** Fills an empty server with the lifters that the scenes need. */
export async function prepareCast(app: INestApplication): Promise<Cast> {
  await filmSets(app, await seedLogs(app));
  const { orm } = app.get(Database);
  while ((await orm.$count(lifts, eq(lifts.playback, 'pending'))) > 0) await sleep(500);

  const demo = await signInAs(app, DEMO_LIFTER.email);
  const beginner = await signInAs(app, 'beginner@example.com');
  await app.get(ProfileService).edit(beginner.userId, { displayName: 'Alex' });

  const log = await app.get(LiftsService).list(demo.userId);
  const analysed = log.find((lift) => lift.status === 'analysed');
  if (!analysed) throw new Error("None of the demo lifter's videos was analysed.");

  return {
    accounts: { demo, beginner, 'before setup': await signInAs(app, 'new@example.com') },
    analysedLiftId: analysed.id,
  };
}
