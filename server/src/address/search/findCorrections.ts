import type {Pool} from 'pg';
import {getSpellingKeys, isOneEditApart} from '../spelling';
import {STOP_WORDS} from '../words';

const LIKELY_EDITS_PER_WORD = 3;
const MAX_CORRECTION_COUNT = 20;

/** Replaces `removedWords`, which start at `index`, with `insertedWords`. */
interface Edit {
  index: number;
  removedWords: string[];
  insertedWords: string[];
}

/** Each correction is a list of known terms. The likely ones usually match, so they run first. */
interface Corrections {
  likely: string[][];
  unlikely: string[][];
}

/** Returns the queries that differ from `words` by one typo. */
export async function findCorrections(
  pool: Pool,
  words: string[],
): Promise<Corrections> {
  const spaceEdits = [...listJoinEdits(words), ...listSplitEdits(words)];
  const placeCountByTerm = await findTerms(
    pool,
    words,
    spaceEdits.flatMap(edit => edit.insertedWords),
  );

  const applyEdit = ({index, removedWords, insertedWords}: Edit): string[] =>
    words.toSpliced(index, removedWords.length, ...insertedWords);
  const getLowestCount = (terms: string[]): number =>
    Math.min(...terms.map(term => placeCountByTerm.get(term) ?? 0));
  // A typo usually turns a common term into a rare or unknown one.
  const getLikelihood = ({removedWords, insertedWords}: Edit): number =>
    getLowestCount(insertedWords) / (getLowestCount(removedWords) + 1);
  const compareEdits = (first: Edit, second: Edit): number =>
    getLikelihood(second) - getLikelihood(first);
  const listCorrections = (edits: Edit[]): string[][] =>
    edits
      .map(applyEdit)
      .filter(terms => terms.length > 0 && getLowestCount(terms) > 0)
      .slice(0, MAX_CORRECTION_COUNT);

  const letterEdits = listLetterEdits(words, [...placeCountByTerm.keys()]).sort(
    compareEdits,
  );
  const likelyEdits = words.flatMap((_word, index) =>
    letterEdits
      .filter(edit => edit.index === index)
      .slice(0, LIKELY_EDITS_PER_WORD),
  );
  const otherEdits = [...letterEdits, ...spaceEdits].filter(
    edit => !likelyEdits.includes(edit),
  );
  return {
    likely: listCorrections([...listStopWordEdits(words), ...likelyEdits]),
    unlikely: listCorrections(otherEdits.sort(compareEdits)),
  };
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
