import type {Pool} from 'pg';
import {getSpellingKeys, isOneEditApart} from '../spelling';
import {STOP_WORDS} from '../words';

const MAX_CORRECTION_COUNT = 24;

/** Replaces `removedWords`, which start at `index`, with `insertedWords`. */
interface Edit {
  index: number;
  removedWords: string[];
  insertedWords: string[];
}

/** Returns the likeliest lists of known terms that differ from `words` by one typo. */
export async function findCorrections(
  pool: Pool,
  words: string[],
): Promise<string[][]> {
  const spaceEdits = [...listJoinEdits(words), ...listSplitEdits(words)];
  const placeCountByTerm = await findTerms(
    pool,
    words,
    spaceEdits.flatMap(edit => edit.insertedWords),
  );
  const letterEdits = listLetterEdits(words, [...placeCountByTerm.keys()]);

  const getLowestCount = (terms: string[]): number =>
    Math.min(...terms.map(term => placeCountByTerm.get(term) ?? 0));

  return [...listStopWordEdits(words), ...letterEdits, ...spaceEdits]
    .map(({index, removedWords, insertedWords}) => ({
      terms: words.toSpliced(index, removedWords.length, ...insertedWords),
      // A typo usually turns a common term into a rare or unknown one.
      likelihood:
        getLowestCount(insertedWords) / (getLowestCount(removedWords) + 1),
    }))
    .filter(({terms}) => terms.length > 0 && getLowestCount(terms) > 0)
    .sort((first, second) => second.likelihood - first.likelihood)
    .slice(0, MAX_CORRECTION_COUNT)
    .map(({terms}) => terms);
}

/** Returns the place count of each term that resembles one of `words` or is one of `exactTerms`. */
async function findTerms(
  pool: Pool,
  words: string[],
  exactTerms: string[],
): Promise<Map<string, number>> {
  const {rows} = await pool.query<[term: string, placeCount: number]>({
    name: 'findTerms',
    text: `
      SELECT term, place_count FROM address.terms
      WHERE spelling_keys && ($1::text[] || $2::text[])
        AND (spelling_keys && $1 OR term = ANY ($2))`,
    values: [words.flatMap(getSpellingKeys), exactTerms],
    rowMode: 'array',
  });
  return new Map(rows);
}

function listLetterEdits(words: string[], terms: string[]): Edit[] {
  return words.flatMap((word, index) =>
    terms
      .filter(term => isOneEditApart(word, term))
      .map(term => ({index, removedWords: [word], insertedWords: [term]})),
  );
}

/** Stop words are not indexed, so one that is mistyped or incomplete is removed. */
function listStopWordEdits(words: string[]): Edit[] {
  return words.flatMap((word, index) =>
    STOP_WORDS.some(
      stopWord => stopWord.startsWith(word) || isOneEditApart(word, stopWord),
    )
      ? [{index, removedWords: [word], insertedWords: []}]
      : [],
  );
}

function listJoinEdits(words: string[]): Edit[] {
  return words.slice(1).map((_word, index) => {
    const removedWords = words.slice(index, index + 2);
    return {index, removedWords, insertedWords: [removedWords.join('')]};
  });
}

function listSplitEdits(words: string[]): Edit[] {
  return words.flatMap((word, index) =>
    Array.from({length: word.length - 1}, (_value, offset) => ({
      index,
      removedWords: [word],
      insertedWords: [word.slice(0, offset + 1), word.slice(offset + 1)],
    })),
  );
}
