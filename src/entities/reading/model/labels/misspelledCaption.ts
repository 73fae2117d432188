import type {Cell} from '../layout/page';
import type {Span} from '../layout/span';
import type {Phrase, Term, Vocabulary} from './vocabulary';

const ONE_EDIT_LENGTH = 5;
const TWO_EDIT_LENGTH = 11;
const MAX_CAPTION_LENGTH = 26;
/** With fewer characters than this outside its exact phrases, a caption is already understood. */
const MIN_UNMATCHED_LENGTH = 3;
const MISSPELLED_FACTOR = 0.6;
/** A caption ends at a colon, at a figure or with its cell. */
const CAPTION_END_PATTERN = /:| [£\d]|$/;

/**
 * Matches the caption that starts a cell against the vocabulary, allowing for recognition errors.
 * Failing that, matches the words before its first exact phrase, as in "Tofal including VAT".
 */
export function matchMisspelledCaption<Kind extends string>(
  cell: Cell,
  foldedText: string,
  exactPhrases: readonly Span[],
  vocabulary: Vocabulary<Kind>,
): Phrase<Kind> | undefined {
  const matchUntil = (end: number): Phrase<Kind> | undefined =>
    matchCaption(
      cell,
      foldedText.slice(0, end).trimEnd(),
      exactPhrases,
      vocabulary,
    );
  const captionEnd = cell.text.search(CAPTION_END_PATTERN);
  const phraseStart = exactPhrases[0]?.start ?? captionEnd;
  return (
    matchUntil(captionEnd) ??
    (phraseStart < captionEnd ? matchUntil(phraseStart) : undefined)
  );
}

function matchCaption<Kind extends string>(
  cell: Cell,
  caption: string,
  exactPhrases: readonly Span[],
  vocabulary: Vocabulary<Kind>,
): Phrase<Kind> | undefined {
  const key = caption.replace(/ /g, '');
  const exactText = exactPhrases
    .map(({start, end}) => caption.slice(start, end))
    .join('');
  if (
    key.length < ONE_EDIT_LENGTH ||
    key.length > MAX_CAPTION_LENGTH ||
    /\d/.test(cell.text.slice(0, caption.length)) ||
    key.length - exactText.replace(/ /g, '').length < MIN_UNMATCHED_LENGTH
  ) {
    return undefined;
  }
  // Fixing the first letter keeps the search for two edits small.
  const subtree = vocabulary.children.get(key.charAt(0));
  const term =
    findSimilarTerm(vocabulary, key, 1) ??
    (subtree && key.length >= TWO_EDIT_LENGTH
      ? findSimilarTerm(subtree, key.slice(1), 2)
      : undefined);
  return (
    term && {
      cell,
      start: 0,
      end: caption.length,
      kind: term.kind,
      weight: term.weight * MISSPELLED_FACTOR,
    }
  );
}

/** Returns the term of a phrase within `maxEditCount` insertions, deletions and substitutions of `key`. */
function findSimilarTerm<Kind extends string>(
  node: Vocabulary<Kind>,
  key: string,
  maxEditCount: number,
): Term<Kind> | undefined {
  if (key === '' && node.term) {
    return node.term;
  }
  const remainder = key.slice(1);
  const matchingChild = node.children.get(key.charAt(0));
  let term =
    matchingChild && findSimilarTerm(matchingChild, remainder, maxEditCount);
  if (term || maxEditCount === 0) {
    return term;
  }
  node.children.forEach(child => {
    term ??=
      findSimilarTerm(child, remainder, maxEditCount - 1) ??
      findSimilarTerm(child, key, maxEditCount - 1);
  });
  return term ?? findSimilarTerm(node, remainder, maxEditCount - 1);
}
