import { formatSet, formatValue } from '@chalkline/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { space } from '@/theme';

import { Avatar } from './avatar';
import { RowFrame, type BoardRowProps } from './row-frame';
import { RowValue, VerifiedMark } from './row-value';
import { useLargeText } from './use-large-text';

export function RankedRow(props: BoardRowProps): ReactNode {
  const { row, measure, isOwn = false, gap } = props;
  const isStacked = useLargeText();
  return (
    <RowFrame {...props} style={styles.row}>
      <Text variant="strong" ink={isOwn ? 'accent' : 'muted'} centred style={styles.rank}>
        {formatValue(row.rank)}
      </Text>
      {!isStacked && <Avatar name={row.displayName} size="row" isOwn={isOwn} />}
      <View style={[styles.body, isStacked ? styles.stacked : styles.sideBySide]}>
        <View style={styles.words}>
          <Text variant={isOwn ? 'strong' : 'body'}>{row.displayName}</Text>
          {gap && (
            <Text variant="small" ink="neutral">
              {gap}
            </Text>
          )}
        </View>
        <View style={isStacked ? styles.stacked : styles.result}>
          <View style={styles.value}>
            {row.verified && <VerifiedMark />}
            <RowValue row={row} measure={measure} />
          </View>
          {row.set && (
            <Text variant="caption" ink="muted">
              {formatSet(row.set, measure.unit)}
            </Text>
          )}
        </View>
      </View>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.sm,
    paddingRight: space.lg,
    paddingVertical: space.sm,
  },
  rank: { minWidth: 32, flexShrink: 0, paddingLeft: space.xs },
  body: { flex: 1, columnGap: space.sm, paddingLeft: space.xs },
  sideBySide: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  stacked: { alignItems: 'flex-start' },
  words: { flexShrink: 1, maxWidth: '100%' },
  result: { alignItems: 'flex-end' },
  value: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
