import type { Unit } from '@chalkline/shared';

// Every name in this file is matched whatever its letter case, accents, spaces and punctuation.

/** The headings that each column goes by, in the apps' exports and in lifters' own sheets. */
export const HEADINGS = {
  date: ['Date', 'Datum', 'start_time'],
  exercise: [
    'Exercise',
    'Exercise Name',
    'exercise_title',
    'Name der Übung',
    "Nom de l'exercice",
    'Lift',
  ],
  /** Says more of the exercise, and is read as part of its name. */
  qualifier: ['Variant', 'Variation', 'Stance', 'Style', 'Equipment'],
  reps: ['Reps', 'Wiederh.'],
  unit: ['Weight Unit', 'Unit', 'Units'],
  /** Fitbod gives one dumbbell's weight, and how many were lifted. */
  multiplier: ['multiplier'],
  setCount: ['Sets', 'Number of sets'],
  /** A set's number, or a word for a warm-up, a note or a rest. */
  kind: ['Set Order', 'Reihenfolge festlegen', 'Ordre de la série', 'set_type', 'Type', 'Set'],
  warmUp: ['Warm-up', 'isWarmup'],
  done: ['Completed', 'Done'],
  rpe: ['RPE'],
  note: ['Note', 'Notes', 'Notizen', 'exercise_notes', 'Comment', 'Comments'],
  workoutNote: ['Workout Notes', 'Workout-Notizen'],
  liftId: ['Chalkline ID'],
};
export type Column = keyof typeof HEADINGS;

/** The headings of a weight, each with the unit that it states. */
export const WEIGHT_HEADINGS: { names: string[]; unit: Unit | null }[] = [
  { names: ['Weight', 'Gewicht', 'Poids'], unit: null },
  { names: ['Weight (kg)', 'Weight (kgs)', 'Gewicht (kg)', 'Poids (kg)', 'kg', 'kgs'], unit: 'kg' },
  { names: ['Weight (lb)', 'Weight (lbs)', 'lb', 'lbs'], unit: 'lb' },
];

/** The apps' columns that say nothing of a set. Any other that goes unread is shown to the lifter. */
export const IRRELEVANT_HEADINGS = [
  ...['Workout #', 'Workout Name', "Nom de l'entraînement", 'title', 'Category'],
  ...['Duration', 'Duration (sec)', 'Workout Duration', 'Dauer', 'Durée', 'end_time'],
  ...['set_index', 'superset_id', 'Distance Unit'],
];

export const WARM_UP_KINDS = ['W', 'WU', 'Warm-up', 'Warm-up set'];

// Strong lists these under an exercise's name, although they are not sets.
export const NOTE_KINDS = ['Note'];
export const REST_KINDS = ['Rest Timer', 'Ruhezeit'];

export const UNIT_NAMES: Record<Unit, string[]> = {
  kg: ['kg', 'kgs', 'kilograms'],
  lb: ['lb', 'lbs', 'pounds'],
};
