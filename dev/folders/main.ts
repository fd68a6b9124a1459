// Fails where folders import one another in a ring. ESLint sees only rings of single files.
import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import ts from 'typescript';

import { findRings, type Import } from './rings';

const APP = 'apps/mobile/src';
const SOURCES = [APP, 'apps/api/src', 'packages/analysis/src', 'packages/shared/src'];
const TEST = /\.test\.|\/test\//;

function importsOf(file: string): Import[] {
  return ts.preProcessFile(readFileSync(file, 'utf8')).importedFiles.flatMap(({ fileName }) => {
    if (fileName.startsWith('@/')) return { from: file, to: fileName.replace('@', APP) };
    return fileName.startsWith('.') ? { from: file, to: join(dirname(file), fileName) } : [];
  });
}

const imports = SOURCES.flatMap((folder) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((name) => join(folder, name)),
)
  .filter((file) => /\.tsx?$/.test(file) && !TEST.test(file))
  .flatMap(importsOf)
  // An import names its file without the extension.
  .map(({ from, to }) => ({ from: from.replace(/\.tsx?$/, ''), to }));

for (const ring of findRings(imports)) {
  console.error('These imports make a ring of folders:');
  for (const { from, to } of ring) console.error(`  ${from} → ${to}`);
  process.exitCode = 1;
}
