import type { Lift } from '@chalkline/shared';
import type { ReactNode } from 'react';

import { Notice, type NoticeProps } from '@/components/ui';
import { useFocusChange } from '@/data/analyses/use-focus';
import type { FocusChange } from '@/lib/focus';

const OUTCOMES: Record<FocusChange['outcome'], NoticeProps> = {
  better: { title: 'Your focus got better', icon: 'checkmark-circle', tone: 'good' },
  steady: { title: 'No clear change in your focus', icon: 'locate', tone: 'neutral' },
  worse: { title: 'Your focus got worse', icon: 'alert-circle', tone: 'fair' },
};

/** Says whether the last cue worked. */
export function FocusResult({ lift }: { lift: Lift }): ReactNode {
  const change = useFocusChange(lift);
  if (!change) return null;

  const { outcome, name, before, after, unit } = change;
  const detail = `${name} on a typical rep: ${before}${unit} last time, ${after}${unit} now.`;
  return <Notice {...OUTCOMES[outcome]} detail={detail} />;
}
