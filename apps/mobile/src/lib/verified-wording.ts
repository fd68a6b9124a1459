import { MIN_VERIFIED_SCORE } from '@chalkline/shared';

/** Said wherever the mark is explained, so that no screen claims more than another. */
export const WHAT_VERIFIED_SHOWS = `A video shows the logged reps, with a form score of ${MIN_VERIFIED_SCORE} or more. The mark is withheld if the video clearly has no loaded bar, or has been used before. It does not prove the load, the date or who lifted.`;
