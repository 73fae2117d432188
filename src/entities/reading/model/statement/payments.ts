import type {AmountSpan} from '../labels/amountPage';
import {compareReadingOrder} from '../layout/span';
import {findColumnKind, SUPPLEMENT_KINDS} from './columns';
import type {Row} from './rows';
import type {StatementLabelKind} from './statementVocabulary';

/** An `extra` is waiting time, an inspection or a cancellation fee. An `expense` is a refunded cost. */
export type PaymentKind = 'fee' | 'extra' | 'expense' | 'deduction';

export interface Payment {
  kind: PaymentKind;
  /** Never negative. Null if it could not be read. */
  amountPence: number | null;
}

/** Lists what a job's row pays: one payment for each amount, except for mileages, VAT and row totals. */
export function listPayments(row: Row): Payment[] {
  const payments = row.amounts.flatMap((amount, index): Payment | [] => {
    const kind =
      row.columns.length > 0
        ? getKindFromColumn(row, amount)
        : getKindFromCaption(row, amount, row.amounts[index - 1]);
    return kind && (amount.value.pence > 0 || kind === 'fee')
      ? {
          kind: amount.value.isNegative ? 'deduction' : kind,
          amountPence: amount.value.pence,
        }
      : [];
  });
  const rowKind = getDescribedKind(row);
  const hasFeeColumn =
    row.columns.length === 0 || row.columns.some(({kind}) => kind === 'fee');
  const hasOwnAmount = payments.some(
    ({kind}) => rowKind !== 'fee' || kind === 'fee' || kind === 'deduction',
  );
  return hasFeeColumn && !hasOwnAmount
    ? [{kind: rowKind, amountPence: null}, ...payments]
    : payments;
}

function getKindFromColumn(
  row: Row,
  amount: AmountSpan,
): PaymentKind | undefined {
  const columnKind = findColumnKind(row.columns, amount);
  return columnKind === 'fee'
    ? getDescribedKind(row)
    : findSupplementKind([columnKind]);
}

/** Without a table, the first amount is the fee unless the words before it say otherwise. */
function getKindFromCaption(
  {labels}: Row,
  amount: AmountSpan,
  previousAmount: AmountSpan | undefined,
): PaymentKind | undefined {
  const kinds = labels
    .filter(
      label =>
        compareReadingOrder(label, amount) < 0 &&
        (!previousAmount || compareReadingOrder(previousAmount, label) < 0),
    )
    .map(({kind}) => kind);
  return (
    findSupplementKind(kinds) ??
    (!previousAmount || kinds.includes('fee') ? 'fee' : undefined)
  );
}

/** Returns what the words before the row's first amount say that it is for. */
function getDescribedKind({labels, amounts: [firstAmount]}: Row): PaymentKind {
  const kinds = labels
    .filter(
      label => !firstAmount || compareReadingOrder(label, firstAmount) < 0,
    )
    .map(({kind}) => kind);
  return findSupplementKind(kinds) ?? 'fee';
}

function findSupplementKind(
  kinds: readonly (StatementLabelKind | undefined)[],
): PaymentKind | undefined {
  return SUPPLEMENT_KINDS.find(kind => kinds.includes(kind));
}
