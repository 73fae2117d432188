import {findMaxBy} from '@/shared/lib/array';
import {areLevel, getRowDistance} from '../layout/neighbors';
import {compareReadingOrder, getHorizontalGap, type Span} from '../layout/span';
import type {Label} from './labeledPage';
import {
  areSideBySide,
  isBefore,
  isSeparatedBy,
  isSuffix,
} from './sectionBoundaries';

interface SectionValue extends Span {
  /** From 0 to 1: the probability that the text is a value at all. */
  validity: number;
}

interface SectionMatch<Kind extends string, Value> {
  heading: Label<Kind>;
  value: Value;
  odds: number;
}

/** How many headings and values on either side of a heading, in reading order, are considered. */
const SEARCH_RADIUS = 12;
/** A heading of at least this weight ends the section before it. */
const MIN_BOUNDARY_WEIGHT = 12;
/** A heading in the first rows that is this much taller than a value is the title of the page. */
const TITLE_HEIGHT_RATIO = 1.5;
const TITLE_ROW_COUNT = 3;

// The share of its affinity that a heading keeps per text height of distance.
const CAPTION_DECAY = 0.93;
const SENTENCE_DECAY = 0.8;
/** For a value anywhere in the column of a heading that has another heading beside it. */
const MIN_COLUMN_AFFINITY = 0.6;

// Distances are in text heights.
const MAX_SECTION_HEIGHT = 30;
const RIGHT_HALVING_DISTANCE = 25;
const LEFT_HALVING_DISTANCE = 3;

/**
 * Pairs each heading with the first value in its section: later in the same sentence, to its right
 * or below it, and before the next heading of another kind.
 */
export function matchSections<Kind extends string, Value extends SectionValue>(
  headings: readonly Label<Kind>[],
  values: readonly Value[],
): SectionMatch<Kind, Value>[] {
  const items: {span: Span; heading?: Label<Kind>; value?: Value}[] = [
    ...headings.map(heading => ({span: heading, heading})),
    ...values.map(value => ({span: value, value})),
  ];
  items.sort((first, second) => compareReadingOrder(first.span, second.span));

  return items.flatMap(({heading}, index) => {
    if (!heading) {
      return [];
    }
    const nearbyItems = items.slice(
      Math.max(0, index - SEARCH_RADIUS),
      index + SEARCH_RADIUS,
    );
    const boundaries = nearbyItems
      .flatMap(item => item.heading ?? [])
      .filter(
        ({kind, weight}) =>
          kind !== heading.kind &&
          weight >= Math.min(MIN_BOUNDARY_WEIGHT, heading.weight),
      );
    const matches = nearbyItems
      .flatMap(item => item.value ?? [])
      .map(value => ({
        heading,
        value,
        odds: heading.weight * getAffinity(heading, value, boundaries),
      }))
      .filter(match => match.odds > 0);
    return findMaxBy(matches, ({odds, value}) => odds * value.validity) ?? [];
  });
}

/** From 0 to 1: how firmly the layout ties `value` to `heading`. */
function getAffinity(
  heading: Label,
  value: Span,
  boundaries: readonly Label[],
): number {
  if (isSuffix(heading)) {
    return value.cell === heading.cell && value.end <= heading.start
      ? value.end / heading.start
      : 0;
  }
  if (
    !isBefore(heading, value) ||
    isOutOfReach(heading, value) ||
    boundaries.some(boundary => isSeparatedBy(boundary, heading, value))
  ) {
    return 0;
  }
  if (
    areLevel(heading.cell, value.cell) &&
    (heading.isCaption || heading.cell === value.cell)
  ) {
    return 1;
  }
  const distance = getRowDistance(heading.cell, value.cell);
  if (distance > MAX_SECTION_HEIGHT) {
    return 0;
  }
  const isColumnHeading = boundaries.some(other =>
    areSideBySide(heading, other),
  );
  const columnAffinity = getColumnAffinity(heading, value);
  return (
    (heading.isCaption ? CAPTION_DECAY : SENTENCE_DECAY) ** distance *
    (isColumnHeading
      ? MIN_COLUMN_AFFINITY + (1 - MIN_COLUMN_AFFINITY) * columnAffinity
      : columnAffinity)
  );
}

function getColumnAffinity({cell}: Label, value: Span): number {
  const gap = Math.max(0, getHorizontalGap(cell, value.cell)) / cell.height;
  const halvingDistance =
    value.cell.left > cell.left
      ? RIGHT_HALVING_DISTANCE
      : LEFT_HALVING_DISTANCE;
  return 1 / (1 + gap / halvingDistance);
}

/** Only a caption applies to another column. A word in a sentence or in a page title does not. */
function isOutOfReach({cell, isCaption}: Label, value: Span): boolean {
  const isTitle =
    cell.rowIndex < TITLE_ROW_COUNT &&
    cell.height > TITLE_HEIGHT_RATIO * value.cell.height;
  return (
    (isTitle || (!isCaption && !areLevel(cell, value.cell))) &&
    getHorizontalGap(cell, value.cell) > cell.height
  );
}
