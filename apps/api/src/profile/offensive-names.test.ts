import { expect, test } from 'vitest';

import { isOffensive } from './offensive-names';

test.each([
  ...['Dickson', 'DICKSON', 'Emily Dickinson', 'Hancock', 'Cockburn', 'Cummings', 'Scunthorpe'],
  ...['Harshit', 'Shital', 'Anusha', 'Wankhede', 'Fukuda', 'Yamashita', 'Siriporn', 'Bích Ngọc'],
  ...[
    'Semenov',
    'Slutsky',
    'Fagan',
    'Analise',
    'Nazir',
    'Ignazio',
    'Whitler',
    'Sam 455',
    '田中 太郎',
  ],
])('%s is a name', (name) => {
  expect(isOffensive(name)).toBe(false);
});

test.each([
  ['an obscenity', 'fuck you'],
  ['one inside a longer word', 'motherfucker'],
  ['one with digits for letters', 'sh1tlifter'],
  ['one in wide letters', 'ＦＵＣＫ'],
  ['part of a real name, standing alone', 'big dick'],
  ['that part between capitals', 'BigDick99'],
  ['that part with an insulting ending', 'shithead'],
  ['a name of hate', 'Hitler88'],
])('%s is refused', (_kind, name) => {
  expect(isOffensive(name)).toBe(true);
});
