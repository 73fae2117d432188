// Usage: npm run fonts:pdf
// Writes the font subsets that PDFs embed, and the advance widths that pagination measures with.
import {readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {create as parseFont} from 'fontkit';
import subsetFont from 'subset-font';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'src/shared/pdf/fonts');

type CodePointRange = [first: number, last: number];

const BASIC_LATIN: CodePointRange = [0x20, 0x7e];
const TEXT_RANGES: CodePointRange[] = [
  BASIC_LATIN,
  [0xa0, 0x24f], // Latin-1 Supplement, Latin Extended-A and -B
  [0x1e00, 0x1eff], // Latin Extended Additional
  [0x2010, 0x2026], // Dashes, quotation marks, bullets and the ellipsis
  [0x20ac, 0x20ac], // Euro sign
];

const SUBSET_OPTIONS = {
  targetFormat: 'woff2',
  // Without kerning and ligatures, the width of a line is the sum of its advance widths.
  keepFeatures: [],
  noHinting: true,
} as const;

async function createSubset(
  fontPath: string,
  ranges: CodePointRange[],
): Promise<Buffer> {
  const codePoints = ranges.flatMap(([first, last]) =>
    Array.from({length: last - first + 1}, (_, offset) => first + offset),
  );
  return subsetFont(
    await readFile(fontPath),
    String.fromCodePoint(...codePoints),
    SUBSET_OPTIONS,
  );
}

/** Maps each character of `subset` to its advance width in em. */
function getAdvanceWidths(subset: Buffer): Record<string, number> {
  const font = parseFont(subset);
  if ('fonts' in font) {
    throw new Error('Expected a single font, but subset is a collection.');
  }
  return Object.fromEntries(
    font.characterSet
      .filter(codePoint => font.hasGlyphForCodePoint(codePoint))
      .map(codePoint => [
        String.fromCodePoint(codePoint),
        font.glyphForCodePoint(codePoint).advanceWidth / font.unitsPerEm,
      ]),
  );
}

function writeJson(fileName: string, value: object): Promise<void> {
  return writeFile(
    path.join(OUTPUT_DIRECTORY, fileName),
    `${JSON.stringify(value, null, 2)}\n`,
  );
}

async function buildPdfFonts(): Promise<void> {
  const regular = await createSubset(
    require.resolve('@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf'),
    TEXT_RANGES,
  );
  const bold = await createSubset(
    require.resolve('@expo-google-fonts/roboto/600SemiBold/Roboto_600SemiBold.ttf'),
    TEXT_RANGES,
  );
  const plate = await createSubset(
    path.join(PROJECT_ROOT, 'assets/fonts/BarlowSemiCondensed-SemiBold.ttf'),
    [BASIC_LATIN],
  );

  await writeJson('advanceWidths.json', {
    normal: getAdvanceWidths(regular),
    bold: getAdvanceWidths(bold),
  });
  await writeJson('woff2Subsets.json', {
    normal: regular.toString('base64'),
    bold: bold.toString('base64'),
    plate: plate.toString('base64'),
  });
}

buildPdfFonts();
