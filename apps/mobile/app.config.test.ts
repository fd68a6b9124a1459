import { dark, light } from '@/theme/palettes';

function configWith(environment) {
  const replaced = jest.replaceProperty(process, 'env', environment);
  try {
    jest.resetModules();
    return jest.requireActual('./app.config').default;
  } finally {
    replaced.restore();
  }
}

test.each([
  ['no server address', undefined],
  ['a plain HTTP address', 'http://192.168.1.20:3000'],
])('a release cannot be built with %s', (_, EXPO_PUBLIC_API_URL) => {
  expect(() => configWith({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL })).toThrow(
    /EXPO_PUBLIC_API_URL/,
  );
});

test("the splash has the theme's canvas behind it", () => {
  const [, splash] = configWith({}).plugins.find(([name]) => name === 'expo-splash-screen');

  expect(splash).toMatchObject({
    backgroundColor: light.canvas,
    dark: { backgroundColor: dark.canvas },
  });
});
