import type { Variant } from '@chalkline/shared';

// These only make a first guess, which the lifter can change. They need not know every name.

const DEADLIFT =
  /dead ?lifts?|kreuzheben|souleve de terre|peso muerto|stacco( da terra)?|levantamento terra|\b(dls?|deads|rdls?|(block|rack) pulls?)\b/g;

const VARIANT_WORDS: [Variant, RegExp][] = [
  ['trap-bar', /\b(trap|hex)( ?bar)?\b/g],
  ['romanian', /\b(romanian|rdls?|rumanisches|roumain|rumano|rumeno|romeno)\b/g],
  ['deficit', /\bdeficit\b/g],
  ['block', /\b(blocks?|rack)\b/g],
  ['paused', /\bpaused?\b/g],
  // Last, since a paused sumo pull must not count among the deadlift's records.
  ['sumo', /\bsumo\b/g],
];

/** Words that leave the lift what it is. */
const NEUTRAL_WORDS =
  /\b(barbell|bb|langhantel|barre|barra|bilanciere|conventional|conv|competition|comp|with|without|no|and|belt(ed|less)?|straps|(hook|mixed) grip)\b/g;

export function mayBeDeadlift(name: string): boolean {
  return wordsOf(name).search(DEADLIFT) >= 0;
}

/** Null where the name has any word that is not known, as "Deadlift (Smith Machine)" has. */
export function guessVariant(name: string): Variant | null {
  if (!mayBeDeadlift(name)) return null;
  const known = [DEADLIFT, ...VARIANT_WORDS.map(([, words]) => words), NEUTRAL_WORDS];
  const rest = known.reduce((words, pattern) => words.replace(pattern, ' '), wordsOf(name));
  return rest.trim() === '' ? (variantNamedIn(name) ?? 'conventional') : null;
}

export function variantNamedIn(text: string): Variant | undefined {
  // Spaced out, so that "Sumokreuzheben" is two words.
  const words = wordsOf(text).replace(DEADLIFT, ' $& ');
  return VARIANT_WORDS.find(([, pattern]) => words.search(pattern) >= 0)?.[0];
}

/** In lower case, with no accents, and one space for any punctuation. */
function wordsOf(name: string): string {
  const unaccented = name.normalize('NFKD').replace(/\p{M}/gu, '');
  return unaccented.replace(/[^\p{L}\p{N}]+/gu, ' ').toLowerCase();
}
