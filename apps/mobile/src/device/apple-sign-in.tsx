import type { AppleSignIn } from '@chalkline/shared';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { ComponentType, ReactNode } from 'react';
import { Platform } from 'react-native';

import { corner, dark, usePalette } from '@/theme';

import { errorCodeOf } from './error-code';

export interface AppleButtonProps {
  height: number;
  onPress: () => void;
}

export interface AppleId {
  /** Apple's own button, which its review guidelines ask for. */
  Button: ComponentType<AppleButtonProps>;
  /** Shows Apple's sheet. Null where the lifter closes it. */
  authorise: () => Promise<AppleSignIn | null>;
}

export const appleId: AppleId | null = Platform.OS === 'ios' ? { Button, authorise } : null;

function Button({ height, onPress }: AppleButtonProps): ReactNode {
  const { WHITE, BLACK } = AppleAuthenticationButtonStyle;
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={usePalette() === dark ? WHITE : BLACK}
      cornerRadius={corner.card}
      style={{ height }}
      onPress={onPress}
    />
  );
}

async function authorise(): Promise<AppleSignIn | null> {
  // Only the hash goes into the token, so a stolen token is useless without the nonce itself.
  const nonce = randomUUID();
  try {
    const { identityToken } = await signInAsync({
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
      requestedScopes: [AppleAuthenticationScope.EMAIL],
    });
    return identityToken === null ? null : { identityToken, nonce };
  } catch (error) {
    if (errorCodeOf(error) === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}
