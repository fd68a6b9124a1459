import {
  DataSet,
  englishDataset,
  englishRecommendedTransformers,
  pattern,
  RegExpMatcher,
} from 'obscenity';

/** The library lists obscenities and slurs, but no names of hate. */
const dataset = new DataSet<{ originalWord: string }>()
  .addAll(englishDataset)
  .addPhrase((phrase) => phrase.addPattern(pattern`|hitler`).addPattern(pattern`|nazi[s]|`));

const matcher = new RegExpMatcher({ ...dataset.build(), ...englishRecommendedTransformers });

/**
 * The library finds these inside real names, such as Dickson, Harshit, Anusha and Fukuda. Refusing
 * someone's own name is worse than missing one that can be reported, so they count only as words.
 */
const PART_OF_REAL_NAMES =
  /^(anal|anus|bastard|boob|chink|cum|dick|dyke|fag|fuk|penis|piss|porn|rape|shit|slut|turd|twat|wank)$/i;

/** Whole names in Vietnamese and Ukrainian. */
const REAL_NAME = /^(b[ií]ch|semen)$/i;

/** What may follow a word and leave it an insult. */
const INSULTING_ENDING = /^(head|hole|face|got|ty|ers?)(?!\p{Ll})/iu;

export function isOffensive(name: string): boolean {
  return matcher.getAllMatches(name).some(({ startIndex, endIndex }) => {
    const end = endIndex + 1;
    const found = name.slice(startIndex, end);
    // Digits alone, such as a 455 lb best, are not read as disguised letters.
    if (/^\d+$/.test(found) || REAL_NAME.test(found)) return false;
    if (!PART_OF_REAL_NAMES.test(found)) return true;
    const endsAsWord = isWordEdge(name, end) || INSULTING_ENDING.test(name.slice(end));
    return isWordEdge(name, startIndex) && endsAsWord;
  });
}

/** Words meet at anything but a letter, and where a capital follows a small letter. */
function isWordEdge(name: string, index: number): boolean {
  const pair = name.charAt(index - 1) + name.charAt(index);
  return !/^\p{L}{2}$/u.test(pair) || /^\p{Ll}\p{Lu}$/u.test(pair);
}
