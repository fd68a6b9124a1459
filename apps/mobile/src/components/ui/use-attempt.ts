import { useState } from 'react';

import { explainError } from '@/lib/api-errors';

import { hideToast, showFailure } from './toast';

interface Attempt<Input> {
  busy: boolean;
  attempt: (input: Input) => void;
}

/** Runs something that needs the server. If it fails, a toast says why and offers a retry. */
export function useAttempt<Input = void>(
  failureTitle: string,
  action: (input: Input) => Promise<unknown>,
): Attempt<Input> {
  const [busy, setBusy] = useState(false);

  async function run(input: Input): Promise<void> {
    // The last failure would otherwise still be showing after this attempt had succeeded.
    hideToast();
    setBusy(true);
    try {
      await action(input);
    } catch (error) {
      showFailure({
        title: failureTitle,
        detail: explainError(error),
        action: { label: 'Retry', onPress: () => void run(input) },
      });
    }
    setBusy(false);
  }

  return { busy, attempt: (input) => void run(input) };
}
