import type { Unit } from '@chalkline/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { plateScale, platesFor } from '@/lib/plates';
import { dark } from '@/theme';

import { px } from './card-size';

/** In the picture's pixels. Plates grow thinner where a heavy bar needs the room. */
const FULL_PLATE = { width: 32, height: 300 };

/** The bar as it was loaded, for a card that has no scores to show. */
export function LoadedBar({ weightKg, unit }: { weightKg: number; unit: Unit }): ReactNode {
  const end = (
    <>
      <View style={styles.collar} />
      {platesFor(weightKg, unit).map((plate, index) => {
        const scale = plateScale(plate, unit);
        const size = { width: px(FULL_PLATE.width * scale), height: px(FULL_PLATE.height * scale) };
        return <View key={index} style={[styles.plate, size]} />;
      })}
    </>
  );

  return (
    <View aria-hidden style={styles.barbell}>
      <View style={styles.shaft} />
      <View style={[styles.end, styles.leftEnd]}>{end}</View>
      <View style={styles.end}>{end}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  barbell: {
    height: px(FULL_PLATE.height),
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  shaft: {
    position: 'absolute',
    width: '100%',
    height: px(14),
    borderRadius: px(6),
    backgroundColor: dark.text,
  },
  end: { width: '25%', flexDirection: 'row', alignItems: 'center', gap: px(4) },
  leftEnd: { flexDirection: 'row-reverse' },
  collar: { width: px(16), height: px(46), borderRadius: px(6), backgroundColor: dark.text },
  plate: { flexShrink: 1, borderRadius: px(8), backgroundColor: dark.accent },
});
