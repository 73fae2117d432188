import {groupBy} from '@/shared/lib/array';
import {getKeys} from '@/shared/lib/object';
import {createWordSet} from '../formats/wordSet';
import {getWord, type Matcher} from './tokens';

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
  const phrasesByFirstWord = groupBy(phrases, ({words}) => words[0]);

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

/** Grammar words and everyday verbs. None is part of a name, a place or a spelled code. */
export const STOP_WORDS = createWordSet(`
  a about actually after again all also am an and another approximately are around as at back be because
  been before but by came can can't cheers could did didn't do does don't done dunno for forgot from get getting
  give go goes going gone got had has have haven't he he's hello her here hi him his how huh i i'd i'll i'm i've idea if
  in into is isn't it it's its just know let let's like maybe me mind minute moment my need needed needs never no nobody not nothing now of off oh ok okay on
  onto or our out over please probably put really remember right roughly said says sec second she she's so some someone sorry still sure take taking
  than thank thanks that that's the their them then there there's they think this to today tomorrow tonight
  took until up us very via want was wasn't we well went were what what's when where where's which who with would yeah
  yes yesterday yet you your
`);
