import { useEffect, useState, type ReactNode } from 'react';

import { forgetPendingCode, readPendingEmail } from '@/data/sign-in/pending-code';
import { useDevice } from '@/device/device';

import { CodeStep } from './code-step';
import { EmailStep } from './email-step';

export function SignInScreen(): ReactNode {
  const { storage, reportError } = useDevice();
  const [progress, setProgress] = useState<{ email: string; codeSent: boolean }>();

  useEffect(() => {
    void readPendingEmail(storage)
      .catch(() => null)
      .then((email) => setProgress({ email: email ?? '', codeSent: email !== null }));
  }, [storage]);

  if (!progress) return null;
  const { email, codeSent } = progress;

  function changeAddress(): void {
    setProgress({ email, codeSent: false });
    forgetPendingCode(storage).catch(reportError);
  }

  if (codeSent) return <CodeStep email={email} onBack={changeAddress} />;
  return (
    <EmailStep
      initialEmail={email}
      onSent={(sentTo) => setProgress({ email: sentTo, codeSent: true })}
    />
  );
}
