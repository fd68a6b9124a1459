import { tmpdir } from 'node:os';

import type { AnalysisResult } from '@chalkline/analysis';
import type { Logger } from 'pino';
import { Tinypool } from 'tinypool';

import type { AnalyseOptions, Analyser } from '../../infrastructure/dependencies';

/** By default glibc gives each model thread a heap of its own, and V8 lets garbage pile up. */
const SMALL_HEAPS = {
  MALLOC_ARENA_MAX: '1',
  NODE_OPTIONS: '--max-semi-space-size=2 --max-old-space-size=512',
};

export interface AnalyserPoolOptions {
  /** What each process runs: analyser-process.ts, or its build. */
  entry: URL;
  size: number;
  logger: Logger;
  /** Node's flags, such as a TypeScript loader. They default to this process's own. */
  nodeArguments?: string[];
}

/**
 * Analyses in child processes that keep the models loaded. The server stays responsive, and a
 * process that crashes or is aborted is replaced.
 */
export class AnalyserPool implements Analyser {
  private pool: Tinypool | undefined;

  constructor(private readonly options: AnalyserPoolOptions) {}

  /** Starts the processes before the first video needs them. Rejects if the models do not load. */
  async warmUp(): Promise<void> {
    await this.processes().run(null, { name: 'isReady' });
  }

  analyse(path: string, { variant, signal }: AnalyseOptions): Promise<AnalysisResult> {
    return this.processes().run({ path, variant }, { signal }) as Promise<AnalysisResult>;
  }

  async close(): Promise<void> {
    await this.pool?.destroy();
  }

  private processes(): Tinypool {
    return (this.pool ??= startProcesses(this.options));
  }
}

function startProcesses({ entry, size, logger, nodeArguments }: AnalyserPoolOptions): Tinypool {
  const pool = new Tinypool({
    runtime: 'child_process',
    filename: entry.href,
    name: 'analyse',
    minThreads: size,
    maxThreads: size,
    execArgv: nodeArguments,
    // They open files from strangers, so they are given none of the server's secrets.
    env: { PATH: process.env.PATH ?? '', TMPDIR: tmpdir(), ...SMALL_HEAPS },
  });
  pool.on('error', (err: unknown) => logger.warn({ err }, 'An idle analyser process ended'));
  return pool;
}
