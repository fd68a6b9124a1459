import { signedInSchema, type SignedIn } from '@chalkline/shared';
import { createStore, type StoreApi } from 'zustand';

import type { KeyValueStore } from '@/device/key-value-store';

export const KEYCHAIN_KEY = 'sign-in';

/** Why a lifter is looking at Sign-in, where it is not simply that they signed out. */
export type SignOutReason = 'expired' | 'deleted';

export interface SignInState {
  /** False until the keychain has been read. */
  restored: boolean;
  account: SignedIn | null;
  signOutReason: SignOutReason | null;
  restore: () => Promise<void>;
  remember: (account: SignedIn) => Promise<void>;
  forget: (reason?: SignOutReason) => Promise<void>;
  /** The server has refused this token. */
  expire: (token: string) => Promise<void>;
}

export function createSignInStore(keychain: KeyValueStore): StoreApi<SignInState> {
  return createStore((set, get) => ({
    restored: false,
    account: null,
    signOutReason: null,

    restore: async () => {
      // A keychain that cannot be read costs only a new sign-in.
      set({ account: await readAccount(keychain).catch(() => null), restored: true });
    },

    remember: async (account) => {
      await keychain.setItem(KEYCHAIN_KEY, JSON.stringify(account));
      set({ account, signOutReason: null });
    },

    forget: async (reason) => {
      set({ account: null, signOutReason: reason ?? null });
      await keychain.removeItem(KEYCHAIN_KEY);
    },

    expire: async (token) => {
      // A slow call can be refused long after its sign-in has given way to another.
      if (token === get().account?.token) await get().forget('expired');
    },
  }));
}

async function readAccount(keychain: KeyValueStore): Promise<SignedIn | null> {
  const saved = await keychain.getItem(KEYCHAIN_KEY);
  return saved === null ? null : signedInSchema.parse(JSON.parse(saved));
}
