import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui';
import { corner, dark, type Tone } from '@/theme';

import { px } from './card-size';
import { CardText } from './card-text';

export interface CardPillProps {
  label: string;
  icon: IconName;
  tone: Tone;
}

export function CardPill({ label, icon, tone }: CardPillProps): ReactNode {
  return (
    <View style={[styles.pill, { backgroundColor: dark.tint[tone] }]}>
      <Icon name={icon} ink={tone} size={px(40)} />
      <CardText variant="strong" ink={tone} size={38}>
        {label}
      </CardText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: px(14),
    paddingHorizontal: px(28),
    paddingVertical: px(14),
    borderRadius: corner.pill,
  },
});
