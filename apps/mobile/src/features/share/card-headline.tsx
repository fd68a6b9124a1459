import { formatValue, shownWeight, type Lift, type Unit } from '@chalkline/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatEstimate } from '@/lib/shown-totals';

import { CardPill, type CardPillProps } from './card-pill';
import { CardText } from './card-text';

interface CardHeadlineProps {
  lift: Lift;
  claim: CardPillProps | null;
  unit: Unit;
}

/** The lift itself: weight × reps, its estimate, and the record that it set. */
export function CardHeadline({ lift, claim, unit }: CardHeadlineProps): ReactNode {
  const weight = formatValue(shownWeight(lift.weightKg, unit));
  const size = sizeToFit(weight);

  return (
    <View style={styles.headline}>
      {claim && <CardPill {...claim} />}
      <CardText variant="hero" size={size}>
        {weight}
        <CardText variant="heading" ink="muted" size={size * 0.35}>{` ${unit}`}</CardText>
        <CardText variant="hero" size={size * 0.5}>{` × ${lift.reps}`}</CardText>
      </CardText>
      {!lift.missed && (
        <CardText variant="small" ink="muted" size={48}>
          Estimated 1RM{' '}
          <CardText variant="hero" size={48}>
            {formatEstimate(lift, unit)}
          </CardText>
          {lift.rpe !== null && ` · RPE ${lift.rpe}`}
        </CardText>
      )}
    </View>
  );
}

/** The largest size at which this weight and "× 20" share a line. */
function sizeToFit(weight: string): number {
  if (weight.length <= 3) return 270;
  return weight.length <= 5 ? 220 : 175;
}

const styles = StyleSheet.create({
  headline: { alignItems: 'flex-start' },
});
