import { signedInSchema, type SignedIn } from '@chalkline/shared';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { KeyValueStore } from '@/device/key-value-store';

export const KEYCHAIN_KEY = 'sign-in';

/** Why a lifter is looking at Sign-in, where it is not simply that they signed out. */
export type SignOutReason = 'expired' | 'deleted';

/** How far deleting the account has got. An unanswered request is settled by the next reply. */
const deletionSchema = z.enum(['none', 'asking', 'unanswered', 'done']);
type Deletion = z.infer<typeof deletionSchema>;

const savedSchema = signedInSchema.extend({ deletion: deletionSchema.default('none') });

export interface SignInState {
  /** False until the keychain has been read. */
  restored: boolean;
  account: SignedIn | null;
  deletion: Deletion;
  signOutReason: SignOutReason | null;
  restore: () => Promise<void>;
  remember: (account: SignedIn) => Promise<void>;
  forget: (reason?: SignOutReason) => Promise<void>;
  setDeletion: (deletion: Deletion) => Promise<void>;
  /** The server has taken this token, so its account is still there. */
  accept: (token: string) => Promise<void>;
  /** The server has refused this token. */
  expire: (token: string) => Promise<void>;
}

export function createSignInStore(keychain: KeyValueStore): StoreApi<SignInState> {
  return createStore((set, get) => ({
    restored: false,
    account: null,
    deletion: 'none',
    signOutReason: null,

    restore: async () => {
      // A keychain that cannot be read costs only a new sign-in.
      const saved = await readSaved(keychain).catch(() => null);
      set({ ...saved, restored: true });
    },

    remember: async (account) => {
      await keychain.setItem(KEYCHAIN_KEY, JSON.stringify(account));
      set({ account, signOutReason: null });
    },

    forget: async (reason) => {
      set({ account: null, deletion: 'none', signOutReason: reason ?? null });
      await keychain.removeItem(KEYCHAIN_KEY);
    },

    setDeletion: async (deletion) => {
      const { account, deletion: before } = get();
      if (!account || before === 'done') return;
      set({ deletion });
      await keychain.setItem(KEYCHAIN_KEY, JSON.stringify({ ...account, deletion }));
    },

    accept: async (token) => {
      const { account, deletion, setDeletion } = get();
      if (token === account?.token && deletion === 'unanswered') await setDeletion('none');
    },

    expire: async (token) => {
      const { account, deletion, forget, setDeletion } = get();
      // A slow call can be refused long after its sign-in has given way to another.
      if (token !== account?.token) return;
      await (deletion === 'none' ? forget('expired') : setDeletion('done'));
    },
  }));
}

async function readSaved(
  keychain: KeyValueStore,
): Promise<Pick<SignInState, 'account' | 'deletion'> | null> {
  const text = await keychain.getItem(KEYCHAIN_KEY);
  if (text === null) return null;
  const { deletion, ...account } = savedSchema.parse(JSON.parse(text));
  // An app that was closed while asking never heard the answer.
  return { account, deletion: deletion === 'asking' ? 'unanswered' : deletion };
}
