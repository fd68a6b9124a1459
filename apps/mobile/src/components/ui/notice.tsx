import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, space, usePalette, type Tone } from '@/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';

export interface NoticeProps {
  icon: IconName;
  title: string;
  detail?: string;
  tone?: Tone;
}

/** A short message in the flow of a screen. Its children are actions, set below the words. */
export function Notice({
  icon,
  title,
  detail,
  tone = 'neutral',
  children,
}: PropsWithChildren<NoticeProps>): ReactNode {
  const palette = usePalette();
  return (
    <View style={[styles.notice, { backgroundColor: palette.tint[tone] }]}>
      <View accessible style={styles.message}>
        <Icon name={icon} ink={tone} size={22} />
        <View style={styles.words}>
          <Text variant="strong" ink={tone === 'neutral' ? 'text' : tone}>
            {title}
          </Text>
          {detail !== undefined && (
            <Text variant="small" ink="neutral">
              {detail}
            </Text>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: corner.card,
  },
  message: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
