/** Tests for any of `names`, whatever the letter case, accents, spaces and punctuation. */
export function isOneOf(names: readonly string[]): (text: string) => boolean {
  const known = new Set(names.map(plainName));
  return (text) => known.has(plainName(text));
}

export function plainName(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[^\p{L}\p{N}]/gu, '')
    .toLowerCase();
}
