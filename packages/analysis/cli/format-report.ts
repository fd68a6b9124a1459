import type { RepFeedback, Report, ScoredReport, ScoreName } from '@chalkline/shared';

const SCORES: [ScoreName, string][] = [
  ['overall', 'Overall'],
  ['form', 'Form'],
  ['rangeOfMotion', 'Range of motion'],
  ['movementPattern', 'Movement pattern'],
  ['injuryRisk', 'Injury risk (higher is safer)'],
];
const LABEL_WIDTH = Math.max(...SCORES.map(([, label]) => label.length));

export function formatReport(file: string, report: Report): string {
  if (report.errorReason !== null) return `${file}: ${report.errorReason}\n`;

  const reps = `${report.detectedReps} ${report.detectedReps === 1 ? 'rep' : 'reps'}`;
  const sections = [
    section(`${file}: ${reps}, ${report.view} view`, [report.verdict]),
    section('Scores', scoreLines(report)),
    ...report.reps.map((rep) => section(repHeading(rep), repLines(rep))),
    section('Tips', report.tips),
    ...notSeen(report),
  ];
  return sections.join('\n');
}

function section(heading: string, lines: string[]): string {
  return [heading, ...lines.map((line) => `  ${line}`), ''].join('\n');
}

function scoreLines(report: ScoredReport): string[] {
  return SCORES.map(([name, label]) => {
    const note = report.partlySeen.includes(name) ? '  partly seen' : '';
    return `${label.padEnd(LABEL_WIDTH)} ${String(report[name] ?? '–').padStart(3)}${note}`;
  });
}

function repHeading(rep: RepFeedback): string {
  const facts = [
    rep.completed ? `score ${rep.score ?? '–'}` : 'missed',
    `${rep.startSeconds.toFixed(1)} to ${rep.lockoutSeconds.toFixed(1)} s`,
    ...(rep.meanSpeedMps === null ? [] : [`${rep.meanSpeedMps.toFixed(2)} m/s`]),
  ];
  return `Rep ${rep.repIndex}: ${facts.join(', ')}`;
}

function repLines({ strengths, improvements, safetyNotes }: RepFeedback): string[] {
  return [
    ...strengths.map((text) => `+ ${text}`),
    ...improvements.map((text) => `- ${text}`),
    ...safetyNotes.map((text) => `! ${text}`),
  ];
}

function notSeen({ checks }: ScoredReport): string[] {
  const unseen = checks.filter((check) => check.value === null);
  if (unseen.length === 0) return [];
  const names = unseen.map((check) => check.name.toLowerCase()).join(', ');
  const advice = new Set(unseen.flatMap((check) => check.howToFilm ?? []));
  return [section(`Not seen: ${names}`, [...advice])];
}
