import {DIGIT_HOMOPHONES, hasTensWord, parseNumberWord} from '../numberWords';
import {createPhraseMatcher} from '../phrases';
import {
  getWord,
  isCapitalized,
  type Token,
  tokenizeTranscript,
} from '../tokens';

export const matchUnit = createPhraseMatcher({
  pounds: 'pounds, pound, quid, gbp',
  pence: 'pence, p, pee, pea, penny, pennies',
  mi: 'miles, mile, mi, odd miles',
  km: 'kilometres, kilometre, kilometers, kilometer, km, kms, k',
  time: "am, pm, a.m, p.m, o'clock, minutes, minute, mins, min, hours, hour, hrs",
  count: 'stops, changes, people, tickets, litres, liters, gallons, times',
});

/** "Between Leeds and York". */
const BETWEEN_PLACES_PATTERN = /\bbetween ((?:\S+ ){1,4}?)and /gi;
/** "80p", "12km". */
const ATTACHED_UNIT_PATTERN =
  /(\d)(p|pence|quid|pounds?|km|k|mi|miles?|am|pm|½)(?!\w)/g;
/** "Three-mile", "two-and-a-half". */
const UNIT_HYPHEN_PATTERN =
  /-(?=mile|pound|minute|kilomet|and-a-|a-half|half)/g;

/** Tokenizes with each unit as a token of its own, and each misheard digit as a number word. */
export function tokenizeLegTranscript(transcript: string): Token[] {
  const tokens = tokenizeTranscript(
    transcript
      .replace(BETWEEN_PLACES_PATTERN, 'from $1to ')
      .replace(/£/g, ' £ ')
      .replace(ATTACHED_UNIT_PATTERN, '$1 $2')
      .replace(UNIT_HYPHEN_PATTERN, ' '),
  );
  return tokens.map((token, index) => {
    const numberWord = DIGIT_HOMOPHONES.get(token.word);
    return numberWord && isInNumber(tokens, index)
      ? {...token, word: numberWord}
      : token;
  });
}

/** True for "for pounds", "ate fifty", "to point five", "point for" and "to and a half". */
function isInNumber(tokens: readonly Token[], index: number): boolean {
  const nextWords = tokens.slice(index + 1, index + 4).map(({word}) => word);
  const [nextWord = '', secondWord = ''] = nextWords;
  // Mile End and Pound Lane are places.
  const isNextCapitalized = isCapitalized(tokens[index + 1]);
  // "For fifty" is left alone, because it also introduces a price.
  const startsPair =
    getWord(tokens, index) !== 'for' &&
    hasTensWord(parseNumberWord(nextWord)) &&
    !matchUnit(tokens, index + 2);
  return (
    startsPair ||
    (matchUnit(tokens, index + 1) !== null && !isNextCapitalized) ||
    (nextWord === 'point' && parseNumberWord(secondWord) !== null) ||
    (getWord(tokens, index - 1) === 'point' &&
      parseNumberWord(getWord(tokens, index - 2)) !== null) ||
    nextWords.join(' ') === 'and a half'
  );
}
