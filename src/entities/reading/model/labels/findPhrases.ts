import type {Cell} from '../layout/page';
import {getSpanText, type Span} from '../layout/span';
import {getWordBoundary} from '../layout/wordBoundary';
import {matchMisspelledCaption} from './misspelledCaption';
import {foldText, type Phrase, type Vocabulary} from './vocabulary';

/** A phrase this long is unlikely to occur by chance in part of a word. */
const DISTINCTIVE_LENGTH = 5;
const MIN_CAPTION_LENGTH = 4;
const MIN_CHAINED_LENGTH = 3;
const PART_OF_WORD_FACTOR = 0.6;
/** A very long word, or one that runs into a capital or a digit, shows that spaces were lost. */
const UNSPACED_RUN_PATTERN = /[Aa]{15}|aa[A9]/;

/** Letters that lead to a digit, as in `MF/45468` or `V0A1L3`. */
const CODE_START_PATTERN = /^[A-Z]{1,4}[-/]?\d/;
/** Character classes with too many digits for a misread word: one of two characters, or two together. */
const CODE_CLASSES_PATTERN = /^(?:.?9|9.)$|9 ?9/;

/** Finds the phrases of `vocabulary` in a cell, left to right, preferring the longest at each position. */
export function findPhrases<Kind extends string>(
  cell: Cell,
  vocabulary: Vocabulary<Kind>,
): Phrase<Kind>[] {
  const foldedText = foldText(cell.text);
  const isUnspaced = UNSPACED_RUN_PATTERN.test(cell.characterClasses);
  const phrases: Phrase<Kind>[] = [];
  const adjoinsPhrase = ({start, end}: Span): boolean =>
    phrases.at(-1)?.end === start ||
    listMatchesAt(cell, foldedText, end, vocabulary).some(
      next => next.end - end >= DISTINCTIVE_LENGTH,
    );

  let start = 0;
  while (start < foldedText.length) {
    const matches = listMatchesAt(cell, foldedText, start, vocabulary);
    const phrase =
      matches.length > 0
        ? chooseMatch(matches, isUnspaced, adjoinsPhrase)
        : undefined;
    if (phrase) {
      phrases.push(phrase);
    }
    start = phrase?.end ?? start + 1;
  }
  const caption = matchMisspelledCaption(cell, foldedText, phrases, vocabulary);
  return caption
    ? [caption, ...phrases.filter(phrase => phrase.start >= caption.end)]
    : phrases;
}

/** Lists the phrases that begin at `start`, longest first, whatever the spaces. */
function listMatchesAt<Kind extends string>(
  cell: Cell,
  foldedText: string,
  start: number,
  vocabulary: Vocabulary<Kind>,
): Phrase<Kind>[] {
  const matches: Phrase<Kind>[] = [];
  let node = vocabulary.children.get(foldedText.charAt(start));
  for (let end = start + 1; node; end++) {
    if (node.term && !isPartOfCode({cell, start, end})) {
      matches.unshift({
        cell,
        start,
        end,
        kind: node.term.kind,
        weight: node.term.weight,
      });
    }
    while (foldedText[end] === ' ') {
      end++;
    }
    node = node.children.get(foldedText.charAt(end));
  }
  return matches;
}

/** A match inside a word counts, with less weight, only if something suggests that a space was lost there. */
function chooseMatch<Kind extends string>(
  matches: readonly Phrase<Kind>[],
  isUnspaced: boolean,
  adjoinsPhrase: (match: Span) => boolean,
): Phrase<Kind> | undefined {
  const wholeWords = matches.find(match => countWordBoundaries(match) === 2);
  const partOfWord = matches.find(
    match =>
      endsCaption(match) ||
      runsIntoCode(match) ||
      (getLength(match) >= MIN_CHAINED_LENGTH && adjoinsPhrase(match)) ||
      isDistinctive(match, isUnspaced),
  );
  const isPreferred =
    partOfWord &&
    (!wholeWords ||
      (partOfWord.end > wholeWords.end &&
        (isUnspaced || runsIntoCode(partOfWord))));
  return isPreferred
    ? {...partOfWord, weight: partOfWord.weight * PART_OF_WORD_FACTOR}
    : wholeWords;
}

/** Whether a colon, a dotted line or the end of the cell follows. */
function endsCaption(match: Span): boolean {
  return (
    getLength(match) >= MIN_CAPTION_LENGTH &&
    /^ ?(?::|\.\.|$)/.test(match.cell.text.slice(match.end))
  );
}

/** As in "PINV0A1L3". */
function runsIntoCode(match: Span): boolean {
  const {cell, start, end} = match;
  return (
    getLength(match) >= MIN_CHAINED_LENGTH &&
    getWordBoundary(cell.characterClasses, start) === 'separator' &&
    !getSpanText(match).includes(' ') &&
    CODE_START_PATTERN.test(cell.text.slice(end))
  );
}

function isDistinctive(match: Span, isUnspaced: boolean): boolean {
  const isLong = getLength(match) >= DISTINCTIVE_LENGTH;
  return isUnspaced
    ? isLong ||
        getWordBoundary(match.cell.characterClasses, match.end) === 'caseChange'
    : isLong &&
        countWordBoundaries(match) === 1 &&
        !getSpanText(match).includes(' ');
}

function getLength({start, end}: Span): number {
  return end - start;
}

function countWordBoundaries({cell, start, end}: Span): number {
  return [start, end].filter(
    index => getWordBoundary(cell.characterClasses, index) !== 'none',
  ).length;
}

/** Folding makes words of some codes: `T0`, `L07`, or the `LD` of `LD5571`, which folds to "id". */
function isPartOfCode({cell, start, end}: Span): boolean {
  return (
    CODE_CLASSES_PATTERN.test(cell.characterClasses.slice(start, end)) ||
    cell.text.endsWith('LD', end)
  );
}
