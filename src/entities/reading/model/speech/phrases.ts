import {getKeys} from '@/shared/lib/object';
import {getWord, type Matcher} from './tokens';

/** `words` is separated by whitespace. */
export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/**
 * Creates a matcher for the longest phrase in `table`, whose value is that phrase's key.
 * Each entry lists lower-case phrases, separated by commas.
 */
export function createPhraseMatcher<Key extends string>(
  table: Record<Key, string>,
): Matcher<Key> {
  const phrases = getKeys(table)
    .flatMap(key =>
      table[key]
        .split(',')
        .map(phrase => ({key, words: phrase.trim().split(/\s+/)})),
    )
    .sort((first, second) => second.words.length - first.words.length);
  const phrasesByFirstWord = new Map<string | undefined, typeof phrases>();
  for (const phrase of phrases) {
    const [firstWord] = phrase.words;
    const group = phrasesByFirstWord.get(firstWord) ?? [];
    phrasesByFirstWord.set(firstWord, [...group, phrase]);
  }

  return (tokens, index) => {
    const phrase = phrasesByFirstWord
      .get(getWord(tokens, index))
      ?.find(({words}) =>
        words.every((word, offset) => getWord(tokens, index + offset) === word),
      );
    return phrase
      ? {value: phrase.key, endIndex: index + phrase.words.length}
      : null;
  };
}

/** Matches the words with which a speaker retracts what they just said. */
export const matchCorrection = createPhraseMatcher({
  correction: `sorry, no, nope, oops, wait, actually, rather, or rather, correction, i mean, i meant,
    make that, make it, scratch that, scrap that, cancel that, change that to, that should be, should be,
    that's wrong, hang on, hold on, start again, oh sorry, oh no, oh wait, oh hang on, my mistake`,
});

/** Grammar words and everyday verbs. None is part of a name, a place or a spelled code. */
export const STOP_WORDS = createWordSet(`
  a about actually after again all also am an and another approximately are around as at back be because
  been before but by came can can't cheers could did didn't do does don't done for forgot from get getting
  give go goes going gone got had has have haven't he he's hello her here him his how i i'd i'll i'm i've if
  in into is isn't it it's its just know let let's like me my need needed needs no not now of off oh ok okay on
  onto or our out over please put really right roughly said says she she's so some sorry still take taking
  than thank thanks that that's the their them then there there's they think this to today tomorrow tonight
  took until up us very via was wasn't we went were what what's when where where's which who with would yeah
  yes yesterday yet you your
`);
