import { formatValue, shownEstimate } from '@chalkline/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Stat, StatRow } from '@/components/ui';
import { shownGain, trainingTotals, withinSpan } from '@/lib/progress';
import { formatEstimate, shownVolume } from '@/lib/shown-totals';
import { formatDay } from '@/lib/wording';
import { space } from '@/theme';

import type { RangedProps } from './ranges';

export function Summary(props: RangedProps): ReactNode {
  const { history, span, unit } = props;
  const { sessions, sets, volumeKg } = trainingTotals(withinSpan(history.days, span));
  return (
    <View style={styles.summary}>
      <Headline {...props} />
      <StatRow>
        <Stat label="Sessions" value={formatValue(sessions)} />
        <Stat label="Sets" value={formatValue(sets)} />
        <Stat label="Volume" value={formatValue(shownVolume(volumeKg, unit))} unit={unit} />
      </StatRow>
    </View>
  );
}

/** How far the record has moved in the range, or else where it stands. */
function Headline({ history, span, during, unit }: RangedProps): ReactNode {
  const { best, day } = history.record;
  const gain = shownGain(history, span, unit);
  const gained = {
    label: `Gained ${during}`,
    value: `+${formatValue(gain)}`,
    detail: `Your best estimated 1RM is ${formatEstimate(best, unit)}`,
  };
  const standing = {
    label: 'Estimated 1RM to beat',
    value: formatValue(shownEstimate(best, unit)),
    detail: `Your best, from ${formatDay(day)}`,
  };
  return <Stat hero unit={unit} {...(gain > 0 ? gained : standing)} />;
}

const styles = StyleSheet.create({
  summary: { gap: space.lg, paddingBottom: space.xs },
});
