import {sumBy} from '@/shared/lib/array';
import {findRowNeighbor} from '../layout/neighbors';
import type {Cell, Page} from '../layout/page';
import {type Extent, getSpanExtent, indexByCell} from '../layout/span';
import {findPhrases} from './findPhrases';
import type {Phrase, Vocabulary} from './vocabulary';

export interface Label<Kind extends string = string> extends Phrase<Kind> {
  /** True if it is set as a caption or a heading, false if it is part of a sentence or a name. */
  isCaption: boolean;
}

export interface LabeledPage<Kind extends string = string> extends Page {
  /** In reading order. */
  labels: Label<Kind>[];
  getLabels(cell: Cell): Label<Kind>[];
}

/** A cell with this share of its text in labels is a row of headers that was recognized as one line. */
const HEADER_ROW_COVERAGE = 0.75;
/** An unknown word before a label may change its meaning. */
const QUALIFIED_FACTOR = 0.6;
const SENTENCE_FACTOR = 0.4;
/** Nothing, an item number, or the end of a sentence or of another field. */
const CAPTION_PREFIX_PATTERN = /^\W*(?:\w\W+)?$|[|•·;] ?$|\w{3}\. $/;

/** One or two words. */
const QUALIFIER_PATTERN = /^[A-Z][A-Za-z]{1,12} ?(?:[A-Za-z]{1,12} )?$/;

export function labelPage<Kind extends string>(
  page: Page,
  vocabulary: Vocabulary<Kind>,
): LabeledPage<Kind> {
  const labels = page.cells.flatMap(cell => {
    const phrases = findPhrases(cell, vocabulary);
    const isHeaderRow =
      sumBy(phrases, ({start, end}) => end - start + 1) >=
      HEADER_ROW_COVERAGE * cell.text.length;
    return phrases.map(phrase => createLabel(phrase, isHeaderRow));
  });
  return {...page, labels, getLabels: indexByCell(labels)};
}

export function filterLabels<Kind extends string>(
  page: LabeledPage<Kind>,
  ...kinds: NoInfer<Kind>[]
): Label<Kind>[] {
  return page.labels.filter(label => kinds.includes(label.kind));
}

/** Returns the label that `cell` consists of, or that starts it and ends in a colon. */
export function findLeadingCaption<Kind extends string>(
  page: LabeledPage<Kind>,
  cell: Cell,
): Label<Kind> | undefined {
  const labels = page.getLabels(cell);
  const hasCaption = labels.some(
    ({end, isCaption}) => isCaption && /^\W*(?::|$)/.test(cell.text.slice(end)),
  );
  return hasCaption ? labels.find(({start}) => start <= 1) : undefined;
}

/** Returns the caption that starts `cell`, or that stands alone to its left. */
export function findOwnCaption<Kind extends string>(
  page: LabeledPage<Kind>,
  cell: Cell,
): Label<Kind> | undefined {
  const left = findRowNeighbor(page, cell, 'left');
  const isLeftBare = left && !containsValue(left.text);
  return (
    findLeadingCaption(page, cell) ??
    (isLeftBare ? findLeadingCaption(page, left) : undefined)
  );
}

/** Whether `text` has a figure, or anything after a colon. */
export function containsValue(text: string): boolean {
  return /\d|:./.test(text);
}

/** The width of the column that `label` heads: its whole cell, unless it shares that with other labels. */
export function getLabelExtent(page: LabeledPage, label: Label): Extent {
  return page.getLabels(label.cell).length > 1
    ? getSpanExtent(label)
    : label.cell;
}

function createLabel<Kind extends string>(
  phrase: Phrase<Kind>,
  isHeaderRow: boolean,
): Label<Kind> {
  const {cell, start, end, weight} = phrase;
  if (CAPTION_PREFIX_PATTERN.test(cell.text.slice(0, start))) {
    return {...phrase, isCaption: true};
  }
  const endsShortCell =
    end >= cell.text.length - 1 &&
    QUALIFIER_PATTERN.test(cell.text.slice(0, start));
  const isCaption =
    isHeaderRow || endsShortCell || /^[ .)]*:/.test(cell.text.slice(end));
  return {
    ...phrase,
    isCaption,
    weight: weight * (isCaption ? QUALIFIED_FACTOR : SENTENCE_FACTOR),
  };
}
