import { CODE_DIGITS, emailStartSchema, type EmailStart } from '@chalkline/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button, FormField, Screen, useAttempt } from '@/components/ui';
import { useSignIn } from '@/data/sign-in/use-sign-in';
import { useDevice } from '@/device/device';
import { showFieldErrors } from '@/lib/field-errors';
import { space } from '@/theme';

import { AppleOption } from './apple-option';
import { PageLinks } from './page-links';
import { SignOutNotice } from './sign-out-notice';
import { Welcome } from './welcome';

interface EmailStepProps {
  initialEmail: string;
  onSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onSent }: EmailStepProps): ReactNode {
  const { appleId } = useDevice();
  const signIn = useSignIn();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(emailStartSchema),
    defaultValues: { email: initialEmail },
  });

  async function sendCode({ email }: EmailStart): Promise<void> {
    try {
      await signIn.sendCode(email);
      onSent(email);
    } catch (error) {
      if (!showFieldErrors(error, setError, { email: 'email' })) throw error;
    }
  }

  const { busy, attempt } = useAttempt('No code was sent', () => handleSubmit(sendCode)());

  return (
    <Screen footer={<Button label="Send code" busy={busy} onPress={attempt} />}>
      <Welcome />
      <SignOutNotice />
      <View style={styles.options}>
        {appleId && <AppleOption appleId={appleId} />}
        <FormField
          control={control}
          name="email"
          label="E-mail"
          placeholder="you@example.com"
          hint={`New or returning, we send you a ${CODE_DIGITS}-digit code.`}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          onSubmitEditing={busy ? undefined : () => attempt()}
        />
        <PageLinks />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  options: { gap: space.md },
});
