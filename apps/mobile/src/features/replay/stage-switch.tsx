import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Touchable } from '@/components/ui';
import { corner, dark } from '@/theme';

interface StageSwitchProps {
  label: string;
  on: boolean;
  onChange: (on: boolean) => void;
}

/** A round switch that lies on the video. */
export function StageSwitch({
  label,
  on,
  onChange,
  children,
}: PropsWithChildren<StageSwitchProps>): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={on}
      onPress={() => onChange(!on)}
      style={[styles.switch, on && styles.on]}
    >
      {children}
    </Touchable>
  );
}

export function DrawingSwitch({ on, onChange }: Omit<StageSwitchProps, 'label'>): ReactNode {
  return (
    <StageSwitch label="Drawing" on={on} onChange={onChange}>
      <Icon name={on ? 'body' : 'body-outline'} ink={on ? 'accent' : 'text'} />
    </StageSwitch>
  );
}

const styles = StyleSheet.create({
  switch: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: dark.divider,
    borderRadius: corner.pill,
    backgroundColor: dark.card,
  },
  on: { borderColor: dark.accent },
});
