import { z } from 'zod';

export const variantSchema = z.enum(
  ['conventional', 'sumo', 'trap-bar', 'romanian', 'deficit', 'block', 'paused'],
  'Choose conventional, sumo, trap-bar, romanian, deficit, block or paused.',
);
export type Variant = z.infer<typeof variantSchema>;

export const VARIANT_NAMES: Record<Variant, string> = {
  conventional: 'Conventional',
  sumo: 'Sumo',
  'trap-bar': 'Trap bar',
  romanian: 'Romanian',
  deficit: 'Deficit',
  block: 'Block pull',
  paused: 'Paused',
};

/** The variants that share records. Either stance is "the deadlift", as in competition. */
export type RecordGroup = 'deadlift' | Exclude<Variant, 'conventional' | 'sumo'>;

export function recordGroupOf(variant: Variant): RecordGroup {
  return variant === 'conventional' || variant === 'sumo' ? 'deadlift' : variant;
}

export function isDeadlift(variant: Variant): boolean {
  return recordGroupOf(variant) === 'deadlift';
}
