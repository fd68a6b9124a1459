import { useState, type ReactNode } from 'react';

import { CodeStep } from './code-step';
import { EmailStep } from './email-step';

export function SignInScreen(): ReactNode {
  const [{ email, codeSent }, setProgress] = useState({ email: '', codeSent: false });

  if (codeSent) {
    return <CodeStep email={email} onBack={() => setProgress({ email, codeSent: false })} />;
  }
  return (
    <EmailStep
      initialEmail={email}
      onSent={(sentTo) => setProgress({ email: sentTo, codeSent: true })}
    />
  );
}
