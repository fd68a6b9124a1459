import type { ReactNode } from 'react';

import { SignInProvider } from '@/data/sign-in/sign-in-state';
import { AppFrame } from '@/features/shell/app-frame';
import { RootStack } from '@/features/shell/root-stack';

export { CrashScreen as ErrorBoundary } from '@/features/shell/crash-screen';

export default function RootLayout(): ReactNode {
  return (
    <AppFrame>
      <SignInProvider>
        <RootStack />
      </SignInProvider>
    </AppFrame>
  );
}
