import { signedInSchema } from '@chalkline/shared';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { SignOutReason } from '@/data/api/client';
import type { KeyValueStore } from '@/device/key-value-store';

export const KEYCHAIN_KEY = 'sign-in';

/** Apple gives a lifter's name only once, so it is kept for Setup to offer. */
const savedSignInSchema = signedInSchema.extend({ suggestedName: z.string().optional() });
type SavedSignIn = z.infer<typeof savedSignInSchema>;

export interface SignInState {
  /** False until the keychain has been read. */
  restored: boolean;
  account: SavedSignIn | null;
  /** The server has deleted the account, and this phone has yet to erase it. */
  isDeleted: boolean;
  /** Null where the lifter chose to sign out. */
  signOutReason: SignOutReason | null;
  restore: () => Promise<void>;
  remember: (account: SavedSignIn) => Promise<void>;
  forget: (reason?: SignOutReason) => Promise<void>;
  /** The server takes this token no more. */
  refuse: (token: string, reason: SignOutReason) => Promise<void>;
}

export function createSignInStore(keychain: KeyValueStore): StoreApi<SignInState> {
  return createStore((set, get) => ({
    restored: false,
    account: null,
    isDeleted: false,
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
      set({ account: null, isDeleted: false, signOutReason: reason ?? null });
      await keychain.removeItem(KEYCHAIN_KEY);
    },

    refuse: async (token, reason) => {
      const { account, forget } = get();
      // A slow call can be refused long after its sign-in has given way to another.
      if (token !== account?.token) return;
      // The token goes last, so that an app which is closed while erasing hears the news again.
      if (reason === 'deleted') set({ isDeleted: true });
      else await forget(reason);
    },
  }));
}

async function readAccount(keychain: KeyValueStore): Promise<SavedSignIn | null> {
  const text = await keychain.getItem(KEYCHAIN_KEY);
  return text === null ? null : savedSignInSchema.parse(JSON.parse(text));
}
