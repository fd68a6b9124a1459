import { CUES } from '@chalkline/shared';

export const [FIRST_CUE, SECOND_CUE] = CUES['rounded-back'];
export const FILM_SIDE_ON = 'Film side-on.';

/** A set whose one check is the back. Its tip and focus follow from that check's outcome. */
export function aFilmedSet(outcome, { value = 10, weightKg = 140, ...changes } = {}) {
  const check = 'rounded-back';
  const isUnseen = outcome === 'unseen';
  const tips = {
    fault: [{ check, seen: 'Your back rounded.', cue: FIRST_CUE.cue, drill: FIRST_CUE.drill }],
    unseen: [{ check: null, seen: 'Your back was hidden.', cue: FILM_SIDE_ON, drill: null }],
  };
  const reading = isUnseen ? { value: null, howToFilm: FILM_SIDE_ON } : { value, howToFilm: null };
  return {
    lift: { weightKg, reps: 5, performedAt: '2025-04-01' },
    report: {
      analyserVersion: 2,
      view: 'side',
      detectedReps: 5,
      checks: [{ check, name: 'Back rounding', outcome, unit: '%', error: 2, ...reading }],
      reps:
        outcome === 'fault'
          ? [{ faults: [check], findings: [{ check, title: 'Rounded back' }] }]
          : [],
      coaching: tips[outcome] ?? [],
      focus: outcome === 'fault' ? { check, cue: FIRST_CUE.cue } : null,
      ...changes,
    },
  };
}
