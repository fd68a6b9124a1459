export interface Limit {
  name: string;
  uses: number;
  hours: number;
  /** What the lifter reads once the uses have run out. */
  problem: string;
}

const TOO_MANY_CODES = 'Too many codes have been asked for.';
const TOO_MANY_GUESSES = 'Too many codes have been tried.';

export const CODES_PER_ADDRESS: Limit = {
  name: 'codes-address',
  uses: 10,
  hours: 1,
  problem: TOO_MANY_CODES,
};

/** A gym shares one address on the internet, so there is room for a whole meet to sign in. */
export const CODES_PER_NETWORK: Limit = {
  name: 'codes-network',
  uses: 500,
  hours: 1,
  problem: TOO_MANY_CODES,
};

/** Asking for fresh codes buys no more guesses: a day's guessing has one chance in 25,000. */
export const GUESSES_PER_ADDRESS: Limit = {
  name: 'guesses-address',
  uses: 40,
  hours: 24,
  problem: TOO_MANY_GUESSES,
};

export const GUESSES_PER_NETWORK: Limit = {
  name: 'guesses-network',
  uses: 1000,
  hours: 1,
  problem: TOO_MANY_GUESSES,
};

/** Room for weeks of filming offline, all sent at once. */
export const UPLOADS_PER_LIFTER: Limit = {
  name: 'uploads',
  uses: 120,
  hours: 1,
  problem: 'Too many videos have been sent.',
};

/** One import is up to four requests, and the largest file costs the server a few seconds. */
export const IMPORTS_PER_LIFTER: Limit = {
  name: 'imports',
  uses: 240,
  hours: 1,
  problem: 'Too many files have been sent.',
};

/** Enough to tidy a spoilt board, and too few to bury the operator. */
export const REPORTS_PER_LIFTER: Limit = {
  name: 'reports',
  uses: 20,
  hours: 24,
  problem: 'Too many reports have been sent.',
};

export const RESCORES_PER_LIFTER: Limit = {
  name: 'rescores',
  uses: 60,
  hours: 1,
  problem: 'Too many videos have been scored again.',
};

/** Only a clip that has to be made counts. */
export const CLIPS_PER_LIFTER: Limit = {
  name: 'clips',
  uses: 60,
  hours: 1,
  problem: 'Too many clips have been made.',
};
