import {findMaxBy} from '@/shared/lib/array';
import {findMatches} from '../formats/textMatch';
import {
  findColumnNeighbor,
  findNextLine,
  findRowNeighbor,
  getRowDistance,
} from '../layout/neighbors';
import type {Cell} from '../layout/page';
import {getHorizontalGap, getSpanExtent, type Span} from '../layout/span';
import {
  findLeadingCaption,
  findOwnCaption,
  type Label,
  type LabeledPage,
} from './labeledPage';

/** A span that may start with the value of a label. */
interface Slot extends Span {
  /** From 0 to 1: how firmly the layout ties it to the label. */
  affinity: number;
}

interface LabeledValue<Value> {
  label: Label;
  value: Value;
  odds: number;
}

/** What may separate a label from its value: punctuation, a note in brackets or a verb. */
const FILLER_PATTERN =
  /^(?:\([^)\d]{0,30}\)|\)(?!\d)|[^A-Za-z\d£$§)\]]|(?:is|was|will be)(?![a-z]))*/;
/** More words of the label: "code for the gate is 4471". */
const LABEL_TAIL_PATTERN = /^[A-Za-z /']{1,32}?(?::|is ?(?=[A-Z\d]))/;
/** The second line of a wrapped header. */
const WRAPPED_HEADER_PATTERN = /^(?:no|number|code|ref|reference|id|mark)\W*$/i;
const MAX_UNKNOWN_TAIL_LENGTH = 20;
/** In text heights. Past this gap, a figure below a label is likelier than the cell to its right. */
const MAX_PAIR_GAP = 10;
/** In text heights. A cell that starts this far left of its header holds several columns. */
const MIN_MERGED_ROW_OFFSET = 4;
/** A value above its caption must be this much nearer to it than the next row is. */
const ABOVE_DISTANCE_RATIO = 0.75;

const UNKNOWN_TAIL_AFFINITY = 0.3;
const BELOW_AFFINITY = 0.7;
const ABOVE_AFFINITY = 0.2;

/** Pairs each label with the first of its slots from which `parseSlot` gets a value. */
export function findLabeledValues<Value>(
  page: LabeledPage,
  labels: readonly Label[],
  parseSlot: (slot: Span) => Value | undefined,
): LabeledValue<Value>[] {
  return labels.flatMap(label => {
    for (const slot of listSlots(page, label)) {
      const value = parseSlot(slot);
      if (value !== undefined) {
        return {label, value, odds: label.weight * slot.affinity};
      }
    }
    return [];
  });
}

/** Lists where the value of `label` may be, likeliest first: after it, to its right, then in its column. */
function listSlots(page: LabeledPage, label: Label): Slot[] {
  const {cell, end, isCaption} = label;
  const inlineSlot = createSlot(cell, end, 1);
  if (inlineSlot.start === cell.text.length) {
    return listOuterSlots(page, label);
  }
  const nextCaption = page
    .getLabels(cell)
    .find(other => other.start >= end && other.isCaption);
  const slots = [inlineSlot, ...listTailSlots(page, label, nextCaption)];
  if (!isCaption || /\d|:./.test(cell.text.slice(end))) {
    return slots;
  }
  if (nextCaption) {
    slots.push(...listColumnSlots(page, label));
  }
  if (cell.text.length - inlineSlot.start <= MAX_UNKNOWN_TAIL_LENGTH) {
    slots.push(
      ...listOuterSlots(page, label).map(slot => ({
        ...slot,
        affinity: slot.affinity * UNKNOWN_TAIL_AFFINITY,
      })),
    );
  }
  return slots;
}

/** The slot after more words of the label, which may run onto the next line. */
function listTailSlots(
  page: LabeledPage,
  {cell, end}: Label,
  nextCaption: Label | undefined,
): Slot[] {
  const nextLine = nextCaption ? undefined : findNextLine(page, cell);
  const tail = LABEL_TAIL_PATTERN.exec(
    cell.text.slice(end, nextCaption?.start) + (nextLine?.text ?? ''),
  );
  if (!tail) {
    return [];
  }
  const index = end + tail[0].length;
  return nextLine && index >= cell.text.length && !cell.text.endsWith(':')
    ? [createSlot(nextLine, index - cell.text.length, UNKNOWN_TAIL_AFFINITY)]
    : [createSlot(cell, index, UNKNOWN_TAIL_AFFINITY)];
}

function listOuterSlots(page: LabeledPage, label: Label): Slot[] {
  const right = findRowNeighbor(page, label.cell, 'right');
  const columnSlots = listColumnSlots(page, label);
  if (!right || findLeadingCaption(page, right)) {
    return columnSlots;
  }
  const isOtherColumn =
    getHorizontalGap(label.cell, right) > MAX_PAIR_GAP * label.cell.height &&
    columnSlots.some(({cell}) => /^\S*\d/.test(cell.text));
  const rightSlot = createSlot(right, 0, 1);
  return isOtherColumn
    ? [...columnSlots, rightSlot]
    : [rightSlot, ...columnSlots];
}

function listColumnSlots(page: LabeledPage, label: Label): Slot[] {
  const {cell} = label;
  if (!label.isCaption) {
    const nextLine = findNextLine(page, cell);
    return nextLine ? [createSlot(nextLine, 0, 1)] : [];
  }
  const extent = page.getLabels(cell).length > 1 ? getSpanExtent(label) : cell;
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
    findMatches(cell.text, /\S+/g, match => match[0]),
    word => -Math.abs(getSpanExtent({cell, ...word}).left - left),
  );
  const isMergedRow = left - cell.left > MIN_MERGED_ROW_OFFSET * cell.height;
  return isMergedRow ? (nearestWord?.start ?? 0) : 0;
}

function createSlot(cell: Cell, index: number, affinity: number): Slot {
  const filler = FILLER_PATTERN.exec(cell.text.slice(index))?.[0] ?? '';
  return {cell, start: index + filler.length, end: cell.text.length, affinity};
}
