import { generateKeyPairSync } from 'node:crypto';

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
  ['APPLE_PRIVATE_KEY', 'AuthKey_ABC.p8'],
  ['OPERATOR_CONTACT', 'Iron Ltd'],
  ['SMTP_URL', 'mail.example.com'],
  ['PUBLIC_URL', 'api.example.com'],
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['ANALYSERS', '0'],
  ['TRUST_PROXY', 'true'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ ...REQUIRED, [name]: value })).toThrow(new RegExp(`^${name} must`));
});

test("Apple's key is read when it is written on one line", () => {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const oneLine = privateKey.export({ type: 'pkcs8', format: 'pem' }).replaceAll('\n', '\\n');
  const apple = { APPLE_TEAM_ID: 'TEAM', APPLE_KEY_ID: 'KEY', APPLE_PRIVATE_KEY: oneLine };

  expect(readSettings({ ...REQUIRED, ...apple }).APPLE_PRIVATE_KEY.equals(privateKey)).toBe(true);
});

test("part of Apple's key is refused, by the names of the rest", () => {
  expect(() => readSettings({ ...REQUIRED, APPLE_KEY_ID: 'KEY' })).toThrow(
    'APPLE_TEAM_ID is not set.\nAPPLE_PRIVATE_KEY is not set.',
  );
});
