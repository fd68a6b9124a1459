import type { BoardRow } from '@chalkline/shared';
import type { PropsWithChildren, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { Touchable } from '@/components/ui';

import { speakRow, type Measure } from './board-wording';

export interface BoardRowProps {
  row: BoardRow;
  measure: Measure;
  isOwn?: boolean;
  /** How far the row is from the next place. */
  gap?: string | null;
  onPress?: (row: BoardRow) => void;
}

/** Makes a row one element to a screen reader, and a button where it can be pressed. */
export function RowFrame({
  row,
  measure,
  isOwn = false,
  gap,
  onPress,
  ...view
}: PropsWithChildren<BoardRowProps & { style: ViewStyle }>): ReactNode {
  const spoken = speakRow(row, measure, isOwn);
  if (!onPress)
    return <View accessible aria-label={gap ? `${spoken}. ${gap}` : spoken} {...view} />;
  return (
    <Touchable
      aria-label={spoken}
      accessibilityHint="Report or hide this lifter"
      onPress={() => onPress(row)}
      {...view}
    />
  );
}
