import { createMemoryStore } from '../../../test/stand-ins/key-value-store';
import { readPendingEmail, rememberPendingCode } from './pending-code';

afterEach(() => jest.useRealTimers());

test.each([
  ['10:09', 'sam@example.com'],
  ['10:10', null],
])('for a code sent at 10:00, the address that waits at %s is %s', async (time, expected) => {
  const storage = createMemoryStore();
  jest.useFakeTimers({ now: new Date('2025-04-01T10:00Z') });
  await rememberPendingCode(storage, 'sam@example.com');

  jest.setSystemTime(new Date(`2025-04-01T${time}Z`));

  expect(await readPendingEmail(storage)).toBe(expected);
});
