import fc from 'fast-check';
import {
  getSpellingKeys,
  isOneEditApart,
} from '../../server/src/address/spelling';
import {convertToTitleCase} from '../../server/src/address/titleCase';

const ALPHABET = [...'abc'];
const terms = fc.string({
  unit: fc.constantFrom(...ALPHABET),
  minLength: 3,
  maxLength: 5,
});

function listEdits(term: string): string[] {
  const edits = [...term, ''].flatMap((character, index) => {
    const before = term.slice(0, index);
    const after = term.slice(index + 1);
    return [
      before + after,
      before + after.slice(0, 1) + character + after.slice(1),
      ...ALPHABET.map(letter => before + letter + after),
      ...ALPHABET.map(letter => before + letter + character + after),
    ];
  });
  return edits.filter(edit => edit !== term);
}

test('isOneEditApart agrees with an enumeration of the edits', () => {
  fc.assert(
    fc.property(terms, terms, (first, second) => {
      expect(isOneEditApart(first, second)).toBe(
        listEdits(first).includes(second),
      );
    }),
    {numRuns: 2000},
  );
});

test('a term shares a spelling key with each of its edits', () => {
  fc.assert(
    fc.property(terms, term => {
      const keys = new Set(getSpellingKeys(term));
      const unreachableEdits = listEdits(term).filter(
        edit => !getSpellingKeys(edit).some(key => keys.has(key)),
      );
      expect(unreachableEdits).toEqual([]);
    }),
  );
});

test.each([
  ['AJD MOT CENTRE LTD', 'AJD MOT Centre Ltd'],
  ["BOB'S CAR AND VAN (UK)", "Bob's Car and Van (UK)"],
  ["THE OLD O'NEILL WORKS", "The Old O'Neill Works"],
  ['1ST FLOOR, 12A HIGH ST', '1st Floor, 12A High St'],
  ['STOKE-ON-TRENT', 'Stoke-on-Trent'],
  ['McAdam BMW', 'McAdam BMW'],
])('displays %s as %s', (text, expected) => {
  expect(convertToTitleCase(text)).toBe(expected);
});
