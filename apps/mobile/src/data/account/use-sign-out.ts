import { useApi } from '@/data/api/client';
import { useUnsentCount } from '@/data/log/use-log';
import { useSignInState } from '@/data/sign-in/sign-in-state';
import type { Question } from '@/device/confirm';
import { useDevice } from '@/device/device';
import { countOf } from '@/lib/wording';

/** Signs out at once, online or not. Unsent sets stay on the phone, and the lifter is warned. */
export function useSignOut(): () => Promise<void> {
  const api = useApi();
  const { confirm } = useDevice();
  const { forget } = useSignInState();
  const unsentCount = useUnsentCount();

  return async () => {
    if (unsentCount > 0 && !(await confirm(unsentWarning(unsentCount)))) return;
    // Offline the server is not told. Its token is then held by no one, and lapses unused.
    api.post('/auth/sign-out').catch(() => undefined);
    await forget();
  };
}

function unsentWarning(count: number): Question {
  return {
    title: `Sign out with ${countOf(count, 'unsent set')}?`,
    message:
      'Unsent sets and videos are only on this phone. They will be sent when you next sign in here, and lost if the app is removed first.',
    confirmLabel: 'Sign out',
  };
}
