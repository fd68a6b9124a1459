import type { Concurrency } from './concurrency-limiter';

/** So that one lifter holds at most two of the database's connections. */
export const REQUESTS_AT_ONCE: Concurrency = {
  running: 2,
  waiting: 500,
  problem: 'Too many requests are under way.',
};

/** An upload that waited would be cut off as silent, so all of an hour's may stream at once. */
export const UPLOADS_AT_ONCE: Concurrency = {
  running: 120,
  waiting: 0,
  problem: 'Too many videos are being sent.',
};

/** A file is held in memory only while its import runs. */
export const IMPORTS_AT_ONCE: Concurrency = {
  running: 1,
  waiting: 3,
  problem: 'Too many files are being read.',
};
export const ALL_IMPORTS_AT_ONCE: Concurrency = { ...IMPORTS_AT_ONCE, running: 4, waiting: 16 };
