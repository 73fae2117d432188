import type {Cell} from '../layout/page';
import type {Span} from '../layout/span';
import type {Phrase, Term, Vocabulary} from './vocabulary';

const ONE_EDIT_LENGTH = 5;
const TWO_EDIT_LENGTH = 11;
const MAX_CAPTION_LENGTH = 26;
const MISSPELLED_FACTOR = 0.6;

/** Matches the words that start a cell against the vocabulary, allowing for recognition errors. */
export function matchMisspelledCaption<Kind extends string>(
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
    key.length < ONE_EDIT_LENGTH ||
    key.length > MAX_CAPTION_LENGTH ||
    /\d/.test(cell.text.slice(0, caption.length)) ||
    exactText.replace(/ /g, '').length >= key.length - 2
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
