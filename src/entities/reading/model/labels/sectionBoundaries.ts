import {areLevel} from '../layout/neighbors';
import {getHorizontalGap, getSpanExtent, type Span} from '../layout/span';
import type {Label} from './labeledPage';

/** Where the column of a heading ends, as a share of the distance to the next heading in its row. */
const COLUMN_SPLIT = 0.55;

/** A heading in brackets describes what comes before it: "LS1 4AP (collection)". */
export function isSuffix({cell, start, end}: Label): boolean {
  return (
    cell.text[start - 1] === '(' &&
    cell.text[end] === ')' &&
    /\d/.test(cell.text.slice(0, start))
  );
}

export function isBefore(first: Span, second: Span): boolean {
  if (first.cell === second.cell) {
    return first.start < second.start;
  }
  return areLevel(first.cell, second.cell)
    ? first.cell.left < second.cell.left
    : first.cell.centerY < second.cell.centerY;
}

/** Whether `value` is in the section of `boundary` rather than that of `heading`. */
export function isSeparatedBy(
  boundary: Label,
  heading: Label,
  value: Span,
): boolean {
  if (areSideBySide(heading, boundary) && !areLevel(heading.cell, value.cell)) {
    const [left, right] = isBefore(heading, boundary)
      ? [heading, boundary]
      : [boundary, heading];
    return (isInRightColumn(value, left, right) ? right : left) === boundary;
  }
  const isInLine =
    boundary.cell === value.cell ||
    boundary.cell === heading.cell ||
    (boundary.isCaption &&
      (areLevel(boundary.cell, heading.cell) ||
        getHorizontalGap(boundary.cell, heading.cell) < 0));
  return (
    isInLine &&
    !isSuffix(boundary) &&
    isBefore(heading, boundary) &&
    isBefore(boundary, value)
  );
}

export function areSideBySide(first: Label, second: Label): boolean {
  return (
    first.isCaption && second.isCaption && areLevel(first.cell, second.cell)
  );
}

function isInRightColumn(value: Span, left: Span, right: Span): boolean {
  const leftEdge = getSpanExtent(left).left;
  const rightEdge = getSpanExtent(right).left;
  const spansBothColumns = value.cell.right > rightEdge;
  const position = spansBothColumns
    ? getSpanExtent(value).left
    : value.cell.left;
  return position > leftEdge + COLUMN_SPLIT * (rightEdge - leftEdge);
}
