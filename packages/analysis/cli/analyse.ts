import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { createAnalyser, decideRises, judgeTracks, type Analyser } from '../src';
import { drawOnVideo } from './draw-on-video';
import { formatReport } from './format-report';
import { formatRises, riseRow } from './format-rises';

const USAGE = `Usage: npm run analyse -- [--json] [--rises] [--draw OUT.mp4] FILE...

  --json      Print one line of JSON for each file.
  --rises     Also print each rise: its features, and why it was counted or not.
  --draw OUT  Also write the video with joints, back line and bar path. Takes one FILE.`;

const CLEAR_LINE = '\r\x1b[K';

interface Options {
  files: string[];
  json?: boolean;
  rises?: boolean;
  draw?: string;
}

try {
  const options = readOptions();
  const analyser = await createAnalyser();
  for (const file of options.files) {
    await analyseFile(analyser, file, options).catch((error: unknown) => {
      if (options.json) console.log(JSON.stringify({ file, error: messageOf(error) }));
      fail(`${file}: ${messageOf(error)}`);
    });
  }
} catch (error) {
  fail(`${messageOf(error)}\n\n${USAGE}`);
}

function readOptions(): Options {
  const { values, positionals: files } = parseArgs({
    options: { json: { type: 'boolean' }, rises: { type: 'boolean' }, draw: { type: 'string' } },
    allowPositionals: true,
  });
  if (files.length === 0) throw new Error('Name at least one video.');
  if (values.draw && files.length > 1) throw new Error('--draw takes one video at a time.');
  if (values.draw && files.map(pathOf).includes(pathOf(values.draw))) {
    throw new Error('--draw would overwrite the video itself.');
  }
  return { ...values, files };
}

async function analyseFile(analyser: Analyser, file: string, options: Options): Promise<void> {
  const tracks = await analyser
    .trackVideo(pathOf(file), {
      onProgress: (share) => showStatus(`Analysing ${file}: ${Math.round(share * 100)}%`),
    })
    .finally(() => showStatus(''));
  const result = judgeTracks(tracks);
  const { report } = result;

  const rises = options.rises ? decideRises(tracks).map(riseRow) : undefined;
  if (options.json) console.log(JSON.stringify({ file, ...report, rises }));
  else console.log(formatReport(file, report) + (rises ? formatRises(rises) : ''));
  if (options.draw) await drawOnVideo(pathOf(file), result, pathOf(options.draw));
}

/** npm runs a script from the project's root, but a path is typed from wherever the user is. */
function pathOf(file: string): string {
  return resolve(process.env.INIT_CWD ?? '.', file);
}

function showStatus(text: string): void {
  if (process.stderr.isTTY) process.stderr.write(CLEAR_LINE + text);
}

function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

function fail(message: string): void {
  console.error(message);
  process.exitCode = 1;
}
