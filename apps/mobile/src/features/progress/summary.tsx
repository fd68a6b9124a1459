import {
  formatEstimate,
  formatFigure,
  shownEstimate,
  shownGain,
  shownTotal,
  trainingTotals,
  withinSpan,
} from '@chalkline/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Figure, FigureRow } from '@/components/ui';
import { formatDay } from '@/lib/wording';
import { space } from '@/theme';

import type { RangedProps } from './ranges';

export function Summary(props: RangedProps): ReactNode {
  const { history, span, unit } = props;
  const { sessions, sets, volumeKg } = trainingTotals(withinSpan(history.days, span));
  return (
    <View style={styles.summary}>
      <Headline {...props} />
      <FigureRow>
        <Figure label="Sessions" value={formatFigure(sessions)} />
        <Figure label="Sets" value={formatFigure(sets)} />
        <Figure label="Volume" value={formatFigure(shownTotal(volumeKg, unit))} unit={unit} />
      </FigureRow>
    </View>
  );
}

/** How far the record has moved in the range, or else where it stands. */
function Headline({ history, span, during, unit }: RangedProps): ReactNode {
  const { best, day } = history.record;
  const gain = shownGain(history, span, unit);
  const gained = {
    label: `Gained ${during}`,
    value: `+${formatFigure(gain)}`,
    detail: `Your best estimated 1RM is ${formatEstimate(best, unit)}`,
  };
  const standing = {
    label: 'Estimated 1RM to beat',
    value: formatFigure(shownEstimate(best, unit)),
    detail: `Your best, from ${formatDay(day)}`,
  };
  return <Figure hero unit={unit} {...(gain > 0 ? gained : standing)} />;
}

const styles = StyleSheet.create({
  summary: { gap: space.lg, paddingBottom: space.xs },
});
