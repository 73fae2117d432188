import {findNextLine, findRowNeighbor} from '../layout/neighbors';
import {getHorizontalGap, type Span} from '../layout/span';
import {listColumnSlots} from './columnSlots';
import {
  containsValue,
  findLeadingCaption,
  type Label,
  type LabeledPage,
} from './labeledPage';
import {createSlot, type Slot} from './slot';

interface LabeledValue<Value> {
  label: Label;
  value: Value;
  odds: number;
}

/** More words of the label: "code for the gate is 4471". */
const LABEL_TAIL_PATTERN = /^[A-Za-z /']{1,32}?(?::|is ?(?=[A-Z\d]))/;
const MAX_UNKNOWN_TAIL_LENGTH = 20;
/** In text heights. Past this gap, a figure below a label is likelier than the cell to its right. */
const MAX_PAIR_GAP = 10;
/** For a value after words that the vocabulary lacks, which may change the label's meaning. */
const UNKNOWN_TAIL_AFFINITY = 0.3;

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
  if (!isCaption || containsValue(cell.text.slice(end))) {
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
