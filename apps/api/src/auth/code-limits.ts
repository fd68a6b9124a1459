import type { Limit } from '../infrastructure/rate-limits/limits';
import type { Use } from '../infrastructure/rate-limits/rate-limiter';

// The tight limits are for a caller, which is one address on one network. A stranger who uses them
// up has not used up the owner's.

const codes = { problem: 'Too many codes have been asked for.', hours: 1 };
export const CODES_PER_CALLER: Limit = { ...codes, name: 'codes-caller', uses: 10 };
export const CODES_PER_ADDRESS: Limit = { ...codes, name: 'codes-address', uses: 30 };
/** A gym shares one address on the internet, so there is room for a whole meet to sign in. */
export const CODES_PER_NETWORK: Limit = { ...codes, name: 'codes-network', uses: 500 };

const guesses = { problem: 'Too many codes have been tried.', hours: 1 };
export const GUESSES_PER_CALLER: Limit = { ...guesses, name: 'guesses-caller', uses: 10 };
/** A day's guessing from one network has one chance in 50,000. */
export const DAILY_GUESSES_PER_CALLER: Limit = {
  name: 'guesses-caller-day',
  uses: 20,
  hours: 24,
  problem:
    'Too many codes have been tried on this network. Another Wi-Fi or mobile data will work.',
};
/** A day's guessing from any number of networks has one chance in 5,000. */
export const GUESSES_PER_ADDRESS: Limit = {
  ...guesses,
  name: 'guesses-address',
  uses: 50,
  hours: 6,
};
export const GUESSES_PER_NETWORK: Limit = { ...guesses, name: 'guesses-network', uses: 1000 };

export function usesOfSentCode(email: string, network: string): Use[] {
  return [
    { limit: CODES_PER_CALLER, subject: `${network} ${email}` },
    { limit: CODES_PER_ADDRESS, subject: email },
    { limit: CODES_PER_NETWORK, subject: network },
  ];
}

/** The longest wait comes first, since the first limit that is reached is the one reported. */
export function usesOfWrongGuess(email: string, network: string): Use[] {
  return [
    { limit: DAILY_GUESSES_PER_CALLER, subject: `${network} ${email}` },
    { limit: GUESSES_PER_ADDRESS, subject: email },
    { limit: GUESSES_PER_CALLER, subject: `${network} ${email}` },
    { limit: GUESSES_PER_NETWORK, subject: network },
  ];
}
