import { once } from 'es-toolkit';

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

async function aLifterWithSet(fields?, result?) {
  const lifter = await signUpLifter();
  return { lifter, lift: await saveAnalysedLift(lifter, fields, result) };
}

const sharedLifterWithSet = once(aLifterWithSet);

async function openAnalysisOf({ lifter, lift }, device) {
  const url = `/lifts/${lift.id}/analysis`;
  return { lifter, lift, url, ...(await openApp({ lifter, device, url })) };
}

/** Opens Analysis on a new lifter's only set. */
export async function openAnalysis({ fields, result, device } = {}) {
  return openAnalysisOf(await aLifterWithSet(fields, result), device);
}

/** Opens Analysis on a set that is uploaded once for the file. The test must leave it unchanged. */
export async function openSharedAnalysis({ device } = {}) {
  return openAnalysisOf(await sharedLifterWithSet(), device);
}
