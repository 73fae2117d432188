import {findMaxBy} from '@/shared/lib/array';
import {findLeadingCaption} from '../labels/labeledPage';
import type {Cell} from '../layout/page';
import {
  type Extent,
  getHorizontalGap,
  getSpanExtent,
  type Span,
} from '../layout/span';
import type {StatementLabelKind, StatementPage} from './statementVocabulary';

/** A column of the table of jobs. At most one has the kind `fee`. */
export interface Column extends Extent {
  kind: StatementLabelKind;
}

/** Any of these holds the fee, if the table has no better column for it. */
const FEE_KINDS: StatementLabelKind[] = [
  'fee',
  'net',
  'grossPay',
  'gross',
  'total',
  'netPay',
];
/** In order of precedence: a parking fine is a deduction. */
export const SUPPLEMENT_KINDS = ['deduction', 'extra', 'expense'] as const;
const DESCRIPTIVE_KINDS: StatementLabelKind[] = ['reference', 'reg', 'detail'];

/** A reference, an amount or a date, none of which a header has. */
const FIGURE_PATTERN = /\d{3}|\d[./]\d/;

/** Returns the columns if `row` is the header of a table of jobs. */
export function parseHeaderRow(
  page: StatementPage,
  row: readonly Cell[],
): Column[] | undefined {
  if (row.some(cell => FIGURE_PATTERN.test(cell.text))) {
    return undefined;
  }
  const headers = row.flatMap<Column & {weight: number}>(cell => {
    const labels = page.getLabels(cell);
    const captions = labels.filter(label => label.isCaption);
    const unknownKind: StatementLabelKind = cell.text.includes('£')
      ? 'fee'
      : 'other';
    const {kind = unknownKind, weight = 0} = labels[0] ?? {};
    return captions.length > 1
      ? captions.map(label => ({...label, ...getSpanExtent(label)}))
      : {...cell, kind, weight};
  });
  const hasKind = (...kinds: StatementLabelKind[]): boolean =>
    headers.some(({kind}) => kinds.includes(kind));
  // Beside a gross column and without VAT, the net column is after deductions.
  const feeKinds = FEE_KINDS.filter(
    kind => kind !== 'net' || hasKind('vat') || !hasKind('gross'),
  );
  const feeKind = feeKinds.find(kind => hasKind(kind));
  const feeHeader = findMaxBy(
    headers.filter(({kind}) => kind === feeKind),
    ({weight}) => weight,
  );
  const isPaySummary = hasKind('grossPay') && !hasKind('reference', 'reg');
  if (!feeHeader || isPaySummary || !hasKind(...DESCRIPTIVE_KINDS)) {
    return undefined;
  }
  return headers.map(header => {
    const otherKind = FEE_KINDS.includes(header.kind) ? 'total' : header.kind;
    return {
      left: header.left,
      right: header.right,
      kind: header === feeHeader ? getTableKind(page, row) : otherKind,
    };
  });
}

export function findColumnKind(
  columns: readonly Column[],
  span: Span,
): StatementLabelKind | undefined {
  return findMaxBy(
    columns,
    column => -getHorizontalGap(column, getSpanExtent(span)),
  )?.kind;
}

/** A table lists fees, unless its title is a word such as "Expenses". */
function getTableKind(
  page: StatementPage,
  [firstHeader]: readonly Cell[],
): StatementLabelKind {
  const [title, ...otherCells] =
    page.rows[(firstHeader?.rowIndex ?? 0) - 1] ?? [];
  const label =
    title && otherCells.length === 0
      ? findLeadingCaption(page, title)
      : undefined;
  return SUPPLEMENT_KINDS.find(kind => kind === label?.kind) ?? 'fee';
}
