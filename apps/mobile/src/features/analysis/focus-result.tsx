import type { FocusChange, Lift } from '@chalkline/shared';
import type { ReactNode } from 'react';

import { Notice, type IconName } from '@/components/ui';
import type { Tone } from '@/theme';

import { useFocusChange } from './use-focus';

const OUTCOMES: Record<FocusChange['outcome'], { words: string; icon: IconName; tone: Tone }> = {
  better: { words: 'better', icon: 'checkmark-circle', tone: 'good' },
  steady: { words: 'no clear change', icon: 'locate', tone: 'neutral' },
  worse: { words: 'worse', icon: 'alert-circle', tone: 'fair' },
};

/** Says whether the last cue worked. */
export function FocusResult({ lift }: { lift: Lift }): ReactNode {
  const change = useFocusChange(lift);
  if (!change) return null;

  const { outcome, name, before, after, unit } = change;
  const { words, icon, tone } = OUTCOMES[outcome];
  return (
    <Notice
      icon={icon}
      tone={tone}
      title={`${name}: ${words}`}
      detail={`Your focus was ${before}${unit} last time, and ${after}${unit} now.`}
    />
  );
}
