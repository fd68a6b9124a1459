import {
  MIN_VERIFIED_SCORE,
  whyNotVerified,
  type Lift,
  type ScoredReport,
  type WithheldReason,
} from '@chalkline/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, Row, RowGroup } from '@/components/ui';
import { countOf } from '@/lib/wording';

interface WithheldMarkProps {
  lift: Lift;
  report: ScoredReport;
}

const MENDED_BY_AN_EDIT: WithheldReason[] = ['rep-count', 'later-day'];

/** Says why a lift goes without the Verified mark. */
export function WithheldMark({ lift, report }: WithheldMarkProps): ReactNode {
  const { detectedReps, overall, loadedBar } = report;
  const loggedReps = lift.reps;
  const reason = whyNotVerified({ ...lift, loggedReps, detectedReps, overall, loadedBar });
  // A missed attempt has a notice of its own.
  if (reason === null || detectedReps === 0) return null;

  const explanations: Record<WithheldReason, string> = {
    'no-score': 'The mark needs a form score.',
    'rep-count': `We counted ${countOf(detectedReps, 'rep')}; you logged ${loggedReps}.`,
    'low-score': `The mark needs a score of ${MIN_VERIFIED_SCORE} or more.`,
    'weight-raised': 'The weight was raised after the video was sent.',
    'no-loaded-bar': 'We could not see a loaded bar. Film with the plates in the picture.',
    'video-used': 'This video has already verified a set. Each set needs a video of its own.',
    'later-day':
      'This video was first verified for an earlier day, so it cannot verify a later one.',
  };
  const edit = (): void => router.navigate(`/lifts/${lift.id}/edit`);

  return (
    <RowGroup>
      <Row
        icon="shield-outline"
        tone="neutral"
        title="Not verified"
        detail={explanations[reason]}
        trailing={
          MENDED_BY_AN_EDIT.includes(reason) && (
            <Button label="Edit" kind="secondary" onPress={edit} />
          )
        }
      />
    </RowGroup>
  );
}
