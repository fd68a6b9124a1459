import { CODE_MINUTES } from '@chalkline/shared';
import { differenceInMinutes } from 'date-fns';
import { z } from 'zod';

import type { KeyValueStore } from '@/device/key-value-store';

// The system may close the app while the lifter is reading their mail.

const KEY = 'pending-code';

const pendingCodeSchema = z.object({ email: z.string(), sentAt: z.number() });

export function rememberPendingCode(storage: KeyValueStore, email: string): Promise<void> {
  return storage.setItem(KEY, JSON.stringify({ email, sentAt: Date.now() }));
}

export function forgetPendingCode(storage: KeyValueStore): Promise<void> {
  return storage.removeItem(KEY);
}

/** The address that was last sent a code, for as long as that code lasts. */
export async function readPendingEmail(storage: KeyValueStore): Promise<string | null> {
  const text = await storage.getItem(KEY);
  if (text === null) return null;
  const { email, sentAt } = pendingCodeSchema.parse(JSON.parse(text));
  return differenceInMinutes(Date.now(), sentAt) < CODE_MINUTES ? email : null;
}
