/** Counts code points, so that an emoji or a rare kanji is one character and not two. */
export function characterCount(text: string): number {
  return Array.from(text).length;
}

const DIGIT = /\p{Nd}/u;

/** Rewrites any script's digits as 0 to 9, since a phone's keypad types in its own language. */
export function toAsciiDigits(text: string): string {
  return text.replace(new RegExp(DIGIT, 'gu'), (digit) => {
    // Unicode keeps each script's digits in a run of ten from zero, and some runs adjoin.
    const codePoint = digit.codePointAt(0) ?? 0;
    let runStart = codePoint;
    while (DIGIT.test(String.fromCodePoint(runStart - 1))) runStart -= 1;
    return String((codePoint - runStart) % 10);
  });
}
