import {findMaxBy} from '@/shared/lib/array';
import type {Cell, Page} from './page';
import {type Extent, getHorizontalGap} from './span';

// Distances are in text heights.
const MAX_ROW_OFFSET = 0.85;
const MAX_COLUMN_DISTANCE = 5;
const MAX_LINE_PITCH = 2.2;
const ALIGNMENT_TOLERANCE = 1.5;
/** How many units of horizontal distance one unit of vertical offset costs. */
const ROW_OFFSET_COST = 12;
const MAX_SKIPPED_ROW_COUNT = 4;

/** Returns the nearest cell on one side. Single characters are skipped, since most are specks or table rules. */
export function findRowNeighbor(
  page: Page,
  cell: Cell,
  side: 'left' | 'right',
): Cell | undefined {
  const neighbors = page.rows
    .slice(Math.max(0, cell.rowIndex - 1), cell.rowIndex + 2)
    .flat()
    .filter(
      other =>
        (side === 'right' ? other.left > cell.left : other.left < cell.left) &&
        other.text.length > 1 &&
        getHorizontalGap(cell, other) > -cell.height &&
        areLevel(cell, other),
    );
  return findMaxBy(
    neighbors,
    other =>
      -getHorizontalGap(cell, other) -
      ROW_OFFSET_COST * Math.abs(other.centerY - cell.centerY),
  );
}

/** Returns the nearest cell above or below that overlaps `extent`. */
export function findColumnNeighbor(
  page: Page,
  cell: Cell,
  side: 'above' | 'below',
  extent: Extent = cell,
): Cell | undefined {
  const step = side === 'below' ? 1 : -1;
  for (let offset = 1; offset <= MAX_SKIPPED_ROW_COUNT; offset++) {
    const neighbor = findMaxBy(
      page.rows[cell.rowIndex + step * offset] ?? [],
      other => -getHorizontalGap(extent, other),
    );
    if (neighbor && getHorizontalGap(extent, neighbor) < 0) {
      return getRowDistance(cell, neighbor) <= MAX_COLUMN_DISTANCE
        ? neighbor
        : undefined;
    }
  }
  return undefined;
}

/** Returns the cell that continues `cell` if its text was wrapped. */
export function findNextLine(page: Page, cell: Cell): Cell | undefined {
  const below = findColumnNeighbor(page, cell, 'below');
  return below && getRowDistance(cell, below) <= MAX_LINE_PITCH
    ? below
    : undefined;
}

export function areLevel(first: Cell, second: Cell): boolean {
  return (
    first.rowIndex === second.rowIndex ||
    getRowDistance(first, second) <= MAX_ROW_OFFSET
  );
}

/** Whether the cells share a left edge, a center or a right edge. */
export function areAligned(first: Cell, second: Cell): boolean {
  const leftOffset = first.left - second.left;
  const rightOffset = first.right - second.right;
  return [leftOffset, rightOffset, leftOffset + rightOffset].some(
    offset => Math.abs(offset) <= ALIGNMENT_TOLERANCE * first.height,
  );
}

/** The vertical distance between the centers, in text heights. */
export function getRowDistance(first: Cell, second: Cell): number {
  return (
    Math.abs(first.centerY - second.centerY) /
    Math.max(first.height, second.height)
  );
}
