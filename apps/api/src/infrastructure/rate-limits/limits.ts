export interface Limit {
  name: string;
  uses: number;
  hours: number;
  /** What the lifter reads once the uses have run out. */
  problem: string;
}

/** Room for weeks of filming offline, all sent at once. */
export const UPLOADS_PER_LIFTER: Limit = {
  name: 'uploads',
  uses: 120,
  hours: 1,
  problem: 'Too many videos have been sent.',
};

/** About 600 sets as the app records them, or 50 of the largest videos. */
export const UPLOADED_MEGABYTES_PER_LIFTER: Limit = {
  name: 'uploaded-megabytes',
  uses: 10 * 1024,
  hours: 24,
  problem: "You have sent a day's limit of 10 GB of video.",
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
