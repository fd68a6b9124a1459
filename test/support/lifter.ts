import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';

import type { Lift, NewLift, PlaybackUrl, ProfileEdit, SignedIn } from '@chalkline/shared';

import { bodyOf, httpClient } from './http-client';
import { waitFor } from './wait-for';

export interface SignUpOptions {
  email?: string;
  /** Null stops short of Setup. */
  profile?: ProfileEdit | null;
}

export type Lifter = Awaited<ReturnType<typeof signUp>>;

export function aLift(fields: Partial<NewLift> = {}): NewLift {
  return { id: randomUUID(), performedAt: '2025-04-01', weightKg: 140, reps: 5, ...fields };
}

export function anEmail() {
  return `${randomUUID()}@example.com`;
}

/** Signs in by e-mail as the app does. A known address gives that lifter a second phone. */
export async function signUp(
  url: string,
  inbox: { codeFor(email: string): string },
  { email = anEmail(), profile = {} }: SignUpOptions = {},
) {
  const visitor = httpClient(url);
  await bodyOf(visitor.post('/auth/email/start', { email }));
  const code = inbox.codeFor(email);
  const lifter = lifterAt(url, await bodyOf(visitor.post('/auth/email/verify', { email, code })));
  if (profile) await bodyOf(lifter.patch('/me', { displayName: 'Sam', ...profile }));
  return { ...lifter, email };
}

/** An HTTP client with a lifter's token, and the steps that many tests begin with. */
export function lifterAt(url: string, { token, userId }: SignedIn) {
  const client = httpClient(url, token);
  return {
    ...client,
    token,
    userId,

    saveLift: (fields?: Partial<NewLift>): Promise<Lift> =>
      bodyOf(client.post('/lifts', aLift(fields))),
    readLift: (id: string): Promise<Lift> => bodyOf(client.get(`/lifts/${id}`)),
    readLog: (): Promise<Lift[]> => bodyOf(client.get('/lifts')),

    async upload(liftId: string, path: string) {
      const form = new FormData();
      form.set('video', await openAsBlob(path, { type: 'video/mp4' }), 'set.mp4');
      return client.post(`/lifts/${liftId}/video`, form);
    },

    /** The lift, once it is analysed or has failed. */
    waitForResult: (liftId: string): Promise<Lift> =>
      waitFor('the analysis', async () => {
        const { body } = await client.get(`/lifts/${liftId}`);
        return ['analysed', 'failed'].includes(body.status) && body;
      }),

    waitForClip: (liftId: string, overlay: boolean): Promise<PlaybackUrl> =>
      waitFor('the clip', async () => {
        const answer = await bodyOf(client.post(`/lifts/${liftId}/clip`, { overlay }));
        return answer.url && answer;
      }),

    waitForPlayback: (liftId: string): Promise<PlaybackUrl> =>
      waitFor('the playback copy', async () => {
        const { status, body } = await client.get(`/lifts/${liftId}/video-url`);
        return status === 200 && body;
      }),
  };
}
