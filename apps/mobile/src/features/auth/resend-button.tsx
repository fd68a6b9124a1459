import { useEffect, useState, type ReactNode } from 'react';

import { Button, Notice, showToast, useAttempt } from '@/components/ui';
import { useSignIn } from '@/data/sign-in/use-sign-in';

/** A new code cancels the last one, so that one is given time to arrive. */
const WAIT_SECONDS = 30;

export function ResendButton({ email, onSent }: { email: string; onSent: () => void }): ReactNode {
  const signIn = useSignIn();
  const { secondsLeft, restart } = useWait();
  const { busy, attempt } = useAttempt('No code was sent', async () => {
    await signIn.sendCode(email);
    showToast({ icon: 'mail-outline', title: 'A new code is on its way' });
    restart();
    onSent();
  });

  if (secondsLeft > 0) {
    return (
      <Notice
        icon="mail-unread-outline"
        title="Nothing yet?"
        detail={`Look in spam, or ask for a new code in ${secondsLeft} s.`}
      />
    );
  }
  return <Button kind="secondary" label="Send a new code" busy={busy} onPress={attempt} />;
}

/** Goes by the clock, since timers stop while the lifter is away reading their mail. */
function useWait(): { secondsLeft: number; restart: () => void } {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [secondsWaited, setSecondsWaited] = useState(0);

  useEffect(() => {
    const tick = (): void => setSecondsWaited(Math.round((Date.now() - startedAt) / 1000));
    const timer = setInterval(tick, 1000);
    return () => clearInterval(timer);
  }, [startedAt]);

  return {
    secondsLeft: WAIT_SECONDS - secondsWaited,
    restart: () => {
      setStartedAt(Date.now());
      setSecondsWaited(0);
    },
  };
}
