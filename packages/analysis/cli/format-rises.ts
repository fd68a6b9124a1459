import { mapValues, round } from 'es-toolkit';
import type { Decision } from '../src/reps/decide-rise';
import type { DecidedRise } from '../src/reps/decide-set';

interface RiseRow extends Decision {
  startSeconds: number;
  topSeconds: number;
  features: Record<string, number | null>;
}

const COLUMN_WIDTH = 7;

export function riseRow({ rise, outcome, reason, features }: DecidedRise): RiseRow {
  return {
    startSeconds: round(rise.startSeconds, 1),
    topSeconds: round(rise.topSeconds, 1),
    outcome,
    reason,
    features: mapValues(features, (value) => (value === null ? null : round(value, 2))),
  };
}

/** Each rise's decision, then their features side by side. */
export function formatRises(rows: RiseRow[]): string {
  if (!rows[0]) return '\nNothing rose.\n';

  const decisions = rows.map(
    ({ startSeconds, topSeconds, outcome, reason }, index) =>
      `${index + 1}. ${startSeconds} to ${topSeconds} s, ${outcome}: ${reason}`,
  );
  const names = Object.keys(rows[0].features);
  const nameWidth = Math.max(...names.map((name) => name.length));
  const line = (name: string, cells: unknown[]): string =>
    name.padEnd(nameWidth) + cells.map((cell) => String(cell).padStart(COLUMN_WIDTH)).join('');
  const heading = line(
    '',
    rows.map((_, index) => `${index + 1}.`),
  );
  const table = names.map((name) =>
    line(
      name,
      rows.map((row) => row.features[name] ?? '-'),
    ),
  );
  return `${['\nRises', ...decisions, heading, ...table].join('\n  ')}\n`;
}
