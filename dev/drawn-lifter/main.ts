import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { drawLifterVideo, DRAWN_FAULTS } from './index';

const USAGE = `Usage: npm run draw -- OUT.mp4 [--reps N] [--fault ID]...
Faults: ${DRAWN_FAULTS.join(', ')}`;

/** Any more would run past the minute that an upload may last. */
const MAX_REPS = 12;

const argumentsSchema = z.object({
  path: z.string('Name the video to write.').endsWith('.mp4', 'The name must end in .mp4.'),
  reps: z.coerce.number('Give the reps as a number.').int().min(1).max(MAX_REPS).default(3),
  fault: z.array(z.enum(DRAWN_FAULTS)).default([]),
});

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { reps: { type: 'string' }, fault: { type: 'string', multiple: true } },
  });
  const parsed = argumentsSchema.safeParse({ ...values, path: positionals[0] });
  if (!parsed.success) throw new Error(z.prettifyError(parsed.error));

  const { path, reps, fault } = parsed.data;
  // npm runs a script from the project's root, but a path is typed from wherever the user is.
  const target = resolve(process.env.INIT_CWD ?? '.', path);
  const faults = Object.fromEntries(fault.map((id) => [id, 1]));
  const { seconds } = await drawLifterVideo(target, { reps, faults, speedLossPercent: 15 });
  console.log(`Wrote ${path} (${seconds.toFixed(1)} s).`);
}

await main().catch((error: unknown) => {
  console.error(`${error instanceof Error ? error.message : String(error)}\n\n${USAGE}`);
  process.exitCode = 1;
});
