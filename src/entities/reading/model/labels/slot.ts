import {joinAlternatives} from '../formats/pattern';
import type {Cell} from '../layout/page';
import type {Span} from '../layout/span';

/** A span that may start with the value of a label. */
export interface Slot extends Span {
  /** From 0 to 1: how firmly the layout ties it to the label. */
  affinity: number;
}

/** What may separate a label from its value. */
const FILLER = joinAlternatives(
  String.raw`\([^)\d]{0,30}\)`, // a note in brackets
  String.raw`\)(?!\d)`, // a closing bracket that is not a misread J
  String.raw`[^A-Za-z\d£$§)\]]`, // punctuation that resembles no character of a value
  '(?:is|was|will be)(?![a-z])',
);
const FILLER_PATTERN = new RegExp(`^${FILLER}*`);

/** Returns the rest of `cell`, from the first character after `index` that can start a value. */
export function createSlot(cell: Cell, index: number, affinity: number): Slot {
  const filler = FILLER_PATTERN.exec(cell.text.slice(index))?.[0] ?? '';
  return {cell, start: index + filler.length, end: cell.text.length, affinity};
}
