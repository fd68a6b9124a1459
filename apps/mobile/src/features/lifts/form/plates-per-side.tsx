import { formatValue, shownWeight, type Unit } from '@chalkline/shared';
import { sum, uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { GYM, plateScale, platesFor } from '@/lib/plates';
import { space, usePalette } from '@/theme';

const FULL_PLATE_HEIGHT = 32;

/** One end of the bar as it is loaded for the weight, drawn and in words. */
export function PlatesPerSide({ weightKg, unit }: { weightKg: number; unit: Unit }): ReactNode {
  const palette = usePalette();
  const plates = platesFor(weightKg, unit);
  const { bar } = GYM[unit];
  const shortBy = shownWeight(weightKg, unit) - bar - 2 * sum(plates);

  return (
    <View accessible style={styles.row}>
      <View style={styles.sleeve}>
        <View style={[styles.shaft, { backgroundColor: palette.outline }]} />
        {plates.map((plate, index) => (
          <View
            key={index}
            style={[
              styles.plate,
              {
                height: FULL_PLATE_HEIGHT * plateScale(plate, unit),
                backgroundColor: palette.accent,
              },
            ]}
          />
        ))}
      </View>
      <View style={styles.words}>
        <Text variant="smallStrong">{plates.length > 0 ? listPlates(plates) : 'No plates'}</Text>
        <Text variant="caption" ink="muted">
          {`Each side of a ${bar} ${unit} bar`}
          {shortBy > 0 && `, ${formatValue(shortBy)} ${unit} short in all`}
        </Text>
      </View>
    </View>
  );
}

/** Such as "3 × 20 + 5 + 1.25". */
function listPlates(plates: number[]): string {
  return uniq(plates)
    .map((size) => {
      const count = plates.filter((plate) => plate === size).length;
      return count > 1 ? `${count} × ${size}` : String(size);
    })
    .join('  +  ');
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingBottom: space.xs,
  },
  sleeve: {
    width: 56,
    height: FULL_PLATE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 1.5,
    paddingHorizontal: space.xs,
  },
  shaft: { position: 'absolute', left: 0, right: 0, height: 4, borderRadius: 2 },
  plate: { width: 5, flexShrink: 1, borderRadius: 2 },
  words: { flexShrink: 1 },
});
