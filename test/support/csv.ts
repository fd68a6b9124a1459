import type { HttpClient } from './http-client';

export interface StrongSet {
  date?: string;
  exercise?: string;
  order?: string;
  weight?: number;
  reps?: number;
  note?: string;
  rpe?: number | '';
}

/** A file in Strong's layout, in kilograms. */
export function strongCsv(sets: StrongSet[]) {
  const header = 'Date,Workout Name,Duration,Exercise Name,Set Order,Weight (kg),Reps,Notes,RPE';
  return [header, ...sets.map(strongRow)].join('\n');
}

function strongRow({
  date = '2025-02-17 18:00:00',
  exercise = 'Deadlift (Barbell)',
  order = '1',
  weight = 140,
  reps = 5,
  note = '',
  rpe = '',
}: StrongSet) {
  return `${date},"Evening Workout",1h 5m,"${exercise}",${order},${weight},${reps},"${note}",${rpe}`;
}

export function importCsv(lifter: HttpClient, file: string, query = '') {
  return lifter.post(`/lifts/import?${query}`, file, { 'content-type': 'text/csv' });
}
