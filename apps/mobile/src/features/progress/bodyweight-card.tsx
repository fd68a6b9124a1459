import { formatWeight, type Unit } from '@chalkline/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Gauge } from '@/components/charts/gauge';
import { Button, Card, Stat, Text } from '@/components/ui';
import { bodyweightStanding, type BodyweightStanding, type EstimatedSet } from '@/lib/progress';
import { formatEstimate, formatTotal } from '@/lib/shown-totals';

import { PromptCard } from './chart-card';

const TITLE = 'Bodyweight ratio';

/** One step past the last milestone, so that the gauge still has somewhere to go. */
const FULL_GAUGE = 3;

interface BodyweightCardProps {
  best: EstimatedSet;
  bodyweightKg: number | null;
  unit: Unit;
}

export function BodyweightCard({ best, bodyweightKg, unit }: BodyweightCardProps): ReactNode {
  if (bodyweightKg === null) return <BodyweightPrompt />;

  const { ratio, milestones, next } = bodyweightStanding(best.est1rmKg, bodyweightKg);
  const markers = milestones.map(({ multiple, reached }) => ({
    value: multiple,
    label: `${multiple}×`,
    reached,
  }));
  const spokenMarkers = markers.map(
    ({ label, reached }) => `${label} ${reached ? 'reached' : 'not reached'}`,
  );
  const { headline, caption } = describeNext(next, unit);

  return (
    <Card>
      <Stat
        label={TITLE}
        value={ratio.toFixed(2)}
        unit="× bodyweight"
        detail={`${formatEstimate(best, unit)} estimated 1RM at ${formatWeight(bodyweightKg, unit)}`}
      />
      <Gauge
        label={`${spokenMarkers.join(', ')}. ${headline} ${caption}.`}
        value={ratio}
        max={FULL_GAUGE}
        markers={markers}
      >
        <Text variant="heading" centred>
          {headline}
        </Text>
        <Text variant="small" ink="muted" centred>
          {caption}
        </Text>
      </Gauge>
    </Card>
  );
}

function BodyweightPrompt(): ReactNode {
  return (
    <PromptCard
      title={TITLE}
      prompt="Add your bodyweight to see how many times over you can lift it."
    >
      <Button
        label="Add bodyweight"
        kind="secondary"
        icon="scale"
        onPress={() => router.navigate('/profile/bodyweight')}
      />
    </PromptCard>
  );
}

function describeNext(
  next: BodyweightStanding['next'],
  unit: Unit,
): { headline: string; caption: string } {
  if (!next) return { headline: 'All four', caption: 'reached' };
  return { headline: formatTotal(next.toGoKg, unit), caption: `to reach ${next.multiple}×` };
}
