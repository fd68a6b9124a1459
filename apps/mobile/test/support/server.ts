import { pathToFileURL } from 'node:url';

import type { ProfileEdit } from '@chalkline/shared';

import { bodyOf, httpClient } from '../../../../test/support/http-client';
import { lifterAt, type Lifter } from '../../../../test/support/lifter';

export { fixedAnalysis } from '../../../../test/stand-ins/fixed-analysis';
export { aLift, anEmail, type Lifter } from '../../../../test/support/lifter';

const { url, backstageUrl, videoPath } = JSON.parse(process.env.TEST_SERVER);

export const serverUrl: string = url;

/** A small real video that every test shares: copy it, never move it. */
export const sampleVideoPath: string = videoPath;
export const sampleVideoUri = pathToFileURL(videoPath).href;

/** A new lifter, named Sam unless `profile` says otherwise. Null stops short of Setup. */
export async function signUpLifter(profile: ProfileEdit | null = {}): Promise<Lifter> {
  return asLifter(await backstage('signUp', { profile }));
}

/** The same lifter with a new token, as on a second phone. */
export async function signInAgain({ email }: Lifter): Promise<Lifter> {
  return asLifter(await backstage('signUp', { email, profile: null }));
}

/** The latest sign-in code that was mailed to an address. */
export function codeFor(email: string): Promise<string> {
  return backstage('codeFor', email);
}

/** An identity token, signed with the key that the test server takes for Apple's. */
export async function appleTokenWith(claims: object): Promise<string> {
  return (await backstage('appleSignIn', claims)).identityToken;
}

/** Runs the operator's command. */
export function moderate(...words: string[]): Promise<string> {
  return backstage('moderate', ...words);
}

/** Decides the lifter's next analysis. Any other counts as many reps as were logged. */
export async function analyseNextAs(
  lifter: Lifter,
  result: { report: object; track: object | null },
) {
  await backstage('analyseNextAs', lifter.userId, result);
}

/** Keeps the lifter's videos "analysing". Returns how to let them finish. */
export async function holdAnalyses(lifter: Lifter) {
  await backstage('holdAnalyses', lifter.userId);
  return () => backstage('releaseAnalyses', lifter.userId);
}

function asLifter(account): Lifter {
  return { ...lifterAt(serverUrl, account), email: account.email };
}

function backstage(command: string, ...parameters: unknown[]) {
  return bodyOf(httpClient(backstageUrl).post(`/${command}`, parameters));
}
