import 'reflect-metadata';

import { expect, test } from 'vitest';

import { PagesController } from './pages.controller';

const pagesWith = (settings) =>
  new PagesController({
    MAIL_FROM: 'Chalkline <codes@example.com>',
    PUBLIC_URL: 'https://api.example.com',
    ...settings,
  });

test.each(['privacy', 'deleteAccount'])("the %s page gives the operator's address", (name) => {
  const pages = pagesWith({ OPERATOR_CONTACT: 'Iron Ltd <help@example.com>' });

  expect(pages[name]()).toContain('href="mailto:help@example.com"');
});

test('with no contact set, the sender of the sign-in codes is named', () => {
  expect(pagesWith({}).privacy()).toContain('href="mailto:codes@example.com"');
});

test("an address with no name is put under the server's host", () => {
  const pages = pagesWith({ OPERATOR_CONTACT: 'help@example.com' });

  expect(pages.privacy()).toContain('run by api.example.com');
});

test("the operator's name stays text", () => {
  const pages = pagesWith({ OPERATOR_CONTACT: '"Bar & <b>Bell</b>" <help@example.com>' });

  expect(pages.privacy()).toContain('Bar &amp; &lt;b&gt;Bell&lt;/b&gt;');
});
