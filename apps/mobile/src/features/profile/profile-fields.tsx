import type { Unit } from '@chalkline/shared';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { Choices, FormField, Row, Toggle, type Choice } from '@/components/ui';

import type { ProfileControl } from './use-profile-form';

export interface ProfileFieldProps extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> {
  control: ProfileControl;
}

export function NameField(props: ProfileFieldProps): ReactNode {
  return (
    <FormField
      name="displayName"
      label="Display name"
      hint="Other lifters see this name if you are on the leaderboard."
      autoComplete="nickname"
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      {...props}
    />
  );
}

export function BodyweightField(props: ProfileFieldProps): ReactNode {
  const unit = useWatch({ control: props.control, name: 'unit' });
  return (
    <FormField
      name="bodyweight"
      label={`Bodyweight (${unit})`}
      placeholder="Optional"
      hint="Shows your strength for your size. Only you see it."
      inputMode="decimal"
      {...props}
    />
  );
}

interface ControlProps<T> {
  value: T;
  onChange: (value: T) => void;
}

const UNITS: Choice<Unit>[] = [
  { value: 'kg', label: 'kg', spoken: 'Kilograms' },
  { value: 'lb', label: 'lb', spoken: 'Pounds' },
];

export function UnitRow(props: ControlProps<Unit>): ReactNode {
  return (
    <Row
      icon="barbell-outline"
      title="Unit"
      trailing={<Choices shape="chips" label="Unit" choices={UNITS} {...props} />}
    />
  );
}

export function LeaderboardRow({ value, onChange }: ControlProps<boolean>): ReactNode {
  return (
    <Row
      icon="podium-outline"
      title="Leaderboard"
      detail={
        value
          ? 'Your name and results are shown. Videos never are.'
          : 'No one else sees your name or your results.'
      }
      trailing={<Toggle label="Appear on the leaderboard" value={value} onChange={onChange} />}
    />
  );
}
