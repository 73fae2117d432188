import {findLabeledAmounts} from '../labels/labeledAmounts';
import {filterLabels} from '../labels/labeledPage';
import {type Evidence, FULL_LEGIBILITY} from '../ranking';
import {parseHeaderRow} from './columns';
import type {StatementLabelKind, StatementPage} from './statementVocabulary';
import {excludeYearToDate} from './yearToDate';

/** With one of these, "Total" is the sum of something other than the pay. */
const PART_KINDS: StatementLabelKind[] = [
  'vat',
  'extra',
  'expense',
  'deduction',
  'detail',
];
const YEAR_TO_DATE_FACTOR = 0.01;

/** Finds the pay before deductions and VAT, and the amount that is paid out. */
export function findPayTotals(
  pages: readonly StatementPage[],
): Record<'gross' | 'net', Evidence<number>[]> {
  const isVatInvoice = pages.some(page =>
    filterLabels(page, 'vat').some(
      label => findLabeledAmounts(page, label).amounts.length > 0,
    ),
  );
  return {
    gross: pages.flatMap(page =>
      findTotals(page, ['grossPay', isVatInvoice ? 'net' : 'gross'], 0),
    ),
    net: pages.flatMap(page =>
      findTotals(page, ['netPay', isVatInvoice ? 'gross' : 'net'], -1),
    ),
  };
}

/** `totalsIndex` picks from a row of column totals, which starts with the fees and ends with the sum of all columns. */
function findTotals(
  page: StatementPage,
  kinds: StatementLabelKind[],
  totalsIndex: number,
): Evidence<number>[] {
  return filterLabels(page, 'total', ...kinds).flatMap(label => {
    const {amounts, captionKinds} = findLabeledAmounts(page, label);
    const isBareTotal = label.kind === 'total';
    const isExcluded = captionKinds.some(
      kind =>
        kind === 'yearToDate' || (isBareTotal && PART_KINDS.includes(kind)),
    );
    const periodAmount = excludeYearToDate(page, amounts).at(
      isBareTotal ? totalsIndex : 0,
    );
    const amount = periodAmount ?? amounts[0];
    if (
      !amount ||
      isExcluded ||
      parseHeaderRow(page, page.rows[label.cell.rowIndex] ?? [])
    ) {
      return [];
    }
    return {
      ...amount,
      value: amount.value.pence,
      odds: label.weight * (periodAmount ? 1 : YEAR_TO_DATE_FACTOR),
      legibility: FULL_LEGIBILITY,
    };
  });
}
