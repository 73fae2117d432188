import fc from 'fast-check';
import {
  createRestoreCode,
  parseRestoreCode,
} from '@/features/backup/model/format/restoreCode';

const ALPHABET = [...'0123456789ABCDEFGHJKMNPQRSTVWXYZ'];
const SPELLINGS: Record<string, string[]> = {
  '-': ['', ' ', '\u2013', '\u00A0', '\r\n'],
  '0': ['O', 'o'],
  '1': ['I', 'i', 'L', 'l'],
};

const codeArbitrary = fc
  .uint8Array({minLength: 24, maxLength: 24})
  .map(bytes => createRestoreCode({createRandomBytes: () => bytes}));
const charactersArbitrary = codeArbitrary.map(code => [
  ...code.replaceAll('-', ''),
]);
const indexArbitrary = fc.nat(24);

function expectRejected(characters: string[]) {
  expect(() => parseRestoreCode(characters.join(''))).toThrow(
    'Code not recognised',
  );
}

test('a code is five groups of five base 32 characters', () => {
  fc.assert(
    fc.property(codeArbitrary, code => {
      expect(code).toMatch(
        /^[0-9A-HJKMNP-TV-Z]{5}(-[0-9A-HJKMNP-TV-Z]{5}){4}$/,
      );
    }),
  );
});

test('parsing ignores case, separators and lookalike characters', () => {
  fc.assert(
    fc.property(codeArbitrary, fc.gen(), (code, generate) => {
      const typed = [...code].map(character =>
        generate(
          fc.constantFrom,
          character,
          character.toLowerCase(),
          ...(SPELLINGS[character] ?? []),
        ),
      );
      expect(parseRestoreCode(typed.join(''))).toBe(code);
    }),
  );
});

test('parsing finds the code in a pasted message', () => {
  fc.assert(
    fc.property(codeArbitrary, code => {
      expect(
        parseRestoreCode(
          `My Platebook Restore Code: ${code}\nSent from my phone`,
        ),
      ).toBe(code);
    }),
  );
});

test('any one wrong character is rejected', () => {
  fc.assert(
    fc.property(
      charactersArbitrary,
      indexArbitrary,
      fc.constantFrom(...ALPHABET, 'U'),
      (characters, index, replacement) => {
        fc.pre(characters[index] !== replacement);
        expectRejected(characters.with(index, replacement));
      },
    ),
  );
});

test('any two swapped characters are rejected', () => {
  fc.assert(
    fc.property(
      charactersArbitrary,
      indexArbitrary,
      indexArbitrary,
      (characters, first, second) => {
        fc.pre(characters[first] !== characters[second]);
        expectRejected(
          characters
            .with(first, characters[second]!)
            .with(second, characters[first]!),
        );
      },
    ),
  );
});

test('a missing character is rejected', () => {
  fc.assert(
    fc.property(charactersArbitrary, indexArbitrary, (characters, index) => {
      expectRejected(characters.toSpliced(index, 1));
    }),
  );
});
