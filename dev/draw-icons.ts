// Draws the app's icons and splash from the mark: `npm run icons`.
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { markSvg } from '@chalkline/shared';
import { Resvg } from '@resvg/resvg-js';
import { runnerImport } from 'vite';

import type * as Theme from '../apps/mobile/src/theme/palettes';

const APP = fileURLToPath(new URL('../apps/mobile', import.meta.url));

/** Node takes the app's files for CommonJS, as an Expo app's package does not say otherwise. */
async function importFromApp<Module>(file: string): Promise<Module> {
  return (await runnerImport<Module>(join(APP, file))).module;
}

const { dark, light } = await importFromApp<typeof Theme>('src/theme/palettes.ts');

/** What the App Store asks for. Expo scales it down for everything else. */
const SIDE_PIXELS = 1024;

interface Picture {
  palette: Theme.Palette;
  /** The share of the picture's height that the mark takes. */
  scale: number;
  background?: string;
}

const PICTURES: Record<string, Picture> = {
  'icon.png': { palette: dark, scale: 0.76, background: dark.canvas },
  // A launcher may cut away all but a circle 66/108 as wide as the picture.
  'adaptive-icon.png': { palette: dark, scale: 0.52 },
  'splash-dark.png': { palette: dark, scale: 1 },
  'splash-light.png': { palette: light, scale: 1 },
};

function draw({ palette, scale, background }: Picture): Buffer {
  const margin = 50 * (1 - scale);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <g transform="translate(${margin} ${margin}) scale(${scale})">
      ${markSvg(palette.accent, palette.text)}
    </g>
  </svg>`;
  return new Resvg(svg, { background, fitTo: { mode: 'width', value: SIDE_PIXELS } })
    .render()
    .asPng();
}

for (const [name, picture] of Object.entries(PICTURES)) {
  await writeFile(join(APP, 'assets', name), draw(picture));
  console.log(`Drew ${name}`);
}
