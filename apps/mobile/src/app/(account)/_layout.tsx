import type { ReactNode } from 'react';

import { useSignInState } from '@/data/sign-in/sign-in-state';
import { AnalysisWatcher } from '@/features/lifts/analysis-watcher';
import { AccountProvider } from '@/features/shell/account-provider';
import { AccountStack } from '@/features/shell/account-stack';

/** A screen opened by a link still has the tabs to go back to. */
export const unstable_settings = { anchor: '(tabs)' };

export default function AccountLayout(): ReactNode {
  const { account } = useSignInState();
  if (!account) return null;
  return (
    <AccountProvider key={account.userId} {...account}>
      <AccountStack />
      <AnalysisWatcher />
    </AccountProvider>
  );
}
