/** One word of a transcript, without the punctuation around it. */
export interface Token {
  /** As the recognizer wrote it. */
  text: string;
  /** In lower case. */
  word: string;
  /** Whether the recognizer put a comma, a full stop or the like after it. */
  endsClause: boolean;
}

/** A value that was read from the tokens before `endIndex`. */
export interface Match<Value> {
  value: Value;
  endIndex: number;
}

/** Matches at `index` only. It does not search. */
export type Matcher<Value> = (
  tokens: readonly Token[],
  index: number,
) => Match<Value> | null;

/** Um, uh, er, erm, ah, hm and mmm, at any length. */
const FILLER_PATTERN =
  /^(?:[Uu]+(?:m+|h+m*|rm)|[Ee]+r+m*|[Aa]h+|[Hh]m+|[Mm]m{2,})$/;
/** A title or an initial, whose full stop does not end a clause. */
const ABBREVIATION_PATTERN = /^(?:st|mrs?|ms|dr|[a-z])\.$/i;
const LEADING_PUNCTUATION = '"“‘\'(#';
const TRAILING_PUNCTUATION = '"”\').,;:!?…';

/** Upper case is not a filler, because `ER` and `AH` can end a postcode. */
export function isFiller(text: string): boolean {
  return FILLER_PATTERN.test(text);
}

/** Splits `transcript` into words, and drops fillers and punctuation. */
export function tokenizeTranscript(transcript: string): Token[] {
  return transcript
    .replace(/’/g, "'")
    .replace(/ (?:full stop|comma)\b/gi, ',')
    .replace(/[,;](?=[a-z£])/gi, ', ')
    .split(/\s+/)
    .map(createToken)
    .filter(({text}) => text !== '' && !isFiller(text));
}

export function createToken(rawText: string): Token {
  let startIndex = 0;
  let endIndex = rawText.length;
  while (
    endIndex > 0 &&
    TRAILING_PUNCTUATION.includes(rawText.charAt(endIndex - 1))
  ) {
    endIndex--;
  }
  while (
    startIndex < endIndex &&
    LEADING_PUNCTUATION.includes(rawText.charAt(startIndex))
  ) {
    startIndex++;
  }
  const text = rawText.slice(startIndex, endIndex);
  const isAbbreviation = ABBREVIATION_PATTERN.test(rawText);
  return {
    text,
    word: text.toLowerCase(),
    endsClause: /[.,;!?]/.test(rawText.slice(endIndex)) && !isAbbreviation,
  };
}

export function isCapitalized(token: Token | undefined): boolean {
  return token !== undefined && token.text !== token.word;
}

/** Returns an empty string if `index` is out of range. */
export function getWord(tokens: readonly Token[], index: number): string {
  return tokens[index]?.word ?? '';
}

/** Returns the first index from `startIndex` whose word is not in `words`. */
export function skipWords(
  tokens: readonly Token[],
  startIndex: number,
  words: ReadonlySet<string>,
): number {
  let index = startIndex;
  while (words.has(getWord(tokens, index))) {
    index++;
  }
  return index;
}
