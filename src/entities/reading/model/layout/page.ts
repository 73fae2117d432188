import {sumBy} from '@/shared/lib/array';
import type {BoundingBox} from '@/shared/services/textRecognizer';
import {getMedian} from './median';
import {classifyCharacters} from './wordBoundary';

/** A run of text, positioned on the deskewed page. */
export interface Fragment {
  text: string;
  left: number;
  right: number;
  centerY: number;
  /** The height of the characters. */
  height: number;
  /** Its position in the image. Absent for pasted text. */
  box?: BoundingBox;
}

/** The adjacent fragments of one row: a table cell, a label or a line of a paragraph. */
export interface Cell extends Fragment {
  rowIndex: number;
  /** The result of `classifyCharacters` for `text`. */
  characterClasses: string;
}

export interface Page {
  /** Top to bottom, and left to right within a row. */
  rows: Cell[][];
  /** In reading order. */
  cells: Cell[];
}

/** These two bound the work per cell and per row, which keeps reading linear in the size of the page. */
export const MAX_CELL_LENGTH = 500;
const MAX_ROW_LENGTH = 40;

// Distances are in text heights.
const ROW_TOLERANCE = 0.55;
const MAX_LETTER_GAP = 0.2;
const MAX_WORD_GAP = 0.75;
const MAX_OVERLAP = 1.5;
const MAX_HEIGHT_RATIO = 1.9;

export function createPage(fragments: readonly Fragment[]): Page {
  const rows = groupIntoRows(fragments).map((row, rowIndex) =>
    joinAdjacentFragments(row).map(fragment => ({
      ...fragment,
      rowIndex,
      characterClasses: classifyCharacters(fragment.text),
    })),
  );
  return {rows, cells: rows.flat()};
}

function groupIntoRows(fragments: readonly Fragment[]): Fragment[][] {
  const medianHeight = getMedian(fragments.map(({height}) => height));
  const rows: Fragment[][] = [];
  for (const fragment of [...fragments].sort(
    (first, second) => first.centerY - second.centerY,
  )) {
    const row = rows.at(-1);
    if (row && belongsToRow(fragment, row, medianHeight)) {
      row.push(fragment);
    } else {
      rows.push([fragment]);
    }
  }
  return rows;
}

function belongsToRow(
  fragment: Fragment,
  row: readonly Fragment[],
  medianHeight: number,
): boolean {
  const rowCenterY = sumBy(row, ({centerY}) => centerY) / row.length;
  const rowHeight = sumBy(row, ({height}) => height) / row.length;
  const height = Math.max(medianHeight, Math.min(rowHeight, fragment.height));
  return (
    row.length < MAX_ROW_LENGTH &&
    fragment.centerY - rowCenterY <= ROW_TOLERANCE * height
  );
}

function joinAdjacentFragments(row: readonly Fragment[]): Fragment[] {
  const joinedFragments: Fragment[] = [];
  for (const fragment of [...row].sort(
    (first, second) => first.left - second.left,
  )) {
    const previous = joinedFragments.at(-1);
    if (previous && areAdjacent(previous, fragment)) {
      joinedFragments.splice(-1, 1, joinFragments(previous, fragment));
    } else {
      joinedFragments.push(fragment);
    }
  }
  return joinedFragments;
}

function areAdjacent(first: Fragment, second: Fragment): boolean {
  const height = Math.max(first.height, second.height);
  const gap = (second.left - first.right) / height;
  return (
    gap >= -MAX_OVERLAP &&
    gap <= MAX_WORD_GAP &&
    height <= MAX_HEIGHT_RATIO * Math.min(first.height, second.height) &&
    first.text.length + second.text.length < MAX_CELL_LENGTH
  );
}

function joinFragments(first: Fragment, second: Fragment): Fragment {
  const isSplitWord =
    second.left - first.right < MAX_LETTER_GAP * first.height &&
    /^[a-z]/.test(second.text);
  return {
    ...(first.text.length >= second.text.length ? first : second),
    text: [first.text, second.text].join(isSplitWord ? '' : ' '),
    left: first.left,
    right: Math.max(first.right, second.right),
    box: first.box && second.box && joinBoxes(first.box, second.box),
  };
}

function joinBoxes(first: BoundingBox, second: BoundingBox): BoundingBox {
  const x = Math.min(first.x, second.x);
  const y = Math.min(first.y, second.y);
  return {
    x,
    y,
    width: Math.max(first.x + first.width, second.x + second.width) - x,
    height: Math.max(first.y + first.height, second.y + second.height) - y,
  };
}
