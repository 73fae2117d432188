import type {Cell} from '../layout/page';
import type {Span} from '../layout/span';
import {getWordBoundary} from '../layout/wordBoundary';
import {
  findSimilarTerm,
  foldText,
  type Term,
  type Vocabulary,
} from './vocabulary';

export interface Phrase<Kind extends string> extends Span, Term<Kind> {}

/** A phrase this long is unlikely to occur by chance, in part of a word or with a wrong character. */
const DISTINCTIVE_LENGTH = 5;
const TWO_EDIT_LENGTH = 11;
const MAX_CAPTION_LENGTH = 26;
const INEXACT_FACTOR = 0.6;
/** A run of letters this long has lost its spaces. */
const UNSPACED_RUN_PATTERN = /[Aa]{15}/;

/** Finds the phrases of `vocabulary` in a cell, left to right, preferring the longest at each position. */
export function findPhrases<Kind extends string>(
  cell: Cell,
  vocabulary: Vocabulary<Kind>,
): Phrase<Kind>[] {
  const foldedText = foldText(cell.text);
  const isUnspaced = UNSPACED_RUN_PATTERN.test(cell.characterClasses);
  const phrases: Phrase<Kind>[] = [];
  let start = 0;
  while (start < foldedText.length) {
    const phrase = matchPhraseAt(
      cell,
      foldedText,
      start,
      vocabulary,
      isUnspaced,
    );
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

function matchPhraseAt<Kind extends string>(
  cell: Cell,
  foldedText: string,
  start: number,
  vocabulary: Vocabulary<Kind>,
  isUnspaced: boolean,
): Phrase<Kind> | undefined {
  let wholeWords: Phrase<Kind> | undefined;
  let partOfWord: Phrase<Kind> | undefined;
  let node = vocabulary.children.get(foldedText.charAt(start));
  for (let end = start + 1; node; end++) {
    if (node.term && !isPartOfCode({cell, start, end})) {
      const {kind, weight} = node.term;
      const startBoundary = getWordBoundary(cell.characterClasses, start);
      const endBoundary = getWordBoundary(cell.characterClasses, end);
      const hasSpace = foldedText.slice(start, end).includes(' ');
      const isDistinctive = end - start >= DISTINCTIVE_LENGTH;
      if (startBoundary !== 'none' && endBoundary !== 'none') {
        wholeWords = {cell, start, end, kind, weight};
      } else if (
        isUnspaced
          ? isDistinctive || endBoundary === 'caseChange'
          : isDistinctive && !hasSpace && startBoundary !== endBoundary
      ) {
        partOfWord = {cell, start, end, kind, weight: weight * INEXACT_FACTOR};
      }
    }
    while (foldedText[end] === ' ') {
      end++;
    }
    node = node.children.get(foldedText.charAt(end));
  }
  return wholeWords ?? partOfWord;
}

/** Folding makes words of some codes: `T0`, `1D`, `L07`. */
function isPartOfCode({cell, start, end}: Span): boolean {
  return /^(?:.?9|9.)$|9 ?9/.test(cell.characterClasses.slice(start, end));
}

/** Matches the words that start a cell against the vocabulary, allowing for recognition errors. */
function matchMisspelledCaption<Kind extends string>(
  cell: Cell,
  foldedText: string,
  exactPhrases: readonly Span[],
  vocabulary: Vocabulary<Kind>,
): Phrase<Kind> | undefined {
  const caption = foldedText.slice(0, cell.text.search(/:| [£\d]|$/)).trimEnd();
  const key = caption.replace(/ /g, '');
  const exactText = exactPhrases
    .map(({start, end}) => caption.slice(start, end))
    .join('');
  if (
    key.length < DISTINCTIVE_LENGTH ||
    key.length > MAX_CAPTION_LENGTH ||
    /\d/.test(cell.text.slice(0, caption.length)) ||
    exactText.replace(/ /g, '').length >= key.length - 2
  ) {
    return undefined;
  }
  const term =
    findSimilarTerm(vocabulary, key, 1) ??
    (key.length >= TWO_EDIT_LENGTH
      ? findSimilarTerm(vocabulary, key, 2)
      : undefined);
  return (
    term && {
      cell,
      start: 0,
      end: caption.length,
      kind: term.kind,
      weight: term.weight * INEXACT_FACTOR,
    }
  );
}
