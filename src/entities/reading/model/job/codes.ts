import {
  mayContinueCode,
  normalizeCode,
  parseLeadingCode,
} from '../formats/code';
import {hasAmbiguousCharacter, repairCode} from '../formats/repairCode';
import {filterLabels, type Label} from '../labels/labeledPage';
import {findLabeledValues} from '../labels/valueSlots';
import {findNextLine} from '../layout/neighbors';
import {
  doSpansOverlap,
  indexByCell,
  type Span,
  type ValueSpan,
} from '../layout/span';
import {DOUBTFUL_LEGIBILITY, type Evidence, FULL_LEGIBILITY} from '../ranking';
import type {JobPage} from './jobVocabulary';
import {findUnlabeledJobNumber} from './unlabeledCode';

type Codes = Record<'jobNumber' | 'authCode', Evidence<string>[]>;

interface CodeContext {
  /** Registrations, VINs and postcodes, which are never part of a code. */
  identifiers: readonly Span[];
  /** False for pasted text, whose characters need no repair. */
  isRecognized: boolean;
}

interface LabeledCode extends ValueSpan<string> {
  label: Label;
  odds: number;
}

const UNLABELED_ODDS = 0.6;

/** Finds the job numbers and authorisation codes. */
export function findCodes(
  page: JobPage,
  {identifiers, isRecognized}: CodeContext,
): Codes {
  const labeledCodes = findLabeledCodes(page, identifiers);
  const codes = keepBestLabels(labeledCodes);
  const listEvidence = (kind: keyof Codes): Evidence<string>[] =>
    codes
      .filter(({label}) => label.kind === kind)
      .map(code => createEvidence(code, code.odds, isRecognized));

  const jobNumber = listEvidence('jobNumber');
  const unlabeledCode =
    jobNumber.every(({odds}) => odds < UNLABELED_ODDS) &&
    findUnlabeledJobNumber(page, [...identifiers, ...labeledCodes]);
  if (unlabeledCode) {
    jobNumber.push(createEvidence(unlabeledCode, UNLABELED_ODDS, isRecognized));
  }
  return {jobNumber, authCode: listEvidence('authCode')};
}

/** Includes the codes of other fields, such as a stock number. A code ends at an identifier or the next caption. */
function findLabeledCodes(
  page: JobPage,
  identifiers: readonly Span[],
): LabeledCode[] {
  const captions = page.labels.filter(({cell, end}) =>
    /^(?::|\.\.)/.test(cell.text.slice(end)),
  );
  const getTerminators = indexByCell([...identifiers, ...captions]);

  function parseSlot({cell, start}: Span): ValueSpan<string> | undefined {
    const end = Math.min(
      cell.text.length,
      ...getTerminators(cell)
        .filter(span => span.end > start)
        .map(span => span.start),
    );
    const isWrapped = end === cell.text.length && /\w[-/]$/.test(cell.text);
    const continuation = isWrapped ? findNextLine(page, cell)?.text : '';
    const value = parseLeadingCode(
      cell.text.slice(start, end).trim() + (continuation ?? ''),
    );
    return value === null
      ? undefined
      : {cell, start, end: Math.min(end, start + value.length), value};
  }

  return findLabeledValues(
    page,
    filterLabels(page, 'jobNumber', 'authCode', 'other'),
    parseSlot,
  ).map(({label, value, odds}) => ({...value, label, odds}));
}

/** Gives each code to its best label only. */
function keepBestLabels(codes: readonly LabeledCode[]): LabeledCode[] {
  const getCodes = indexByCell(codes);
  return codes.filter(({label, cell, start, odds}) => {
    const hasBetterLabel = getCodes(cell).some(
      other => other.start === start && other.odds > odds,
    );
    // In "Ref: JOB-1234", JOB is a part of the code.
    const isLabelInCode = getCodes(label.cell).some(other =>
      doSpansOverlap(other, label),
    );
    return !hasBetterLabel && !isLabelInCode;
  });
}

function createEvidence(
  code: ValueSpan<string>,
  odds: number,
  isRecognized: boolean,
): Evidence<string> {
  const value = isRecognized
    ? repairCode(code.value)
    : normalizeCode(code.value);
  const isDoubtful =
    isRecognized &&
    (value !== code.value ||
      hasAmbiguousCharacter(value) ||
      mayContinueCode(code.cell.text.slice(code.end)));
  return {
    ...code,
    value,
    odds,
    legibility: isDoubtful ? DOUBTFUL_LEGIBILITY : FULL_LEGIBILITY,
  };
}
