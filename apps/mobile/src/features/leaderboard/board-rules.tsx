import {
  formatTotal,
  MAX_UNVERIFIED_BODYWEIGHTS,
  MAX_UNVERIFIED_KG,
  type Unit,
} from '@chalkline/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { space } from '@/theme';

import { VerifiedMark } from './row-value';

export function BoardRules({ unit }: { unit: Unit }): ReactNode {
  return (
    <View style={styles.rules}>
      <Rule
        mark={<VerifiedMark />}
        words="Verified: the reps and form were checked on video. It does not prove the weight on the bar."
      />
      <Rule
        mark={<Icon name="information-circle-outline" ink="muted" size={16} />}
        words={`A tie goes to whoever got there first. A lift over ${formatTotal(MAX_UNVERIFIED_KG, unit)}, or with an estimated 1RM over ${MAX_UNVERIFIED_BODYWEIGHTS} times bodyweight, counts only once it is verified.`}
      />
    </View>
  );
}

function Rule({ mark, words }: { mark: ReactNode; words: string }): ReactNode {
  return (
    <View style={styles.rule}>
      <View style={styles.mark}>{mark}</View>
      <Text variant="small" ink="muted">
        {words}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  rules: { gap: space.sm, paddingTop: space.lg },
  rule: { flexDirection: 'row', gap: space.sm },
  mark: { paddingTop: 2 },
});
