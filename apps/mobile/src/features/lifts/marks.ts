import type { Lift } from '@chalkline/shared';
import { upperFirst } from 'es-toolkit';

import type { IconName } from '@/components/ui';
import { failureOf, type LoggedLift } from '@/data/log/logged-lift';
import { scoreTone, type Tone } from '@/theme';

/** What a badge on a lift says. */
interface LiftMark {
  label: string;
  spoken?: string;
  icon?: IconName;
  tone?: Tone;
}

const STANDING_RECORD: LiftMark = {
  label: 'PR',
  spoken: 'Current record',
  icon: 'trophy',
  tone: 'record',
};
const BEATEN_RECORD: LiftMark = { label: 'Past PR', spoken: 'Past record' };
const MISSED: LiftMark = {
  label: 'Missed',
  spoken: 'Missed attempt',
  icon: 'close-circle-outline',
};
const NO_SCORE: LiftMark = { label: 'No score', icon: 'eye-off-outline' };
export const VERIFIED = { label: 'Verified', icon: 'shield-checkmark', tone: 'accent' } as const;

export function marksOf(lift: LoggedLift, holdsRecord: boolean): LiftMark[] {
  const isRecord = (lift.isPrWeight || lift.isPrE1rm) && !lift.missed;
  const marks = [isRecord ? recordMark(holdsRecord) : null, sendingMark(lift), videoMark(lift)];
  return marks.filter((mark) => mark !== null);
}

export function recordMark(isStanding: boolean): LiftMark {
  return isStanding ? STANDING_RECORD : BEATEN_RECORD;
}

export function scoreMark({ formScore, partlySeen }: Lift): (LiftMark & { spoken: string }) | null {
  if (formScore === null) return null;
  return {
    label: String(formScore),
    spoken: `Form score ${formScore}${partlySeen ? ', partly seen' : ''}`,
    icon: partlySeen ? 'eye-off-outline' : undefined,
    tone: scoreTone(formScore, partlySeen),
  };
}

export function sendingMark({ unsent, status }: LoggedLift): LiftMark | null {
  if (unsent?.refusal) return { label: 'Not accepted', icon: 'alert-circle', tone: 'danger' };
  // A waiting video's own mark already says as much.
  if (!unsent || status === 'pending_upload') return null;
  return { label: 'Not sent yet', icon: 'time-outline' };
}

export function videoMark(lift: LoggedLift): LiftMark | null {
  if (lift.rescoring) return { label: 'Scoring again', icon: 'scan-outline' };
  switch (lift.status) {
    case 'logged':
      return null;
    case 'pending_upload':
      return { label: 'Waiting to upload', icon: 'time-outline' };
    case 'uploading':
      return { label: 'Uploading', icon: 'cloud-upload-outline' };
    case 'analysing':
      return { label: 'Analysing', icon: 'scan-outline' };
    case 'analysed': {
      const score = scoreMark(lift);
      if (!score) return lift.missed ? MISSED : NO_SCORE;
      if (!lift.verified) return score;
      return { ...score, icon: score.icon ?? VERIFIED.icon, spoken: `Verified, ${score.spoken}` };
    }
    case 'failed': {
      const label = lift.errorReason ? 'Analysis failed' : upperFirst(failureOf(lift) ?? '');
      return { label, icon: 'alert-circle', tone: 'danger' };
    }
  }
}
