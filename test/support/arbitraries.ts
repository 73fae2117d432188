import fc from 'fast-check';

/** Pairs each standard value with a spelling of it in random case and spacing. */
export function withTypedVariant(standardArbitrary: fc.Arbitrary<string>) {
  return standardArbitrary.chain(standard => {
    const characters = [...standard.replace(' ', '')].map(character =>
      fc.constantFrom(
        character,
        character.toLowerCase(),
        ` ${character}`,
        `${character}\u00A0`,
      ),
    );
    return fc
      .tuple(...characters)
      .map(parts => ({standard, typed: parts.join('')}));
  });
}

export const postcodeArbitrary = fc.stringMatching(
  /^[A-PR-UWYZ][A-HK-Y]?\d[ABEHW\d]? \d[ABD-HJLNP-UW-Z]{2}$/,
);
