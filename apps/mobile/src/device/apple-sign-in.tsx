import { displayNameSchema, type AppleSignIn } from '@chalkline/shared';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  formatFullName,
  signInAsync,
  type AppleAuthenticationFullName,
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

export interface AppleCredential extends AppleSignIn {
  /** Apple gives it only the first time that a lifter signs in. */
  name?: string;
}

export interface AppleId {
  /** Apple's own button, which its review guidelines ask for. */
  Button: ComponentType<AppleButtonProps>;
  /** Shows Apple's sheet. Null where the lifter closes it. */
  authorise: () => Promise<AppleCredential | null>;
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

async function authorise(): Promise<AppleCredential | null> {
  // Only the hash goes into the token, so a stolen token is useless without the nonce itself.
  const nonce = randomUUID();
  try {
    const { identityToken, authorizationCode, fullName } = await signInAsync({
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
      requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
    });
    if (identityToken === null || authorizationCode === null) return null;
    return { identityToken, nonce, authorizationCode, name: displayNameFrom(fullName) };
  } catch (error) {
    if (errorCodeOf(error) === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

/** The whole name in its language's order or, where that is too long, the given name. */
function displayNameFrom(fullName: AppleAuthenticationFullName | null): string | undefined {
  if (!fullName?.givenName) return undefined;
  const names = [formatFullName(fullName), fullName.givenName];
  return names.find((name) => displayNameSchema.safeParse(name).success);
}
