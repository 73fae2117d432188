import {createWordSet} from '../formats/wordSet';
import {createPhraseMatcher} from './phrases';
import {createToken, getWord, isFiller, type Match, type Token} from './tokens';

/** "Period" is absent, because in British English it is an ordinary word. */
const matchPunctuationName = createPhraseMatcher({
  '.': 'full stop, full-stop, fullstop',
  ',': 'comma',
  '?': 'question mark',
  '!': 'exclamation mark, exclamation point',
  ':': 'colon',
  ';': 'semicolon, semi colon, semi-colon',
  '\n': 'new line, newline, new-line, next line',
  '\n\n': 'new paragraph, next paragraph',
  '(': 'open bracket, open brackets, open parenthesis',
  ')': 'close bracket, close brackets, closed bracket, closed brackets, close parenthesis',
  '“': 'open quote, open quotes',
  '”': 'close quote, close quotes, end quote',
  '-': 'hyphen',
  ' -': 'dash',
  '/': 'slash, forward slash',
});

/** These show that a punctuation name is a noun: "came to a full stop", "dash cam". */
const WORDS_BEFORE_NOUN = createWordSet('a the The');
const WORDS_BEFORE_DASHBOARD = createWordSet('on in under behind to cracked');
const WORDS_AFTER_DASHBOARD = createWordSet(
  'cam camera board light lights warning display',
);

const CLAUSE_MARK_PATTERN = /[.,?!:;]$/;
const ABBREVIATION_PATTERN = /^(?:(?:[a-z]\.){2,}|approx\.|etc\.)$/i;
const ALWAYS_CAPITALIZED_PATTERN =
  /^(?:i(?:['’](?:m|d|ll|ve))?|(?:mon|tues|wednes|thurs|fri|satur|sun)day)[.,?!]?$/;
const OPENING_MARKS = ['(', '“'];
const JOINING_MARKS = ['-', '/', '\n', '\n\n'];

/** A word or a punctuation mark. Only a word has the implied space on each side. */
interface Fragment {
  text: string;
  isMark: boolean;
}

/** Appends `transcript` to `notes`, with its spoken punctuation applied and its sentences capitalized. */
export function appendSpokenNotes(notes: string, transcript: string): string {
  const parts = [notes];
  let needsSpace = /\S/.test(notes.slice(-1));
  let isSentenceStart = notes.trim() === '' || /[.?!\n] *$/.test(notes);

  for (const {text, isMark} of splitFragments(transcript)) {
    const isOpeningMark = isMark && OPENING_MARKS.includes(text);
    if (needsSpace && (!isMark || isOpeningMark)) {
      parts.push(' ');
    }
    parts.push(isMark ? text : capitalizeWord(text, isSentenceStart));
    needsSpace = !isOpeningMark && !(isMark && JOINING_MARKS.includes(text));
    isSentenceStart = endsSentence(text) || (isMark && isSentenceStart);
  }
  return notes === '' ? parts.join('').trimStart() : parts.join('');
}

function splitFragments(transcript: string): Fragment[] {
  const words = transcript.match(/\n|\S+/g) ?? [];
  const tokens = words.map(createToken);
  const fragments: Fragment[] = [];
  let nextIndex = 0;

  for (const [index, text] of words.entries()) {
    if (index < nextIndex || isFiller(tokens[index]?.text ?? '')) {
      continue;
    }
    const mark = matchSpokenMark(tokens, index);
    if (!mark) {
      fragments.push({text, isMark: text === '\n'});
      continue;
    }
    const previous = fragments.at(-1);
    // A spoken mark replaces one that the recognizer added at the pause before it.
    if (previous && !previous.isMark && CLAUSE_MARK_PATTERN.test(mark.value)) {
      previous.text = previous.text.replace(CLAUSE_MARK_PATTERN, '');
    }
    fragments.push({text: mark.value, isMark: true});
    nextIndex = mark.endIndex;
  }
  return fragments;
}

function matchSpokenMark(
  tokens: readonly Token[],
  index: number,
): Match<string> | null {
  const isDashboard =
    getWord(tokens, index) === 'dash' &&
    (WORDS_BEFORE_DASHBOARD.has(getWord(tokens, index - 1)) ||
      WORDS_AFTER_DASHBOARD.has(getWord(tokens, index + 1)));
  // Case-sensitive, because "row A" does not end in an article.
  const isNoun = WORDS_BEFORE_NOUN.has(tokens[index - 1]?.text ?? '');
  return isDashboard || isNoun ? null : matchPunctuationName(tokens, index);
}

function endsSentence(text: string): boolean {
  return /[.?!\n]$/.test(text) && !ABBREVIATION_PATTERN.test(text);
}

function capitalizeWord(word: string, isSentenceStart: boolean): string {
  const isLowerCase = word === word.toLowerCase();
  return ALWAYS_CAPITALIZED_PATTERN.test(word) ||
    (isSentenceStart && isLowerCase)
    ? word.charAt(0).toUpperCase() + word.slice(1)
    : word;
}
