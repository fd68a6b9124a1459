import type { Unit } from '@chalkline/shared';

// Every name in this file is matched whatever its letter case, accents, spaces and punctuation.

export const COLUMNS = ['date', 'exercise', 'reps', 'unit', 'kind', 'note', 'liftId'] as const;
export type Column = (typeof COLUMNS)[number];

export interface Layout {
  /** The headings that each column goes by. */
  headings: Partial<Record<Column, string[]>>;
  /** The headings of a weight, each with the unit that it states. */
  weights: Record<string, Unit | null>;
  /** Notes that start like a formula were given an apostrophe. */
  guardsFormulas?: boolean;
}

const COMMON_WEIGHTS = {
  Weight: null,
  'Weight (kg)': 'kg',
  'Weight (kgs)': 'kg',
  'Weight (lbs)': 'lb',
} as const;

/** A file is read by the layout that knows the most of its headings. */
export const LAYOUTS: Record<string, Layout> = {
  strong: {
    headings: {
      date: ['Date', 'Datum'],
      exercise: ['Exercise Name', 'Name der Übung', "Nom de l'exercice"],
      reps: ['Reps', 'Wiederh.'],
      unit: ['Weight Unit'],
      kind: ['Set Order', 'Reihenfolge festlegen', 'Ordre de la série'],
      note: ['Notes', 'Notizen'],
    },
    weights: {
      ...COMMON_WEIGHTS,
      'Weight (lb)': 'lb',
      Gewicht: null,
      'Gewicht (kg)': 'kg',
      Poids: null,
      'Poids (kg)': 'kg',
    },
  },
  hevy: {
    headings: {
      date: ['start_time'],
      exercise: ['exercise_title'],
      reps: ['reps'],
      kind: ['set_type'],
      note: ['exercise_notes'],
    },
    weights: { weight_kg: 'kg', weight_lbs: 'lb' },
  },
  fitNotes: {
    headings: {
      date: ['Date'],
      exercise: ['Exercise'],
      reps: ['Reps'],
      unit: ['Weight Unit'],
      note: ['Comment', 'Notes'],
    },
    weights: COMMON_WEIGHTS,
  },
  chalkline: {
    headings: {
      date: ['Date'],
      exercise: ['Exercise'],
      reps: ['Reps'],
      note: ['Note'],
      liftId: ['Chalkline ID'],
    },
    weights: { 'Weight (kg)': 'kg' },
    guardsFormulas: true,
  },
};

/** Conventional and sumo deadlifts with a barbell, from the floor. */
export const DEADLIFT_NAMES = [
  'Deadlift',
  'Deadlifts',
  'Deadlift (Barbell)',
  'Barbell Deadlift',
  'Barbell Deadlifts',
  'Conventional Deadlift',
  'Conventional Deadlift (Barbell)',
  'Conventional Deadlifts',
  'Conventional Barbell Deadlift',
  'Deadlift (Conventional)',
  'Sumo Deadlift',
  'Sumo Deadlifts',
  'Sumo Deadlift (Barbell)',
  'Barbell Sumo Deadlift',
  'Deadlift (Sumo)',
  'Kreuzheben',
  'Kreuzheben (Langhantel)',
  'Sumo-Kreuzheben',
  'Sumo-Kreuzheben (Langhantel)',
  'Soulevé de terre',
  'Soulevé de terre (barre)',
  'Soulevé de terre sumo',
  'Soulevé de terre sumo (barre)',
  'Peso muerto',
  'Peso muerto (barra)',
  'Peso muerto sumo',
  'Peso muerto sumo (barra)',
  'Stacco da terra',
  'Stacco da terra (bilanciere)',
  'Stacco da terra sumo',
  'Stacco da terra sumo (bilanciere)',
  'Levantamento terra',
  'Levantamento terra (barra)',
  'Levantamento terra sumô',
  'Levantamento terra sumô (barra)',
];

export const WARM_UP_KINDS = ['W', 'warmup'];

// Strong lists these under an exercise's name, although they are not sets.
export const NOTE_KINDS = ['Note'];
export const REST_KINDS = ['Rest Timer', 'Ruhezeit'];

export const UNIT_NAMES: Record<Unit, string[]> = {
  kg: ['kg', 'kgs', 'kilograms'],
  lb: ['lb', 'lbs', 'pounds'],
};
