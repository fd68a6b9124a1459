import { dark, light } from './palettes';

/** WCAG's level AA for text of any size, and for shapes. */
const MIN_CONTRAST = 4.5;
const MIN_SHAPE_CONTRAST = 3;

/** WCAG's relative luminance of `#RRGGBB`. */
function luminance(colour) {
  const [red, green, blue] = colour
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours) {
  const levels = colours.map((colour) => luminance(colour) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

test('the palest grey that passes on white is #767676', () => {
  expect(contrast('#767676', '#FFFFFF')).toBeGreaterThan(MIN_CONTRAST);
  expect(contrast('#777777', '#FFFFFF')).toBeLessThan(MIN_CONTRAST);
});

describe.each(Object.entries({ dark, light }))('in the %s palette', (_, palette) => {
  const tones = Object.keys(palette.tint);
  const tooFaint = (inks, ground) =>
    inks.filter((ink) => contrast(palette[ink], ground) < MIN_CONTRAST);

  test.each(['canvas', 'card', 'well'])('every text colour can be read on the %s', (ground) => {
    expect(tooFaint(['text', 'muted', ...tones], palette[ground])).toEqual([]);
  });

  test.each(tones)('the %s tint carries its own colour and the plain ones', (tone) => {
    expect(tooFaint([tone, 'text', 'neutral', 'muted'], palette.tint[tone])).toEqual([]);
  });

  test.each(tones)('a %s ring or bar stands out from its card', (tone) => {
    expect(contrast(palette.fill[tone], palette.card)).toBeGreaterThan(MIN_SHAPE_CONTRAST);
  });

  test("the main action's label can be read", () => {
    expect(tooFaint(['onAction'], palette.action)).toEqual([]);
  });
});
