import { useApi, type Api } from '@/data/api/client';
import { useUnsentCount } from '@/data/log/use-log';
import { useSignInState } from '@/data/sign-in/sign-in-state';
import type { Question } from '@/device/confirm';
import { useDevice } from '@/device/device';
import { countOf } from '@/lib/wording';

/** As long as a tap can go unanswered. */
const SIGNAL_CHECK_MS = 2000;

const NO_SIGNAL_WARNING: Question = {
  title: 'Sign out with no connection?',
  message: 'You cannot log a set until you sign in again, and signing in needs a connection.',
  confirmLabel: 'Sign out',
};

/** Signs out, online or not. It asks first where sets are unsent, or there is no way back in. */
export function useSignOut(): () => Promise<void> {
  const api = useApi();
  const { confirm } = useDevice();
  const { forget } = useSignInState();
  const unsentCount = useUnsentCount();

  return async () => {
    const warning = await warningFor(api, unsentCount);
    if (warning && !(await confirm(warning))) return;
    // Offline the server is not told. Its token is then held by no one, and lapses unused.
    api.post('/auth/sign-out').catch(() => undefined);
    await forget();
  };
}

async function warningFor(api: Api, unsentCount: number): Promise<Question | null> {
  if (unsentCount > 0) return unsentWarning(unsentCount);
  // The server is asked, since a phone on Wi-Fi that leads nowhere believes that it is online.
  return api.get('/health', { timeout: SIGNAL_CHECK_MS }).then(
    () => null,
    () => NO_SIGNAL_WARNING,
  );
}

function unsentWarning(count: number): Question {
  return {
    title: `Sign out with ${countOf(count, 'unsent set')}?`,
    message:
      'Unsent sets and videos are only on this phone. They wait until you next sign in here, which needs a connection, and are lost if the app is removed first.',
    confirmLabel: 'Sign out',
  };
}
