import { expect, test } from 'vitest';

import { readSettings } from './settings';

const REQUIRED = {
  DATABASE_URL: 'postgres://chalkline@/chalkline?host=/run/postgresql',
  AUTH_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtps://user:password@mail.example.com',
  MAIL_FROM: 'hello@example.com',
  MEDIA_DIR: '/var/lib/chalkline',
  PUBLIC_URL: 'https://api.example.com',
};

test('no proxy is trusted unless one is named', () => {
  expect(readSettings(REQUIRED).TRUST_PROXY).toBe(0);
});

test('an empty setting takes its default', () => {
  expect(readSettings({ ...REQUIRED, PORT: '' }).PORT).toBe(3000);
});

test('a slash at the end of the public address is dropped', () => {
  const settings = readSettings({ ...REQUIRED, PUBLIC_URL: 'https://example.com/api/' });

  expect(settings.PUBLIC_URL).toBe('https://example.com/api');
});

test.each([
  ['AUTH_SECRET', 'short'],
  ['SMTP_URL', 'mail.example.com'],
  ['PUBLIC_URL', 'api.example.com'],
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['ANALYSERS', '0'],
  ['TRUST_PROXY', 'true'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ ...REQUIRED, [name]: value })).toThrow(new RegExp(`^${name} must`));
});
