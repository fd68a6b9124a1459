import { createHmac } from 'node:crypto';

/** A hash that only the holder of `secret` can make. One made for another purpose never matches. */
export function keyedHash(secret: string, purpose: string, text: string): string {
  return createHmac('sha256', secret).update(`${purpose}:${text}`).digest('hex');
}
