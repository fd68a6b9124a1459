import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { showToast } from '@/components/ui';
import { useLogbook } from '@/data/log/logbook-provider';
import type { Draft } from '@/data/log/stored-queue';
import { useProfile } from '@/data/profile/use-profile';
import { formatWeekday } from '@/lib/wording';

import { dayOf, type SetValues } from './set-values';

interface KeptDraft {
  draft: Draft;
  /** True while there is nothing to lose. */
  isBlank: boolean;
  change: (changes: Partial<Draft>) => void;
  discard: () => void;
}

/**
 * What New Set holds, kept on disk as it changes so that a killed app loses none of it. A failed
 * write is let pass: the form still has it all, and Save reports a full disk.
 */
export function useDraft(blankValues: () => SetValues): KeptDraft {
  const logbook = useLogbook();
  const { unit } = useProfile();
  const [blank] = useState((): Draft => ({ values: blankValues(), unit, fileName: null }));
  const [draft, setDraft] = useState(logbook.draft ?? blank);
  const isBlank = draft.fileName === null && shallow(draft.values, blank.values);

  useEffect(() => {
    // The set was lifted today, whichever day the app is next opened on.
    const values = { ...draft.values, performedAt: dayOf(draft.values.performedAt) };
    void Promise.allSettled([logbook.setDraft(isBlank ? undefined : { ...draft, values })]);
  }, [logbook, draft, isBlank]);

  return {
    draft,
    isBlank,
    change: (changes) => setDraft((before) => ({ ...before, ...changes })),
    discard: () => void Promise.allSettled([logbook.setDraft(undefined)]),
  };
}

/** Opens New Set again where the app was closed on an unsaved set. */
export function useResumingDraft(): void {
  const logbook = useLogbook();
  useEffect(() => {
    if (!logbook.draft) return;
    router.navigate('/new-set');
    showToast({
      icon: 'create-outline',
      title: 'This set is not saved yet',
      detail: `It is as you left it, dated ${formatWeekday(logbook.draft.values.performedAt)}.`,
    });
  }, [logbook]);
}
