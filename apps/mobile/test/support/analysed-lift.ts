import { openApp } from './app';
import { analyseNextAs, fixedAnalysis, sampleVideoPath, signUpLifter, type Lifter } from './server';

/** Saves a set, of 3 reps unless told otherwise, whose video has been analysed and can be played. */
export async function saveAnalysedLift(lifter: Lifter, fields = {}, result = fixedAnalysis(3)) {
  const { id } = await lifter.saveLift({ reps: 3, ...fields });
  await analyseNextAs(lifter, result);
  await lifter.upload(id, sampleVideoPath);
  const lift = await lifter.waitForResult(id);
  if (lift.status === 'analysed') await lifter.waitForPlayback(id);
  return lift;
}

/** Opens Analysis on a new lifter's only set. */
export async function openAnalysis({ fields, result, device } = {}) {
  const lifter = await signUpLifter();
  const lift = await saveAnalysedLift(lifter, fields, result);
  const url = `/lifts/${lift.id}/analysis`;
  return { lifter, lift, url, ...(await openApp({ lifter, device, url })) };
}
