import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, type Tone } from '@/theme';

import { Card, Divider } from './card';
import { Icon, TintedIcon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

/** Rows in one card, with a hairline between them. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  return (
    <Card style={styles.group}>
      {Children.map(Children.toArray(children), (row, index) => (
        <Fragment>
          {index > 0 && <Divider style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface RowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  value?: string;
  /** A control or badge at the row's end. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function Row({ title, detail, icon, tone, value, trailing, onPress }: RowProps): ReactNode {
  const content = (
    <>
      {icon && <TintedIcon name={icon} tone={tone} />}
      <View style={styles.words}>
        <View style={styles.titleLine}>
          <Text variant="strong" ink={tone === 'danger' ? 'danger' : 'text'} style={styles.text}>
            {title}
          </Text>
          {value !== undefined && (
            <Text ink="muted" style={styles.text}>
              {value}
            </Text>
          )}
        </View>
        {detail !== undefined && (
          <Text variant="small" ink="muted">
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-forward" ink="muted" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, padding: 0 },
  divider: { marginLeft: space.lg },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
  // One long word, such as a name, then breaks and does not overflow.
  text: { maxWidth: '100%' },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
