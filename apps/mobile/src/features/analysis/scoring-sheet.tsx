import { FAIR_SCORE_FROM, GOOD_SCORE_FROM } from '@chalkline/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sheet, Text, TintedIcon, type IconName } from '@/components/ui';
import { WHAT_VERIFIED_SHOWS } from '@/lib/verified-wording';
import { space } from '@/theme';

const TOPICS: { icon: IconName; title: string; words: string }[] = [
  {
    icon: 'speedometer',
    title: 'Every rep starts at 100',
    words: `We measure your back, hips, knees, arms and bar path, and each fault costs points by its size. ${GOOD_SCORE_FROM} and up is good, and below ${FAIR_SCORE_FROM} needs work. Bar speed is shown, never scored.`,
  },
  {
    icon: 'body',
    title: 'The drawing',
    words:
      "White joins your joints, lime follows your back, and red marks a fault. The bar's path is blue where it was slow and lime where it was fast. The dotted line is straight up.",
  },
  {
    icon: 'eye-off',
    title: 'Checks seen',
    words:
      'What the camera missed is neither praised nor faulted. It costs a few points, so that a lift in full view scores best. With too little in view, or no completed rep, there is no score.',
  },
  {
    icon: 'shield-checkmark',
    title: 'Verified',
    words: WHAT_VERIFIED_SHOWS,
  },
  {
    icon: 'medkit',
    title: 'Injury risk',
    words: 'Higher is safer. It describes what we saw and predicts nothing. Not medical advice.',
  },
];

export function ScoringSheet({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <Sheet title="How scoring works" onClose={onClose}>
      {TOPICS.map(({ icon, title, words }) => (
        <View key={title} accessible style={styles.topic}>
          <TintedIcon name={icon} />
          <View style={styles.words}>
            <Text variant="strong">{title}</Text>
            <Text variant="small" ink="neutral">
              {words}
            </Text>
          </View>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  topic: { flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
});
