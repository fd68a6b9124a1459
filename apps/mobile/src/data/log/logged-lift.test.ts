import { isWaitingToSend } from './logged-lift';

const refusal = { message: 'The log is full.' };

test.each([
  ['an unsent set', { unsent: { refusal: null } }],
  ['a waiting video', { video: { state: 'waiting' } }],
])('%s will be sent by itself', (_, lift) => {
  expect(isWaitingToSend(lift)).toBe(true);
});

test.each([
  ['a refused set', { unsent: { refusal } }],
  ["a refused set's video", { unsent: { refusal }, video: { state: 'waiting' } }],
  ['a video that has failed', { video: { state: 'failed' } }],
])('%s waits for the lifter', (_, lift) => {
  expect(isWaitingToSend(lift)).toBe(false);
});
