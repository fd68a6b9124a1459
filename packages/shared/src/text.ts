/** Counts code points, so that an emoji or a rare kanji is one character and not two. */
export function characterCount(text: string): number {
  return Array.from(text).length;
}
