import { afterAll, describe, expect, test } from 'vitest';

import { UPLOADED_MEGABYTES_PER_LIFTER } from '../../apps/api/src/infrastructure/rate-limits/limits';
import { MAX_VIDEOS_PER_ACCOUNT } from '../../apps/api/src/videos/upload/upload-quota';
import { Phone } from '../offline/phone';
import { anUploadedLift, smallVideo } from '../support/filmed-lift';
import { insertHistory } from '../support/long-log';
import { startTestServer } from '../support/test-server';
import { waitFor } from '../support/wait-for';

const server = await startTestServer({ worker: false });
afterAll(() => server.close());

describe("past a day's 10 GB", () => {
  async function aLifterAtTheLimit() {
    const sam = await server.signUp();
    await anUploadedLift(sam);
    await server.useUp(UPLOADED_MEGABYTES_PER_LIFTER);
    return sam;
  }

  test('an upload is a 429 that names the limit and the wait', async () => {
    const sam = await aLifterAtTheLimit();

    expect(await sam.upload((await sam.saveLift()).id, smallVideo)).toMatchObject({
      status: 429,
      body: { message: "You have sent a day's limit of 10 GB of video. Try again in 24 hours." },
    });
  });

  test('the phone keeps the video, and sends it the next day', async () => {
    const sam = await aLifterAtTheLimit();
    const phone = await Phone.of(server.url, sam);
    const id = await phone.save({}, smallVideo);
    await waitFor('the refusal', () => phone.lift(id).video.nextTryAt > phone.clock.now());

    await server.passHours(24);
    phone.clock.advance(24 * 3_600_000);
    await phone.sendAll();

    expect((await sam.readLift(id)).status).toBe('analysing');
  });
});

test("an upload that does not arrive uses none of the day's megabytes", async () => {
  const sam = await server.signUp();
  const { id } = await sam.saveLift();
  await anUploadedLift(sam);
  const { name, uses } = UPLOADED_MEGABYTES_PER_LIFTER;
  await server.useUp({ name, uses: uses - 1 });

  expect((await sam.post(`/lifts/${id}/video`, new FormData())).status).toBe(422);

  expect((await sam.upload(id, smallVideo)).status).toBe(201);
});

describe('with 5,000 videos kept', () => {
  async function aFullAccount() {
    const sam = await server.signUp();
    await insertHistory(server, sam, MAX_VIDEOS_PER_ACCOUNT);
    await server.query('update lifts set video_key = id where user_id = $1', [sam.userId]);
    return sam;
  }

  test('an upload is a 422 that says how to make room', async () => {
    const sam = await aFullAccount();

    const { body } = await sam.upload((await sam.saveLift()).id, smallVideo);

    expect(body.fields.storage).toMatch(/5,000 videos at most. Remove some/);
  });

  test('the phone saves the set, and keeps its video with the reason', async () => {
    const sam = await aFullAccount();
    const phone = await Phone.of(server.url, sam);

    const id = await phone.save({}, smallVideo);

    const refusal = await waitFor('the refusal', () => phone.lift(id).video.refusal);
    expect(refusal.message).toContain('5,000 videos');
    expect([(await sam.readLift(id)).status, phone.videos.count()]).toEqual(['logged', 1]);
  });
});
