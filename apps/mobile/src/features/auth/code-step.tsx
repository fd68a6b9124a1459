import { CODE_DIGITS, CODE_MINUTES } from '@chalkline/shared';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Intro, Screen, Spinner, Text, useAttempt } from '@/components/ui';
import { useSignIn } from '@/data/sign-in/use-sign-in';
import { useBackButton } from '@/hooks/use-back-button';
import { refusalOf } from '@/lib/api-errors';
import { space } from '@/theme';

import { CodeField } from './code-field';
import { ResendButton } from './resend-button';

export function CodeStep({ email, onBack }: { email: string; onBack: () => void }): ReactNode {
  const signIn = useSignIn();
  const [code, setCode] = useState('');
  const [refusal, setRefusal] = useState<string>();
  useBackButton(onBack);

  const { busy: checking, attempt: check } = useAttempt('The code was not checked', submit);

  async function submit(typed: string): Promise<void> {
    try {
      await signIn.withCode({ email, code: typed });
    } catch (error) {
      const reason = refusalOf(error)?.fields?.code;
      if (reason === undefined) throw error;
      setCode('');
      setRefusal(reason);
    }
  }

  function change(typed: string): void {
    if (checking) return;
    setCode(typed);
    setRefusal(undefined);
    if (typed.length === CODE_DIGITS) check(typed);
  }

  const wentUnchecked = code.length === CODE_DIGITS && !checking;
  return (
    <Screen>
      <Intro title="Check your e-mail">
        Enter the code we sent to <Text variant="strong">{email}</Text>. It lasts {CODE_MINUTES}{' '}
        minutes.
      </Intro>
      <CodeField code={code} error={refusal} onChange={change} />
      {checking && <Spinner label="Checking the code" />}
      {wentUnchecked && <Button label="Sign in" onPress={() => check(code)} />}
      <View style={styles.otherWays}>
        <ResendButton email={email} onSent={() => change('')} />
        <Button kind="quiet" label="Use another address" onPress={onBack} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  otherWays: { gap: space.sm },
});
