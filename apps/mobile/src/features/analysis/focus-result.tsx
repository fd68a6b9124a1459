import type { ReactNode } from 'react';

import { Notice, type NoticeProps } from '@/components/ui';
import { useProfile } from '@/data/profile/use-profile';
import type { FocusOutcome, FollowUp } from '@/lib/focus';
import { followUpWords } from '@/lib/focus-words';

const LOOKS: Record<FocusOutcome, Pick<NoticeProps, 'icon' | 'tone'>> = {
  'now-seen': { icon: 'eye' },
  gone: { icon: 'checkmark-circle', tone: 'good' },
  borderline: { icon: 'trending-down' },
  smaller: { icon: 'trending-down' },
  same: { icon: 'locate' },
  worse: { icon: 'trending-up', tone: 'fair' },
  lighter: { icon: 'barbell' },
  missed: { icon: 'locate' },
  unseen: { icon: 'eye-off' },
};

/** Says what became of the last cue. */
export function FocusResult({ followUp }: { followUp: FollowUp }): ReactNode {
  const { unit } = useProfile();
  return <Notice {...LOOKS[followUp.outcome]} {...followUpWords(followUp, unit)} />;
}
