import { expect, test } from 'vitest';

import { displayNameSchema } from './profile';

test('a name is trimmed', () => {
  expect(displayNameSchema.parse('  Sam ')).toBe('Sam');
});

test.each(['Zoë Ö', '山田太郎', 'سارة', '🏋'.repeat(20)])('%s is a name', (name) => {
  expect(displayNameSchema.parse(name)).toBe(name);
});

test.each([
  ['two characters', 'Al'],
  ['21 characters', 'x'.repeat(21)],
  ['a line break', 'Sam\nLee'],
  ['a direction override', 'Sam\u202EeeL'],
  ['only blank letters', '\u3164\u3164\u3164'],
  ['nothing visible', '\u200B\u200B\u200B'],
])('a name with %s is refused', (_, name) => {
  expect(displayNameSchema.safeParse(name).success).toBe(false);
});
