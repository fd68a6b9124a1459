import { z } from 'zod';

/** Raised whenever the same video would get other values, since those cannot be compared. */
export const ANALYSER_VERSION = 2;

export const MAX_TIPS = 3;

/** Two mean speeds, each good to 0.03 m/s, can differ by this much with no change in the lifter. */
export const SPEED_ERROR_MPS = 0.04;

export const scoreSchema = z.int().min(0).max(100);

export const scoreNameSchema = z.enum([
  'overall',
  'form',
  'rangeOfMotion',
  'movementPattern',
  'injuryRisk',
]);
export type ScoreName = z.infer<typeof scoreNameSchema>;

/** Where a score turns from amber to green, and from red to amber. */
export const GOOD_SCORE_FROM = 80;
export const FAIR_SCORE_FROM = 60;

export const failureReasonSchema = z.enum([
  'no lifter detected',
  'not a deadlift',
  'video too dark',
  'video damaged',
  'service busy',
]);
export type FailureReason = z.infer<typeof failureReasonSchema>;

/** A check's id, such as `rounded-back`. It is open text, so that an older app shows a new check. */
const checkIdSchema = z.string();

/** One fault on one rep, with its evidence. */
export const findingSchema = z.object({
  check: checkIdSchema,
  title: z.string().describe('Such as "Rounded back".'),
  measured: z.string().describe('Such as "12% bulge".'),
  expected: z.string().describe('Such as "under 8%".'),
  atSeconds: z.number().describe('The moment that shows it best.'),
  part: z.enum(['back', 'trunk', 'legs', 'arms', 'bar']).describe('What the replay marks.'),
  pointsLost: z.number().describe("From the rep's score."),
});
export type Finding = z.infer<typeof findingSchema>;

export const repFeedbackSchema = z.object({
  repIndex: z.int().describe('From 1, missed attempts included.'),
  completed: z.boolean(),
  score: scoreSchema.nullable().describe('Null for a missed attempt, or with nothing judged.'),
  startSeconds: z.number(),
  lockoutSeconds: z.number().describe('For a missed attempt, its highest point.'),
  endSeconds: z.number(),
  pullSeconds: z.number().describe('From lift-off to lockout.'),
  meanSpeedMps: z.number().nullable(),
  peakSpeedMps: z.number().nullable(),
  distanceM: z.number().nullable().describe('How far the bar rose.'),
  slowestAtPercent: z.number().nullable().describe('Where the bar was slowest, of the way up.'),
  faults: z.array(checkIdSchema),
  findings: z.array(findingSchema),
  strengths: z.array(z.string()),
  improvements: z.array(z.string()),
  safetyNotes: z.array(z.string()),
});
export type RepFeedback = z.infer<typeof repFeedbackSchema>;

/** One check over the whole set, in a form that can be held against another set. */
export const setCheckSchema = z.object({
  check: checkIdSchema,
  name: z.string().describe('What is measured, such as "Back rounding".'),
  outcome: z.enum(['sound', 'unclear', 'fault', 'unseen']),
  pointsLost: z.number().describe('From the overall score. For an unseen check, its allowance.'),
  value: z.number().nullable().describe('Typical of the set. Higher is worse. Null if not seen.'),
  unit: z.string().describe('Written straight after a value, such as "°" or " cm".'),
  error: z.number().describe('A smaller change than this is measurement error.'),
  howToFilm: z.string().nullable().describe('Given where the check was not seen.'),
});
export type SetCheck = z.infer<typeof setCheckSchema>;

export const tipSchema = z.object({
  check: checkIdSchema.nullable().describe('Null for a tip on effort, load or filming.'),
  seen: z.string().describe('What was seen, as a sentence.'),
  cue: z.string().describe('The one thing to do about it, as a sentence.'),
  drill: z.string().nullable().describe('Written to follow "Drill:".'),
});
export type Tip = z.infer<typeof tipSchema>;

/** A tip as a report's `tips` holds it. */
export function tipText({ seen, cue, drill }: Tip): string {
  return [seen, cue, drill && `Drill: ${drill}`].filter(Boolean).join(' ');
}

/** A deadlift that was analysed. A score is null where nothing behind it could be judged. */
export const scoredReportSchema = z.object({
  analyserVersion: z.int(),
  errorReason: z.null(),
  overall: scoreSchema.nullable().describe('Null with nothing judged, or no rep completed.'),
  form: scoreSchema.nullable(),
  rangeOfMotion: scoreSchema.nullable(),
  movementPattern: scoreSchema.nullable(),
  injuryRisk: scoreSchema.nullable().describe('Higher is safer.'),
  partlySeen: z.array(scoreNameSchema).describe('The scores that paid for an unseen check.'),
  view: z.enum(['side', 'angled', 'front']),
  cameraDegrees: z.number().nullable().describe('0 is side-on, and 90 in line with the lifter.'),
  stance: z.enum(['conventional', 'sumo']).nullable(),
  loadedBar: z.enum(['seen', 'absent', 'doubtful']),
  verdict: z.string(),
  detectedReps: z.int(),
  reps: z.array(repFeedbackSchema),
  checks: z.array(setCheckSchema).describe("Those that apply to the lift's variant."),
  speedLossPercent: z.number().nullable().describe('From the fastest rep to the last.'),
  coaching: z.array(tipSchema).max(MAX_TIPS).describe('The tips, the most important first.'),
  tips: z.array(z.string()).describe('`coaching` as sentences.'),
  focus: z.object({ check: checkIdSchema, cue: z.string() }).nullable().describe('The top cue.'),
});
export type ScoredReport = z.infer<typeof scoredReportSchema>;

export const failedReportSchema = z.object({
  analyserVersion: z.int(),
  errorReason: failureReasonSchema,
  overall: z.null(),
  form: z.null(),
  rangeOfMotion: z.null(),
  movementPattern: z.null(),
  injuryRisk: z.null(),
  detectedReps: z.literal(0),
  reps: z.array(repFeedbackSchema).max(0),
  tips: z.array(z.string()).max(0),
});
export type FailedReport = z.infer<typeof failedReportSchema>;

export const reportSchema = z.union([scoredReportSchema, failedReportSchema]);
export type Report = z.infer<typeof reportSchema>;

export function failedReport(errorReason: FailureReason): FailedReport {
  return {
    analyserVersion: ANALYSER_VERSION,
    errorReason,
    overall: null,
    form: null,
    rangeOfMotion: null,
    movementPattern: null,
    injuryRisk: null,
    detectedReps: 0,
    reps: [],
    tips: [],
  };
}

const storedFields = {
  id: z.string(),
  liftId: z.string(),
  userId: z.string(),
  createdAt: z.iso.datetime(),
};

/** A report as the server keeps it for a lift. */
export const analysisSchema = z.union([
  scoredReportSchema.extend(storedFields),
  failedReportSchema.extend(storedFields),
]);
export type Analysis = z.infer<typeof analysisSchema>;
export type ScoredAnalysis = Extract<Analysis, { errorReason: null }>;
