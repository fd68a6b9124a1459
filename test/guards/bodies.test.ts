import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';

import { smallVideo } from '../support/filmed-lift';
import { beginUpload } from '../support/half-upload';
import { aLift } from '../support/lifter';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
const sam = await server.signUp();
afterAll(() => server.close());

const postText = (text) => sam.post('/lifts', text, { 'content-type': 'application/json' });

test('an oversized body is a 413', async () => {
  expect((await sam.post('/lifts', aLift({ note: 'x'.repeat(1_000_000) }))).status).toBe(413);
});

test('an upload that announces over 200 MB is refused before it has been sent', async () => {
  const { id } = await sam.saveLift();

  const upload = await beginUpload(server.url, sam.token, id, smallVideo, {
    'content-length': 300_000_000,
  });

  expect(await upload.status).toBe(413);
  upload.cut();
});

test('a deeply nested body is a 422', async () => {
  const nested = '['.repeat(8000) + ']'.repeat(8000);

  expect((await postText(`{"note":${nested}}`)).status).toBe(422);
});

test('broken JSON is a 400', async () => {
  expect((await postText('{"reps":')).status).toBe(400);
});

test('no body at all is a 422', async () => {
  expect((await sam.post('/lifts')).status).toBe(422);
});

test('JSON sent as a form, which is curl’s default, is told which type to use', async () => {
  const asForm = { 'content-type': 'application/x-www-form-urlencoded' };

  const { body } = await sam.post('/lifts', JSON.stringify(aLift()), asForm);

  expect(body.message).toContain('application/json');
});

test.each([
  ['a NUL', 'Belt\0on'],
  ['half an emoji', 'Belt \ud83d'],
  ['501 characters', 'x'.repeat(501)],
])('a note with %s is a 422', async (_what, note) => {
  const { status, body } = await sam.post('/lifts', aLift({ note }));

  expect([status, Object.keys(body.fields)]).toEqual([422, ['note']]);
});

test('a note that looks like code stays text', async () => {
  const note = `'); drop table lifts; -- <script> $1 \\`;

  expect((await sam.saveLift({ note })).note).toBe(note);
});

test('no value in any field of a lift is a server error', async () => {
  const field = fc.constantFrom('id', 'performedAt', 'weightKg', 'reps', 'note', 'createdAt');
  const moment = fc.date({ noInvalidDate: true }).map((date) => date.toISOString());
  const value = fc.oneof(fc.jsonValue({ stringUnit: 'binary' }), fc.double(), moment);

  const property = fc.asyncProperty(field, value, async (name, anything) => {
    const { status } = await sam.post('/lifts', aLift({ [name]: anything }));
    expect([201, 422]).toContain(status);
  });

  await fc.assert(property, { seed: 1, numRuns: 200 });
});
