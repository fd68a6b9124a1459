import type { ReactNode } from 'react';

import { AccountProvider } from '@/features/auth/account-provider';
import { useSignInState } from '@/features/auth/sign-in-state';
import { AnalysisWatcher } from '@/features/lifts/analysis-watcher';
import { AccountEraser } from '@/features/profile/account-eraser';
import { AccountStack } from '@/features/shell/account-stack';

/** A screen opened by a link still has the tabs to go back to. */
export const unstable_settings = { anchor: '(tabs)' };

export default function AccountLayout(): ReactNode {
  const { account } = useSignInState();
  if (!account) return null;
  return (
    <AccountProvider key={account.userId} account={account}>
      <AccountStack />
      <AnalysisWatcher />
      <AccountEraser userId={account.userId} />
    </AccountProvider>
  );
}
