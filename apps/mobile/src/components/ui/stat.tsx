import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Ink } from '@/theme';

import { Text } from './text';

interface StatProps {
  label: string;
  value: string;
  unit?: string;
  detail?: string;
  ink?: Ink;
  /** The one big figure that a screen opens with. */
  hero?: boolean;
  centred?: boolean;
}

/** A small capital label over a figure with a quiet unit. */
export function Stat({
  label,
  value,
  unit,
  detail,
  ink,
  hero = false,
  centred = false,
}: StatProps): ReactNode {
  return (
    <View accessible style={centred && { alignItems: 'center' }}>
      <Text variant="label" ink={hero ? 'accent' : 'muted'}>
        {label}
      </Text>
      <Text variant={hero ? 'hero' : 'heading'} ink={ink}>
        {value}
        {unit !== undefined && (
          <Text variant={hero ? 'heading' : 'small'} ink="muted">{` ${unit}`}</Text>
        )}
      </Text>
      {detail !== undefined && (
        <Text variant="small" ink="muted">
          {detail}
        </Text>
      )}
    </View>
  );
}
