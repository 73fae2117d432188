import {getRowDistance} from '../layout/neighbors';
import {findColumnKind} from './columns';
import type {Row} from './rows';
import type {StatementLabelKind} from './statementVocabulary';

const SUMMARY_KINDS: StatementLabelKind[] = [
  'grossPay',
  'netPay',
  'yearToDate',
  'period',
  'weekStart',
  'weekEnd',
  'taxWeek',
];
/** In text heights, from the first row of a job. */
const MAX_CONTINUATION_DISTANCE = 4;

/** Returns the rows that are about a job, each joined with the rows that it was wrapped onto. */
export function selectJobRows(rows: readonly Row[]): Row[] {
  const jobRows: Row[] = [];
  for (const row of rows.filter(other => !isSummary(other))) {
    const previous = jobRows.at(-1);
    if (previous && isContinuation(row, previous)) {
      jobRows.splice(-1, 1, joinRows(previous, row));
    } else if (row.reg !== null || row.references.length > 0) {
      jobRows.push(row);
    }
  }
  return jobRows.filter(isJobRow);
}

function isSummary({labels, cells}: Row): boolean {
  return labels.some(
    ({kind, cell, start}) =>
      SUMMARY_KINDS.includes(kind) ||
      (kind === 'total' && cell === cells[0] && start === 0),
  );
}

/** A row continues the one above if it supplies a part which that row lacks, and repeats none. */
function isContinuation(row: Row, previous: Row): boolean {
  const [cell] = row.cells;
  const [previousCell] = previous.cells;
  const parts = listParts(row);
  return (
    cell !== undefined &&
    previousCell !== undefined &&
    getRowDistance(cell, previousCell) <= MAX_CONTINUATION_DISTANCE &&
    parts.length > 0 &&
    !listParts(previous).some(part => parts.includes(part))
  );
}

function listParts({references, reg, date, amounts}: Row): string[] {
  const parts = {reference: references[0], reg, date, amount: amounts[0]};
  return Object.entries(parts).flatMap(([name, value]) => (value ? name : []));
}

function joinRows(first: Row, second: Row): Row {
  return {
    cells: [...first.cells, ...second.cells],
    columns: first.columns,
    labels: [...first.labels, ...second.labels],
    amounts: [...first.amounts, ...second.amounts],
    references: [...first.references, ...second.references],
    reg: first.reg ?? second.reg,
    date: first.date ?? second.date,
  };
}

/** A number alone, such as one in an address, is a job only in the reference column. */
function isJobRow({
  reg,
  date,
  amounts,
  cells,
  columns,
  references,
}: Row): boolean {
  const fillsReferenceColumn = cells.some(
    cell =>
      references.includes(cell.text) &&
      findColumnKind(columns, {cell, start: 0, end: cell.text.length}) ===
        'reference',
  );
  return (
    reg !== null ||
    amounts.length > 0 ||
    (date !== null && columns.length > 0) ||
    fillsReferenceColumn
  );
}
