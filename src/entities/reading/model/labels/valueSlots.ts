import {findMaxBy} from '../findMaxBy';
import {findMatches} from '../formats/textMatch';
import {
  findColumnNeighbor,
  findNextLine,
  findRowNeighbor,
  getRowDistance,
} from '../layout/neighbors';
import type {Cell} from '../layout/page';
import {getSpanExtent, type Span} from '../layout/span';
import {findLeadingCaption, type Label, type LabeledPage} from './labeledPage';

/** A span that may start with the value of a label. */
export interface Slot extends Span {
  /** From 0 to 1: how firmly the layout ties it to the label. */
  affinity: number;
}

export interface LabeledValue<Value> {
  label: Label;
  value: Value;
  odds: number;
}

/** What may separate a label from its value: punctuation, a note in brackets or a verb. */
const FILLER_PATTERN =
  /^(?:\([^)\d]{0,30}\)|\)(?!\d)|[^A-Za-z\d£$§)\]]|(?:is|was|will be)(?![a-z]))*/;
/** More words of the label: "code for the gate is 4471". */
const LABEL_TAIL_PATTERN = /^[A-Za-z /']{1,32}?(?::| is )/;
/** The second line of a wrapped header. */
const WRAPPED_HEADER_PATTERN = /^(?:no|number|code|ref|reference|id|mark)\W*$/i;
const MAX_UNKNOWN_TAIL_LENGTH = 20;
/** A value above its caption must be this much nearer to it than the next row is. */
const ABOVE_DISTANCE_RATIO = 0.75;

const UNKNOWN_TAIL_AFFINITY = 0.25;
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
  const {cell} = label;
  const inlineSlot = createSlot(cell, label.end, 1);
  if (inlineSlot.start === cell.text.length) {
    return [...listRightSlots(page, label), ...listColumnSlots(page, label)];
  }
  const remainder = cell.text.slice(inlineSlot.start);
  const nextCaption = page
    .getLabels(cell)
    .find(other => other.start >= label.end && other.isCaption);
  const tailEnd =
    label.end +
    (LABEL_TAIL_PATTERN.exec(cell.text.slice(label.end))?.[0].length ?? 0);
  const slots = [inlineSlot];
  if (
    tailEnd > inlineSlot.start &&
    tailEnd < (nextCaption?.start ?? cell.text.length)
  ) {
    slots.push(createSlot(cell, tailEnd, UNKNOWN_TAIL_AFFINITY));
  }
  if (!label.isCaption || /\d|:./.test(cell.text.slice(label.end))) {
    return slots;
  }
  if (nextCaption) {
    slots.push(...listColumnSlots(page, label));
  }
  if (remainder.length <= MAX_UNKNOWN_TAIL_LENGTH) {
    const outerSlots = [
      ...listRightSlots(page, label),
      ...listColumnSlots(page, label),
    ];
    slots.push(
      ...outerSlots.map(slot => ({
        ...slot,
        affinity: slot.affinity * UNKNOWN_TAIL_AFFINITY,
      })),
    );
  }
  return slots;
}

function listRightSlots(page: LabeledPage, label: Label): Slot[] {
  const right = findRowNeighbor(page, label.cell, 'right');
  return right && !findLeadingCaption(page, right)
    ? [createSlot(right, 0, 1)]
    : [];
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
    !hasOwnCaption(page, above)
  ) {
    slots.push(createSlot(above, 0, ABOVE_AFFINITY));
  }
  if (below && !hasOwnCaption(page, below)) {
    slots.push(
      createSlot(below, findColumnStart(below, extent.left), BELOW_AFFINITY),
    );
  }
  return slots;
}

function hasOwnCaption(page: LabeledPage, cell: Cell): boolean {
  const left = findRowNeighbor(page, cell, 'left');
  return Boolean(
    findLeadingCaption(page, cell) ??
    (left && !/\d|:./.test(left.text) && findLeadingCaption(page, left)),
  );
}

/** Returns the index of the word nearest to `left`, since a row of values may be recognized as one line. */
function findColumnStart(cell: Cell, left: number): number {
  const nearestWord = findMaxBy(
    findMatches(cell.text, /\S+/g, match => match[0]),
    word => -Math.abs(getSpanExtent({cell, ...word}).left - left),
  );
  const isMergedRow = left - cell.left > 4 * cell.height;
  return isMergedRow ? (nearestWord?.start ?? 0) : 0;
}

function createSlot(cell: Cell, index: number, affinity: number): Slot {
  const filler = FILLER_PATTERN.exec(cell.text.slice(index))?.[0] ?? '';
  return {cell, start: index + filler.length, end: cell.text.length, affinity};
}
