import { VARIANT_NAMES, type Lift, type ScoredReport, type UserProfile } from '@chalkline/shared';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { Mark } from '@/components/ui';
import { VERIFIED } from '@/features/lifts/marks';
import { useHeldRecords } from '@/features/lifts/use-held-records';
import { formatDay } from '@/lib/wording';
import { dark, FixedPalette, scoreTone } from '@/theme';

import { CardBackdrop } from './card-backdrop';
import { claimOf } from './card-claim';
import { CardHeadline } from './card-headline';
import { CardPill } from './card-pill';
import { CardScores } from './card-scores';
import { CARD_POINTS, px } from './card-size';
import { CardText } from './card-text';
import { LoadedBar } from './loaded-bar';

interface ShareCardProps {
  ref: Ref<View>;
  lift: Lift;
  report: ScoredReport | undefined;
  lifter: Pick<UserProfile, 'displayName' | 'unit'>;
}

export function ShareCard({ ref, lift, report, lifter }: ShareCardProps): ReactNode {
  const claim = claimOf(lift, useHeldRecords(lift));
  const score = lift.formScore;
  return (
    <FixedPalette value={dark}>
      <View ref={ref} collapsable={false} style={styles.card}>
        <CardBackdrop colour={claim?.tone === 'record' ? dark.record : dark.accent} />
        <View>
          <CardText variant="heading" size={46}>
            {lifter.displayName}
          </CardText>
          <CardText variant="small" ink="muted" size={36}>
            {lift.variant === 'conventional'
              ? 'Deadlift'
              : `Deadlift · ${VARIANT_NAMES[lift.variant]}`}{' '}
            · {formatDay(lift.performedAt)}
          </CardText>
        </View>
        <CardHeadline lift={lift} claim={claim} unit={lifter.unit} />
        {report && score !== null ? (
          <CardScores report={report} />
        ) : (
          <LoadedBar weightKg={lift.weightKg} unit={lifter.unit} />
        )}
        <View style={styles.foot}>
          <View style={styles.brand}>
            <Mark size={px(72)} />
            <CardText variant="title" size={52}>
              Chalkline
            </CardText>
          </View>
          {!report && score !== null && (
            <CardPill
              label={`Form ${score}`}
              icon="body"
              tone={scoreTone(score, lift.partlySeen)}
            />
          )}
          {lift.verified && <CardPill {...VERIFIED} />}
        </View>
      </View>
    </FixedPalette>
  );
}

const styles = StyleSheet.create({
  card: {
    ...CARD_POINTS,
    justifyContent: 'space-between',
    padding: px(64),
    backgroundColor: dark.canvas,
  },
  foot: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  brand: { flexDirection: 'row', alignItems: 'center', gap: px(16) },
});
