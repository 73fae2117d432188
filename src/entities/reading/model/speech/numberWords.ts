import {createWordSet} from '../formats/wordSet';
import {getWord, type Match, type Token, tokenizeTranscript} from './tokens';

const WORDS_BELOW_TWENTY =
  `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS_WORDS =
  'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const NUMBER_WORDS = new Map<string, number>([
  ...WORDS_BELOW_TWENTY.map((word, index) => [word, index] as const),
  ...TENS_WORDS.map((word, index) => [word, (index + 2) * 10] as const),
  ['nought', 0],
  ['naught', 0],
  ['niner', 9],
  ['fourty', 40],
]);

const NUMBER_PREFIX_WORDS = createWordSet(
  'a oh double triple treble point hundred',
);

/** Ordinary words that a recognizer writes for a spoken digit. */
export const DIGIT_HOMOPHONES: ReadonlyMap<string, string> = new Map([
  ['won', 'one'],
  ['to', 'two'],
  ['too', 'two'],
  ['tree', 'three'],
  ['free', 'three'],
  ['for', 'four'],
  ['fore', 'four'],
  ['fife', 'five'],
  ['sex', 'six'],
  ['ate', 'eight'],
]);

/** What a recognizer can write for the "to" before a destination. */
export const MISHEARD_TO_WORDS = createWordSet('2 two');

/** Parses one word below a hundred, such as `seven`, `forty` or `forty-two`. */
export function parseNumberWord(word: string): number | null {
  const [tensWord = '', unitWord, ...otherWords] = word.split('-');
  if (unitWord === undefined) {
    return NUMBER_WORDS.get(word) ?? null;
  }
  return otherWords.length === 0 ? parseCompound(tensWord, unitWord) : null;
}

/** Whether `value` is said with a word such as "forty", which a units word can follow. */
export function hasTensWord(value: number | null): boolean {
  return value !== null && value >= 20 && value < 100;
}

export function containsNumberWord(text: string): boolean {
  return tokenizeTranscript(text).some(
    ({word}) => parseNumberWord(word) !== null,
  );
}

export function startsWithSpokenNumber(text: string): boolean {
  const word = getWord(tokenizeTranscript(text), 0);
  return parseNumberWord(word) !== null || NUMBER_PREFIX_WORDS.has(word);
}

/** Matches a whole number in words, such as `seventy two` or `a thousand and one`. */
export function matchCardinal(
  tokens: readonly Token[],
  index: number,
): Match<number> | null {
  return matchScaled(tokens, index, 'thousand', matchBelowThousand);
}

function matchBelowThousand(
  tokens: readonly Token[],
  index: number,
): Match<number> | null {
  return matchScaled(tokens, index, 'hundred', matchBelowHundred);
}

function matchBelowHundred(
  tokens: readonly Token[],
  index: number,
): Match<number> | null {
  const word = getWord(tokens, index);
  const compound = parseCompound(word, getWord(tokens, index + 1));
  if (compound !== null && !tokens[index]?.endsClause) {
    return {value: compound, endIndex: index + 2};
  }
  const value = parseNumberWord(word);
  return value === null ? null : {value, endIndex: index + 1};
}

const SCALES = {hundred: 100, thousand: 1000};

/** Matches `[multiplier] scaleWord [[and] remainder]`, or else a smaller number alone. */
function matchScaled(
  tokens: readonly Token[],
  index: number,
  scaleWord: keyof typeof SCALES,
  matchSmaller: typeof matchCardinal,
): Match<number> | null {
  const multiplier = matchSmaller(tokens, index);
  const articleCount = getWord(tokens, index) === 'a' ? 1 : 0;
  const scaleIndex = multiplier?.endIndex ?? index + articleCount;
  if (getWord(tokens, scaleIndex) !== scaleWord) {
    return multiplier;
  }
  const value = (multiplier?.value ?? 1) * SCALES[scaleWord];
  const hasConjunction = getWord(tokens, scaleIndex + 1) === 'and';
  const remainder = matchSmaller(tokens, scaleIndex + (hasConjunction ? 2 : 1));
  return remainder && remainder.value > 0 && !tokens[scaleIndex]?.endsClause
    ? {value: value + remainder.value, endIndex: remainder.endIndex}
    : {value, endIndex: scaleIndex + 1};
}

function parseCompound(tensWord: string, unitWord: string): number | null {
  const tens = NUMBER_WORDS.get(tensWord) ?? 0;
  const units = NUMBER_WORDS.get(unitWord) ?? 0;
  return hasTensWord(tens) && units >= 1 && units <= 9 ? tens + units : null;
}
