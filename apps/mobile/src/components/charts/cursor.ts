import { clamp } from 'es-toolkit';
import type { ViewProps } from 'react-native';

/** Which mark of a chart is being read. */
export interface Cursor {
  /** Null until the lifter picks one. */
  index: number | null;
  moveTo: (index: number) => void;
  /** What a screen reader says for it. */
  spoken: string;
}

/** Lets a screen reader step through a chart's marks, starting from the latest. */
export function steppingProps(label: string, cursor: Cursor, marks: number): ViewProps {
  const latest = marks - 1;
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': cursor.spoken,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) => {
      const step = nativeEvent.actionName === 'increment' ? 1 : -1;
      cursor.moveTo(cursor.index === null ? latest : clamp(cursor.index + step, 0, latest));
    },
  };
}
