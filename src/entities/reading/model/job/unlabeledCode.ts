import {joinAlternatives} from '../formats/pattern';
import {findSubstrings} from '../formats/textMatch';
import {findOwnCaption} from '../labels/labeledPage';
import {excludeOverlapping, type Span, type ValueSpan} from '../layout/span';
import type {JobPage} from './jobVocabulary';

const JOB_NUMBER = joinAlternatives(
  String.raw`[A-Z]{1,4}[-/]?\d[\d/-]{2,8}\d`, // J1001, SL/26443/01
  String.raw`[1-9]\d{5,7}(?:-\d)?`, // 462556-4
);
/** Not part of a longer word, an amount or a phone number. */
const JOB_NUMBER_PATTERN = new RegExp(
  String.raw`(?<![\w£/*-]|\d )${JOB_NUMBER}(?![\w/*-]|[ .,]\d)`,
  'g',
);

/** Finds the code without a known label that is most like a job number: the first to fill a cell, or else the first. */
export function findUnlabeledJobNumber(
  page: JobPage,
  usedSpans: readonly Span[],
): ValueSpan<string> | undefined {
  const codes = excludeOverlapping(
    page.cells.flatMap(cell =>
      findSubstrings(cell.text, JOB_NUMBER_PATTERN).map(match => ({
        ...match,
        cell,
      })),
    ),
    usedSpans,
  );
  return (
    codes.find(({cell, value}) => value === cell.text) ??
    codes.find(({cell}) => !findOwnCaption(page, cell))
  );
}
