import {findMaxBy} from '@/shared/lib/array';
import type {PlainDate} from '@/shared/lib/plainDate';
import {parseLeadingCode} from '../formats/code';
import {findDates} from '../formats/date';
import {repairCode} from '../formats/repairCode';
import {findMatches} from '../formats/textMatch';
import {findPostcodes, findRegistrations} from '../job/identifiers';
import {getQuality} from '../job/occurrence';
import {getUnlabeledOdds} from '../job/registrationOdds';
import {createSearchTexts} from '../job/searchText';
import type {AmountSpan} from '../labels/amountPage';
import {filterLabels, type Label} from '../labels/labeledPage';
import {findLabeledValues} from '../labels/valueSlots';
import type {Cell} from '../layout/page';
import {excludeOverlapping, indexByCell, type Span} from '../layout/span';
import {type Column, findColumnKind, parseHeaderRow} from './columns';
import type {StatementLabelKind, StatementPage} from './statementVocabulary';

/** What one printed row of a statement contains. */
export interface Row {
  cells: Cell[];
  /** Those of the last table header above it. Empty if there is none. */
  columns: Column[];
  labels: Label<StatementLabelKind>[];
  amounts: AmountSpan[];
  references: string[];
  reg: string | null;
  date: PlainDate | null;
}

const MIN_REGISTRATION_ODDS = 0.3;
/** A word, with the letters of a prefix that is printed apart from its number. */
const TOKEN_PATTERN = /(?:^[A-Z]{1,3} (?=\d{4}))?[^\s,;:(#|]+/g;
/** Outside the reference column, a shorter number is more likely a mileage or a model. */
const REFERENCE_PATTERN = /^(?:\D*\d){4}/;

/** Matches up to the first letter of a code that starts its cell, such as `J104` or `Job J104`. */
const LEADING_PREFIX_PATTERN = /^(?:job\W*)?[A-Z]$/i;

/** `initialColumns` apply until the first header, for a table that continues from the page before. */
export function parseRows(
  page: StatementPage,
  initialColumns: Column[],
  statementDate: PlainDate,
): Row[] {
  const searchTexts = createSearchTexts(page);
  const postcodes = findPostcodes(searchTexts).filter(
    postcode => getQuality(postcode) === 1,
  );
  const getRegs = indexByCell(
    excludeOverlapping(
      findRegistrations(searchTexts, statementDate),
      postcodes,
    ),
  );
  const otherValues = findLabeledValues(
    page,
    filterLabels(page, 'other'),
    slot => ({...slot, end: slot.start + 1}),
  );
  const getNonReferences = indexByCell([
    ...postcodes,
    ...otherValues.map(({value}) => value),
  ]);

  let columns = initialColumns;
  return page.rows.map(cells => {
    columns = parseHeaderRow(page, cells) ?? columns;
    const amounts = cells.flatMap(page.getAmounts);
    const dates = cells.flatMap(cell =>
      findDates(cell.text, statementDate)
        .filter(({start}) => !/[\w/-]/.test(cell.text.charAt(start - 1)))
        .map(date => ({...date, cell})),
    );
    const reg = findMaxBy(
      cells
        .flatMap(getRegs)
        .filter(
          occurrence =>
            getUnlabeledOdds(occurrence) >= MIN_REGISTRATION_ODDS ||
            (findColumnKind(columns, occurrence) === 'reg' &&
              occurrence.start === 0),
        ),
      getUnlabeledOdds,
    );
    const usedSpans = [
      ...amounts,
      ...dates,
      ...(reg ? [reg] : []),
      ...cells.flatMap(getNonReferences),
    ];
    return {
      cells,
      columns,
      labels: cells.flatMap(page.getLabels),
      amounts,
      references: listReferences(cells, columns, usedSpans),
      reg: reg?.value ?? null,
      date: dates[0]?.value ?? null,
    };
  });
}

function listReferences(
  cells: readonly Cell[],
  columns: readonly Column[],
  usedSpans: readonly Span[],
): string[] {
  const codes = cells.flatMap(cell =>
    findMatches(cell.text, TOKEN_PATTERN, match =>
      parseLeadingCode(match[0]),
    ).map(code => ({
      ...code,
      cell,
      value: repairCode(code.value),
    })),
  );
  return excludeOverlapping(codes, usedSpans)
    .filter(
      code =>
        REFERENCE_PATTERN.test(code.value) ||
        LEADING_PREFIX_PATTERN.test(code.cell.text.slice(0, code.start + 1)) ||
        findColumnKind(columns, code) === 'reference',
    )
    .map(({value}) => value);
}
