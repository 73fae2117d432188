import type {Bbox, Word, Worker} from 'tesseract.js';
import {sumBy} from '@/shared/lib/array';
import type {TextLine} from '@/shared/services/textRecognizer';

/** One text block with a global threshold, then sparse text with a local one. Each finds lines that the other misses. */
const PASS_PARAMETERS: Record<string, string>[] = [
  {tessedit_pageseg_mode: '6', thresholding_method: '0'},
  {tessedit_pageseg_mode: '11', thresholding_method: '2'},
];

/** In word heights. Tesseract joins table columns into one line, which a phone's recognizer does not. */
const MAX_WORD_GAP = 1.5;
const CONFIDENCE_EXPONENT = 4;

interface Segment {
  text: string;
  bbox: Bbox;
  /** The character count, weighted by confidence, so that a whole line beats a fragment of it. */
  score: number;
}

/** Where the passes overlap, keeps the line with the higher score. */
export async function recognizeWithTesseract(
  worker: Worker,
  image: string | Blob,
): Promise<TextLine[]> {
  const segments: Segment[] = [];
  for (const parameters of PASS_PARAMETERS) {
    await worker.setParameters(parameters);
    // The `debug` output captures diagnostics that would otherwise be logged as errors.
    const {data} = await worker.recognize(
      image,
      {},
      {blocks: true, debug: true},
    );
    const wordGroups = (data.blocks ?? [])
      .flatMap(block => block.paragraphs)
      .flatMap(paragraph => paragraph.lines)
      .flatMap(line => splitAtGaps(line.words));
    segments.push(...wordGroups.map(joinWords));
  }

  return removeOverlaps(segments.filter(({text}) => /\w\w/.test(text))).map(
    ({text, bbox: {x0, y0, x1, y1}}) => ({
      text,
      x: x0,
      y: y0,
      width: x1 - x0,
      height: y1 - y0,
    }),
  );
}

function splitAtGaps(words: readonly Word[]): Word[][] {
  const groups: Word[][] = [];
  for (const word of words) {
    const group = groups.at(-1);
    const previousWord = group?.at(-1);
    if (group && previousWord && isAdjacent(previousWord.bbox, word.bbox)) {
      group.push(word);
    } else {
      groups.push([word]);
    }
  }
  return groups;
}

function isAdjacent(left: Bbox, right: Bbox): boolean {
  const wordHeight = Math.max(left.y1 - left.y0, right.y1 - right.y0);
  return right.x0 - left.x1 <= MAX_WORD_GAP * wordHeight;
}

function joinWords(words: readonly Word[]): Segment {
  return {
    text: words.map(word => word.text).join(' '),
    bbox: {
      x0: Math.min(...words.map(({bbox}) => bbox.x0)),
      y0: Math.min(...words.map(({bbox}) => bbox.y0)),
      x1: Math.max(...words.map(({bbox}) => bbox.x1)),
      y1: Math.max(...words.map(({bbox}) => bbox.y1)),
    },
    score: sumBy(
      words,
      ({text, confidence}) =>
        text.length * (confidence / 100) ** CONFIDENCE_EXPONENT,
    ),
  };
}

function removeOverlaps(segments: readonly Segment[]): Segment[] {
  const keptSegments: Segment[] = [];
  const rankedSegments = segments.toSorted(
    (first, second) => second.score - first.score,
  );
  for (const segment of rankedSegments) {
    const isOverlapping = keptSegments.some(
      ({bbox}) =>
        containsCenter(bbox, segment.bbox) ||
        containsCenter(segment.bbox, bbox),
    );
    if (!isOverlapping) {
      keptSegments.push(segment);
    }
  }
  return keptSegments;
}

function containsCenter(outer: Bbox, inner: Bbox): boolean {
  const x = (inner.x0 + inner.x1) / 2;
  const y = (inner.y0 + inner.y1) / 2;
  return x > outer.x0 && x < outer.x1 && y > outer.y0 && y < outer.y1;
}
