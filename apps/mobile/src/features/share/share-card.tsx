import type { Lift, ScoredReport, UserProfile } from '@chalkline/shared';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { Mark } from '@/components/ui';
import { VERIFIED } from '@/features/lifts/marks';
import { formatDay } from '@/lib/wording';
import { dark, FixedPalette } from '@/theme';

import { CardBackdrop } from './card-backdrop';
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
  return (
    <FixedPalette value={dark}>
      <View ref={ref} collapsable={false} style={styles.card}>
        <CardBackdrop colour={lift.isPrWeight || lift.isPrE1rm ? dark.record : dark.accent} />
        <View>
          <CardText variant="heading" size={46}>
            {lifter.displayName}
          </CardText>
          <CardText variant="small" ink="muted" size={36}>
            Deadlift · {formatDay(lift.performedAt)}
          </CardText>
        </View>
        <CardHeadline lift={lift} unit={lifter.unit} />
        {report ? (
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
