import { z } from 'zod';

/** Set when the app is bundled. `npm run dev` sets it to this computer's address. */
export const apiUrl = z
  .url('Set EXPO_PUBLIC_API_URL to the address of a Chalkline server.')
  .parse(process.env.EXPO_PUBLIC_API_URL);
