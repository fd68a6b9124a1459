import {
  formatFigure,
  shownEstimate,
  shownGain,
  shownTotal,
  trainingTotals,
  withinSpan,
} from '@chalkline/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Figure } from '@/components/ui';
import { space } from '@/theme';
import { formatDay } from '@/wording';

import type { RangedProps } from './ranges';

/** The record and how far it has come, over the work done in the range. */
export function Summary({ history, span, during, unit }: RangedProps): ReactNode {
  const { record } = history;
  const gain = shownGain(history, span, unit);
  const totals = trainingTotals(withinSpan(history.days, span));

  return (
    <View style={styles.summary}>
      <Figure
        hero
        label="Best estimated 1RM"
        value={formatFigure(shownEstimate(record.best, unit))}
        unit={unit}
        detail={
          gain > 0
            ? `Up ${formatFigure(gain)} ${unit} ${during}`
            : `Set on ${formatDay(record.day)}`
        }
      />
      <View style={styles.totals}>
        <Figure label="Sessions" value={formatFigure(totals.sessions)} />
        <Figure label="Sets" value={formatFigure(totals.sets)} />
        <Figure
          label="Volume"
          value={formatFigure(shownTotal(totals.volumeKg, unit))}
          unit={unit}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.lg, paddingBottom: space.xs },
  totals: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xxl, rowGap: space.sm },
});
