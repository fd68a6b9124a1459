import { readFile } from 'node:fs/promises';

import { Resvg } from '@resvg/resvg-js';

import { PHONE_SIZE } from '../browser/phone-page';

const GAP = 20;

/** Screenshots side by side with rounded corners, as one PNG. */
export async function strip(paths: string[]): Promise<Buffer> {
  const { width, height } = PHONE_SIZE;
  const frame = `<rect width="${width}" height="${height}" rx="28" fill="none" stroke="#6B6F74"/>`;
  const pictures = await Promise.all(paths.map((path) => readFile(path, 'base64')));
  const phones = pictures.map(
    (picture, index) => `<g transform="translate(${index * (width + GAP) + GAP / 2} 1)">
      <image width="${width}" height="${height}" clip-path="url(#phone)" href="data:image/png;base64,${picture}"/>
      ${frame}
    </g>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${paths.length * (width + GAP)}" height="${height + 2}">
    <clipPath id="phone">${frame}</clipPath>${phones.join('')}
  </svg>`;
  return new Resvg(svg).render().asPng();
}
