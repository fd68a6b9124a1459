import type { ReactNode } from 'react';

import { Notice, type NoticeProps } from '@/components/ui';
import type { SignOutReason } from '@/data/api/client';
import { useSignInState } from '@/data/sign-in/sign-in-state';

const NOTICES: Record<SignOutReason, NoticeProps> = {
  expired: {
    icon: 'time-outline',
    title: 'Your sign-in has ended',
    detail: 'Sign in again to carry on. Any unsent sets are safe on this phone.',
  },
  deleted: {
    icon: 'checkmark-circle-outline',
    title: 'Your account is deleted',
    detail: 'Your sets, videos and scores are gone from Chalkline and from this phone.',
  },
};

export function SignOutNotice(): ReactNode {
  const { signOutReason } = useSignInState();
  return signOutReason && <Notice {...NOTICES[signOutReason]} />;
}
