import { formatEstimate, formatValue, shownWeight, type Lift, type Unit } from '@chalkline/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardPill } from './card-pill';
import { CardText } from './card-text';

/** The lift itself: weight × reps, its estimate, and the record that it set. */
export function CardHeadline({ lift, unit }: { lift: Lift; unit: Unit }): ReactNode {
  const weight = formatValue(shownWeight(lift.weightKg, unit));
  const size = sizeToFit(weight);
  const record = recordLabel(lift);

  return (
    <View style={styles.headline}>
      {record !== null && <CardPill label={record} icon="trophy" tone="record" />}
      <CardText variant="hero" size={size}>
        {weight}
        <CardText variant="heading" ink="muted" size={size * 0.35}>{` ${unit}`}</CardText>
        <CardText variant="hero" size={size * 0.5}>{` × ${lift.reps}`}</CardText>
      </CardText>
      <CardText variant="small" ink="muted" size={48}>
        Estimated 1RM{' '}
        <CardText variant="hero" size={48}>
          {formatEstimate(lift, unit)}
        </CardText>
      </CardText>
    </View>
  );
}

/** The largest size at which this weight and "× 20" share a line. */
function sizeToFit(weight: string): number {
  if (weight.length <= 3) return 270;
  return weight.length <= 5 ? 220 : 175;
}

function recordLabel({ isPrWeight, isPrE1rm }: Lift): string | null {
  if (isPrWeight) return 'PR · Heaviest lift';
  return isPrE1rm ? 'PR · Estimated 1RM' : null;
}

const styles = StyleSheet.create({
  headline: { alignItems: 'flex-start' },
});
