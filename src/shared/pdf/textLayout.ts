import advanceWidths from './fonts/advanceWidths.json';
import type {TextStyle} from './theme';

/** The width assumed for a character that a system font draws. It covers emoji and CJK. */
const FALLBACK_ADVANCE_EM = 1.3;
const LINE_BREAK_PATTERN = /\r\n|[\n\r\u2028\u2029]/;

const ADVANCE_WIDTHS_EM: Record<
  TextStyle['weight'],
  Record<string, number>
> = advanceWidths;

export function measureText(
  text: string,
  {fontSize, weight}: TextStyle,
): number {
  let widthEm = 0;
  for (const character of text) {
    widthEm += ADVANCE_WIDTHS_EM[weight][character] ?? FALLBACK_ADVANCE_EM;
  }
  return widthEm * fontSize;
}

/** Whether `text` has a character that the embedded font lacks, and whose width is an estimate. */
export function needsFallbackFont(text: string): boolean {
  return [...text].some(character => !(character in ADVANCE_WIDTHS_EM.normal));
}

/** Breaks `text` into lines no wider than `maxWidth`. Blank text has no lines. */
export function wrapText(
  text: string,
  style: TextStyle,
  maxWidth: number,
): string[] {
  // NFC turns a letter and its combining accent into the one character that the font has.
  const normalizedText = text.normalize('NFC').trim();
  if (normalizedText === '') {
    return [];
  }
  return normalizedText
    .split(LINE_BREAK_PATTERN)
    .flatMap(paragraph => wrapParagraph(paragraph, style, maxWidth));
}

function wrapParagraph(
  paragraph: string,
  style: TextStyle,
  maxWidth: number,
): string[] {
  function packIntoLines(parts: string[], separator: string): string[] {
    const lines: string[] = [];
    let lineWidth = Infinity;
    for (const part of parts) {
      lineWidth += measureText(separator + part, style);
      if (lineWidth <= maxWidth) {
        lines[lines.length - 1] += separator + part;
      } else {
        lines.push(part);
        lineWidth = measureText(part, style);
      }
    }
    return lines;
  }

  const words = paragraph
    .trim()
    .split(/\s+/)
    .flatMap(word =>
      measureText(word, style) > maxWidth ? packIntoLines([...word], '') : word,
    );
  return packIntoLines(words, ' ');
}
