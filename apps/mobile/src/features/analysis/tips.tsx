import { formatWeight, type Lift, type Tip } from '@chalkline/shared';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Section, Text } from '@/components/ui';
import { withoutRefused } from '@/data/log/logged-lift';
import { useLog } from '@/data/log/use-log';
import { useProfile } from '@/data/profile/use-profile';
import { drillWeightKg } from '@/lib/drill-weight';
import { drillShareOf, type Focus } from '@/lib/focus';
import { space, usePalette } from '@/theme';

interface TipProps {
  lift: Lift;
  tip: Tip;
}

/** The one cue for the next session. */
export function FirstTip({ lift, tip, focus }: TipProps & { focus: Focus | null }): ReactNode {
  const palette = usePalette();
  const isSecondCue = focus?.isSecondCue === true && focus.cue === tip.cue;
  return (
    <Card accessible style={[styles.tip, { backgroundColor: palette.tint.accent }]}>
      <Text variant="label" ink="accent">
        {isSecondCue ? 'Try another cue' : 'Next session'}
      </Text>
      <TipWords lift={lift} tip={tip} />
    </Card>
  );
}

export function OtherTips({ lift, tips }: { lift: Lift; tips: Tip[] }): ReactNode {
  if (tips.length === 0) return null;
  return (
    <Section title="After that">
      {tips.map((tip) => (
        <Card key={tip.cue} accessible style={styles.tip}>
          <TipWords lift={lift} tip={tip} />
        </Card>
      ))}
    </Section>
  );
}

function TipWords({ lift, tip }: TipProps): ReactNode {
  const { unit } = useProfile();
  const { lifts } = useLog();
  const share = drillShareOf(tip);
  const weight =
    share && formatWeight(drillWeightKg(share, lift, withoutRefused(lifts), unit), unit);
  return (
    <>
      {tip.seen !== '' && (
        <Text variant="small" ink="neutral">
          {tip.seen}
        </Text>
      )}
      <Text variant="strong">{tip.cue}</Text>
      {tip.drill !== null && (
        <Text variant="small" ink="neutral">
          <Text variant="smallStrong" ink="accent">
            {weight ? `Drill at ${weight}:` : 'Drill:'}
          </Text>{' '}
          {tip.drill}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tip: { gap: space.xs, paddingVertical: space.md },
});
