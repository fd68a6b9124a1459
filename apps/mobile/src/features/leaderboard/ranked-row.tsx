import { formatValue, type BoardRow } from '@chalkline/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { space } from '@/theme';

import { Avatar } from './avatar';
import { speakRow, type Measure } from './board-wording';
import { RowValue, VerifiedMark } from './row-value';
import { useLargeText } from './use-large-text';

interface RankedRowProps {
  row: BoardRow;
  measure: Measure;
  isOwn: boolean;
  detail?: string;
}

export function RankedRow({ row, measure, isOwn, detail }: RankedRowProps): ReactNode {
  const isStacked = useLargeText();
  const hasRoomForAvatar = !isStacked && detail === undefined;
  const spoken = speakRow(row, measure, isOwn);
  return (
    <View accessible aria-label={detail ? `${spoken}. ${detail}` : spoken} style={styles.row}>
      <Text variant="strong" ink={isOwn ? 'accent' : 'muted'} centred style={styles.rank}>
        {formatValue(row.rank)}
      </Text>
      {hasRoomForAvatar && <Avatar name={row.displayName} size="row" isOwn={isOwn} />}
      <View style={[styles.body, isStacked ? styles.stacked : styles.sideBySide]}>
        <View style={styles.words}>
          <Text variant={isOwn ? 'strong' : 'body'}>{row.displayName}</Text>
          {detail !== undefined && (
            <Text variant="small" ink="neutral">
              {detail}
            </Text>
          )}
        </View>
        <View style={styles.result}>
          {row.verified && <VerifiedMark />}
          <RowValue value={row.value} measure={measure} />
        </View>
      </View>
    </View>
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
  result: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
