import {
  hasAmbiguousCharacter,
  normalizeCode,
  parseLeadingCode,
  repairCode,
} from '../formats/code';
import {filterLabels} from '../labels/labeledPage';
import {findLabeledValues} from '../labels/valueSlots';
import {findNextLine} from '../layout/neighbors';
import {
  doSpansOverlap,
  indexByCell,
  type Span,
  type ValueSpan,
} from '../layout/span';
import {type Evidence, FULL_LEGIBILITY} from '../ranking';
import type {JobPage} from './jobVocabulary';

export interface CodeEvidence extends Evidence<string> {
  /** The kind of its label. */
  kind: string;
}

interface CodeContext {
  /** Registrations, VINs and postcodes, which are never part of a code. */
  identifiers: readonly Span[];
  /** False for pasted text, whose characters need no repair. */
  isRecognized: boolean;
}

const AMBIGUOUS_LEGIBILITY = 0.85;

/** Finds the labeled job numbers and authorisation codes. Each code goes to its best label only. */
export function findCodes(
  page: JobPage,
  {identifiers, isRecognized}: CodeContext,
): CodeEvidence[] {
  const getIdentifiers = indexByCell(identifiers);

  function parseSlot({cell, start}: Span): ValueSpan<string> | undefined {
    const end = Math.min(
      cell.text.length,
      ...getIdentifiers(cell)
        .filter(span => span.end > start)
        .map(span => span.start),
    );
    const wrappedText =
      end === cell.text.length && /\w[-/]$/.test(cell.text)
        ? findNextLine(page, cell)?.text
        : '';
    const value = parseLeadingCode(
      cell.text.slice(start, end).trim() + (wrappedText ?? ''),
    );
    return value === null
      ? undefined
      : {cell, start, end: Math.min(end, start + value.length), value};
  }

  const codes = findLabeledValues(
    page,
    filterLabels(page, 'jobNumber', 'authCode', 'other'),
    parseSlot,
  ).map(({label, value, odds}) => ({...value, label, odds}));
  const getCodes = indexByCell(codes);

  return codes
    .filter(code => {
      const hasBetterLabel = getCodes(code.cell).some(
        other => other.start === code.start && other.odds > code.odds,
      );
      // In "Ref: JOB-1234", JOB is a part of the code.
      const isLabelInCode = getCodes(code.label.cell).some(other =>
        doSpansOverlap(other, code.label),
      );
      return code.label.kind !== 'other' && !hasBetterLabel && !isLabelInCode;
    })
    .map(({label, value: text, ...code}) => {
      const value = isRecognized ? repairCode(text) : normalizeCode(text);
      const isDoubtful =
        isRecognized && (value !== text || hasAmbiguousCharacter(value));
      return {
        ...code,
        kind: label.kind,
        value,
        legibility: isDoubtful ? AMBIGUOUS_LEGIBILITY : FULL_LEGIBILITY,
      };
    });
}
