import { dark, light } from '@/theme/palettes';

import checkedConfig from './app.config';

const { NODE_ENV } = process.env;
afterEach(() => void Object.assign(process.env, { NODE_ENV }));

test.each([
  ['no server address', ''],
  ['a plain HTTP address', 'http://192.168.1.20:3000'],
])('a release cannot be built with %s', (_, EXPO_PUBLIC_API_URL) => {
  Object.assign(process.env, { NODE_ENV: 'production', EXPO_PUBLIC_API_URL });

  expect(checkedConfig).toThrow(/EXPO_PUBLIC_API_URL/);
});

test("the splash has the theme's canvas behind it", () => {
  const [, splash] = checkedConfig().plugins.find(([name]) => name === 'expo-splash-screen');

  expect(splash).toMatchObject({
    backgroundColor: light.canvas,
    dark: { backgroundColor: dark.canvas },
  });
});
