import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { BUILD_NAMES, drawLifterVideo, DRAWN_FAULTS } from './index';

const USAGE = `Usage: npm run draw -- OUT.mp4 [--reps N] [--fault ID]... [--yaw=DEGREES] [--build NAME] [--sumo]
Yaw: 0 is side-on, 90 is from the front, -90 is from behind
Builds: ${BUILD_NAMES.join(', ')}
Faults: ${DRAWN_FAULTS.join(', ')}`;

/** Any more would run past the minute that an upload may last. */
const MAX_REPS = 12;

const argumentsSchema = z.object({
  path: z.string('Name the video to write.').endsWith('.mp4', 'The name must end in .mp4.'),
  reps: z.coerce.number('Give the reps as a number.').int().min(1).max(MAX_REPS).default(3),
  fault: z.array(z.enum(DRAWN_FAULTS)).default([]),
  yaw: z.coerce.number('Give the yaw in degrees.').min(-90).max(90).default(0),
  build: z.enum(BUILD_NAMES).default('average'),
  sumo: z.boolean().default(false),
});

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      reps: { type: 'string' },
      fault: { type: 'string', multiple: true },
      yaw: { type: 'string' },
      build: { type: 'string' },
      sumo: { type: 'boolean' },
    },
  });
  const parsed = argumentsSchema.safeParse({ ...values, path: positionals[0] });
  if (!parsed.success) throw new Error(z.prettifyError(parsed.error));

  const { path, reps, fault, yaw, build, sumo } = parsed.data;
  // npm runs a script from the project's root, but a path is typed from wherever the user is.
  const target = resolve(process.env.INIT_CWD ?? '.', path);
  const faults = Object.fromEntries(fault.map((id) => [id, 1]));
  const { seconds } = await drawLifterVideo(target, {
    reps,
    faults,
    speedLossPercent: 15,
    yawDegrees: yaw,
    build,
    stance: sumo ? 'sumo' : 'conventional',
  });
  console.log(`Wrote ${path} (${seconds.toFixed(1)} s).`);
}

await main().catch((error: unknown) => {
  console.error(`${error instanceof Error ? error.message : String(error)}\n\n${USAGE}`);
  process.exitCode = 1;
});
