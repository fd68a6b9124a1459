import {
  MIN_VERIFIED_SCORE,
  whyNotVerified,
  type Lift,
  type ScoredAnalysis,
  type WithheldReason,
} from '@chalkline/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, Row, RowGroup } from '@/components/ui';
import { countOf } from '@/lib/wording';

interface WithheldMarkProps {
  lift: Lift;
  analysis: ScoredAnalysis;
}

/** Says why a lift goes without the Verified mark. */
export function WithheldMark({ lift, analysis }: WithheldMarkProps): ReactNode {
  const { detectedReps, overall } = analysis;
  const { reps: loggedReps, weightRaised } = lift;
  const reason = whyNotVerified({ loggedReps, detectedReps, overall, weightRaised });
  if (reason === null) return null;

  const explanations: Record<WithheldReason, string> = {
    'no-score': 'The mark needs a form score.',
    'rep-count': `We counted ${countOf(detectedReps, 'rep')}; you logged ${loggedReps}.`,
    'low-score': `The mark needs a score of ${MIN_VERIFIED_SCORE} or more.`,
    'weight-raised': 'The weight was raised after the video was sent.',
  };
  const edit = (): void => router.navigate(`/lifts/${lift.id}/edit`);

  return (
    <RowGroup>
      <Row
        icon="shield-outline"
        tone="neutral"
        title="Not verified"
        detail={explanations[reason]}
        trailing={reason === 'rep-count' && <Button label="Edit" kind="secondary" onPress={edit} />}
      />
    </RowGroup>
  );
}
