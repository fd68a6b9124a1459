import { shownWeight, type Unit } from '@chalkline/shared';

import { readHistory } from '../read-history';

export const FITNOTES = 'Date,Exercise,Category,Weight (kgs),Reps,Comment';
export const STRONG = 'Date,Workout Name,Exercise Name,Set Order,Weight (kg),Reps,Notes';
export const HEVY = 'title,start_time,exercise_title,exercise_notes,set_type,weight_kg,reps';

export function read(file: string | string[] | Buffer, unit?: Unit, options = {}) {
  const bytes = Buffer.from(Array.isArray(file) ? file.join('\n') : file);
  return readHistory(bytes, { unit, today: '2026-01-01', ...options });
}

/** Each set as "day kg × reps". */
export async function setsIn(...file: Parameters<typeof read>) {
  const { sets } = await read(...file);
  return sets.map((set) => `${set.performedAt} ${shownWeight(set.weightKg, 'kg')} × ${set.reps}`);
}

export function aRow({
  date = '2025-02-17',
  exercise = 'Deadlift',
  weight = '170',
  reps = '3',
  note = '',
} = {}) {
  return `${date},${exercise},Back,${weight},${reps},${note}`;
}
