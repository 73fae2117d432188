import {groupBy} from '@/shared/lib/array';
import type {BoundingBox} from '@/shared/services/textRecognizer';
import type {Cell} from './page';

/** A range of the text of a cell. `end` is exclusive. */
export interface Span {
  cell: Cell;
  start: number;
  end: number;
}

export interface ValueSpan<Value> extends Span {
  value: Value;
}

/** A horizontal range of the deskewed page. */
export interface Extent {
  left: number;
  right: number;
}

export function getSpanText({cell, start, end}: Span): string {
  return cell.text.slice(start, end);
}

/** An estimate that takes all characters to be equally wide. */
export function getSpanExtent({cell, start, end}: Span): Extent {
  const characterWidth = (cell.right - cell.left) / cell.text.length;
  return {
    left: cell.left + start * characterWidth,
    right: cell.left + end * characterWidth,
  };
}

export function getSpanBox({cell, start, end}: Span): BoundingBox | undefined {
  const {box, text} = cell;
  return (
    box && {
      ...box,
      x: box.x + (box.width * start) / text.length,
      width: (box.width * (end - start)) / text.length,
    }
  );
}

/** Negative if the extents overlap. */
export function getHorizontalGap(first: Extent, second: Extent): number {
  return (
    Math.max(first.left, second.left) - Math.min(first.right, second.right)
  );
}

export function doSpansOverlap(first: Span, second: Span): boolean {
  return (
    first.cell === second.cell &&
    first.start < second.end &&
    second.start < first.end
  );
}

export function compareReadingOrder(first: Span, second: Span): number {
  return (
    first.cell.rowIndex - second.cell.rowIndex ||
    first.cell.left - second.cell.left ||
    first.start - second.start
  );
}

/** Returns a constant-time lookup of the spans in a cell. */
export function indexByCell<Item extends Span>(
  spans: readonly Item[],
): (cell: Cell) => Item[] {
  const spansByCell = groupBy(spans, span => span.cell);
  return cell => spansByCell.get(cell) ?? [];
}

export function excludeOverlapping<Item extends Span>(
  spans: readonly Item[],
  excludedSpans: readonly Span[],
): Item[] {
  const getExcludedSpans = indexByCell(excludedSpans);
  return spans.filter(
    span =>
      !getExcludedSpans(span.cell).some(other => doSpansOverlap(span, other)),
  );
}
