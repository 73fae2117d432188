import namecase from 'namecase';
import {TEXT_LIMITS} from '@/shared/lib/textLimits';
import {createWordSet} from '../formats/wordSet';
import {findCorrectionEnd, matchWithCorrections} from './corrections';
import {parseNumberWord} from './numberWords';
import {STOP_WORDS} from './phrases';
import {
  getWord,
  type Match,
  skipWords,
  type Token,
  tokenizeTranscript,
} from './tokens';

const MAX_NAME_WORD_COUNT = 5;
const CONTRACTION_PATTERN = /(?:n't|'ll|'ve|'re|'d)$/;
const NAME_WORD_PATTERN = /^\p{L}[\p{L}\p{M}'.-]*$/u;

/** The words of "the coordinator's name is" and "I spoke to a lady called". */
const INTRODUCTION_WORDS = new Set([
  ...STOP_WORDS,
  ...createWordSet(`
    coordinator coordinator's coordinators co-ordinator co-ordinator's co ordinator controller contact
    name name's names named called spoke speak speaking talk talked talking ask booked job lady woman guy bloke chap down write car vehicle
  `),
]);

const WORDS_BEFORE_NAME = createWordSet(
  "is it's its was be called named that's name's",
);

/** Reads the name in a phrase such as "it's dave o'brien". */
export function readSpokenName(transcript: string): string | null {
  const tokens = tokenizeTranscript(transcript);
  const introducedIndex = tokens.findIndex(
    (token, index) =>
      WORDS_BEFORE_NAME.has(getWord(tokens, index - 1)) && isNameWord(token),
  );
  const startIndex =
    introducedIndex >= 0
      ? introducedIndex
      : skipWords(
          tokens,
          findCorrectionEnd(tokens, 0) ?? 0,
          INTRODUCTION_WORDS,
        );
  return matchName(tokens, startIndex, () => false)?.value ?? null;
}

/** Matches a person's name and any corrections after it. A name ends at an index that satisfies `isBoundary`. */
export function matchName(
  tokens: readonly Token[],
  startIndex: number,
  isBoundary: (index: number) => boolean,
): Match<string> | null {
  return matchWithCorrections(tokens, startIndex, index =>
    matchNameWords(tokens, index, isBoundary),
  );
}

function matchNameWords(
  tokens: readonly Token[],
  startIndex: number,
  isBoundary: (index: number) => boolean,
): Match<string> | null {
  const words: string[] = [];
  for (const token of tokens.slice(
    startIndex,
    startIndex + MAX_NAME_WORD_COUNT,
  )) {
    const index = startIndex + words.length;
    const isInitial = words.length > 0 && token.text === 'A';
    if (
      !(isNameWord(token) || isInitial) ||
      findCorrectionEnd(tokens, index) !== null ||
      isBoundary(index)
    ) {
      break;
    }
    words.push(token.text);
    if (token.endsClause) {
      break;
    }
  }
  const name = words.join(' ');
  return name === '' || name.length > TEXT_LIMITS.name
    ? null
    : {value: formatName(name), endIndex: startIndex + words.length};
}

function isNameWord({word}: Token): boolean {
  return (
    NAME_WORD_PATTERN.test(word) &&
    !CONTRACTION_PATTERN.test(word) &&
    !INTRODUCTION_WORDS.has(word) &&
    parseNumberWord(word) === null
  );
}

function formatName(name: string): string {
  const words = name
    .replace(/ (?:hyphen|dash) /gi, '-')
    .replace(/ apostrophe /gi, "'")
    .replace(/(^| )o (?=\S{3})/gi, "$1o'")
    .replace(/(^| )mc /gi, '$1mc')
    .split(' ');
  return words
    .map((word, index) =>
      capitalizeNameWord(word, index > 0 && index < words.length - 1),
    )
    .join(' ');
}

/** Takes one word, because namecase deletes the space after a title such as "Mr". */
function capitalizeNameWord(word: string, canBeParticle: boolean): string {
  // Mackenzie, MacKenzie and DeVere are all correct, so the recognizer's choice stands.
  const hasChosenCase = /^(?:Mac[a-z]+|[A-Z][a-z]+[A-Z][a-z]+)$/.test(word);
  if (hasChosenCase || (canBeParticle && word === 'van')) {
    return word;
  }
  return namecase(word, {individualFields: canBeParticle});
}
