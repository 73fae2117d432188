import {findMaxBy} from '@/shared/lib/array';
import {findSubstrings} from '../formats/textMatch';
import {
  findColumnNeighbor,
  findNextLine,
  getRowDistance,
} from '../layout/neighbors';
import type {Cell} from '../layout/page';
import {getSpanExtent} from '../layout/span';
import {
  findOwnCaption,
  getLabelExtent,
  type Label,
  type LabeledPage,
} from './labeledPage';
import {createSlot, type Slot} from './slot';

/** The second line of a wrapped header. */
const WRAPPED_HEADER_PATTERN = /^(?:no|number|code|ref|reference|id|mark)\W*$/i;
/** In text heights. A cell that starts this far left of its header holds several columns. */
const MIN_MERGED_ROW_OFFSET = 4;
/** A value above its caption must be this much nearer to it than the next row is. */
const ABOVE_DISTANCE_RATIO = 0.75;
const BELOW_AFFINITY = 0.7;
const ABOVE_AFFINITY = 0.2;

/** Lists the slots above and below a caption, or the next line of a label's sentence. */
export function listColumnSlots(page: LabeledPage, label: Label): Slot[] {
  const {cell} = label;
  if (!label.isCaption) {
    const nextLine = findNextLine(page, cell);
    return nextLine ? [createSlot(nextLine, 0, 1)] : [];
  }
  const extent = getLabelExtent(page, label);
  const above = findColumnNeighbor(page, cell, 'above', extent);
  let below = findColumnNeighbor(page, cell, 'below', extent);
  if (below && WRAPPED_HEADER_PATTERN.test(below.text)) {
    below = findColumnNeighbor(page, below, 'below', extent);
  }
  const belowDistance = below ? getRowDistance(cell, below) : Infinity;
  const slots: Slot[] = [];
  if (
    above &&
    !cell.text.endsWith(':') &&
    getRowDistance(cell, above) < ABOVE_DISTANCE_RATIO * belowDistance &&
    !findOwnCaption(page, above)
  ) {
    slots.push(createSlot(above, 0, ABOVE_AFFINITY));
  }
  if (below && !findOwnCaption(page, below)) {
    slots.push(
      createSlot(below, findColumnStart(below, extent.left), BELOW_AFFINITY),
    );
  }
  return slots;
}

/** Returns the index of the word nearest to `left`, since a row of values may be recognized as one line. */
function findColumnStart(cell: Cell, left: number): number {
  const nearestWord = findMaxBy(
    findSubstrings(cell.text, /\S+/g),
    word => -Math.abs(getSpanExtent({cell, ...word}).left - left),
  );
  const isMergedRow = left - cell.left > MIN_MERGED_ROW_OFFSET * cell.height;
  return isMergedRow ? (nearestWord?.start ?? 0) : 0;
}
