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
import {DOUBTFUL_LEGIBILITY, type Evidence, FULL_LEGIBILITY} from '../ranking';
import type {JobPage} from './jobVocabulary';

type Codes = Record<'jobNumber' | 'authCode', Evidence<string>[]>;

interface CodeContext {
  /** Registrations, VINs and postcodes, which are never part of a code. */
  identifiers: readonly Span[];
  /** False for pasted text, whose characters need no repair. */
  isRecognized: boolean;
}

/** The first unlabeled cell of this form may be the job number. */
const JOB_NUMBER_PATTERN =
  /^(?:[A-Z]{1,4}[-/]?\d[\d/-]{3,9}|[1-9]\d{5,7}(?:-\d)?)$/;
const UNLABELED_ODDS = 0.6;

/** Finds the job numbers and authorisation codes. Each code goes to its best label only. */
export function findCodes(
  page: JobPage,
  {identifiers, isRecognized}: CodeContext,
): Codes {
  const captions = page.labels.filter(({cell, end}) => cell.text[end] === ':');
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

  const codes = findLabeledValues(
    page,
    filterLabels(page, 'jobNumber', 'authCode', 'other'),
    parseSlot,
  ).map(({label, value, odds}) => ({...value, label, odds}));
  const getCodes = indexByCell(codes);

  function listEvidence(kind: keyof Codes): Evidence<string>[] {
    return codes
      .filter(({label, cell, start, odds}) => {
        const hasBetterLabel = getCodes(cell).some(
          other => other.start === start && other.odds > odds,
        );
        // In "Ref: JOB-1234", JOB is a part of the code.
        const isLabelInCode = getCodes(label.cell).some(other =>
          doSpansOverlap(other, label),
        );
        return label.kind === kind && !hasBetterLabel && !isLabelInCode;
      })
      .map(code => createEvidence(code, code.odds, isRecognized));
  }

  const jobNumber = listEvidence('jobNumber');
  const cell = page.cells.find(
    other =>
      JOB_NUMBER_PATTERN.test(other.text) && getCodes(other).length === 0,
  );
  if (cell && jobNumber.every(({odds}) => odds < UNLABELED_ODDS)) {
    jobNumber.push(
      createEvidence(
        {cell, start: 0, end: cell.text.length, value: cell.text},
        UNLABELED_ODDS,
        isRecognized,
      ),
    );
  }
  return {jobNumber, authCode: listEvidence('authCode')};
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
    isRecognized && (value !== code.value || hasAmbiguousCharacter(value));
  return {
    ...code,
    value,
    odds,
    legibility: isDoubtful ? DOUBTFUL_LEGIBILITY : FULL_LEGIBILITY,
  };
}
