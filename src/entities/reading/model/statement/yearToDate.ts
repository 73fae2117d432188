import type {AmountSpan} from '../labels/amountPage';
import type {Label} from '../labels/labeledPage';
import {findRowNeighbor} from '../layout/neighbors';
import {getSpanExtent} from '../layout/span';
import type {StatementPage} from './statementVocabulary';

const MAX_SECTION_ROW_COUNT = 12;
/** A box ends at a row that is this much further from the one above than its first row is from its heading. */
const BOX_END_PITCH_RATIO = 1.3;

/** Removes those of a label's amounts that are in a year-to-date column or box. */
export function excludeYearToDate(
  page: StatementPage,
  amounts: readonly AmountSpan[],
): AmountSpan[] {
  return amounts.filter(amount => {
    const heading = findPeriodHeading(page, amount);
    return (
      heading?.kind !== 'yearToDate' ||
      (amounts.length === 1 && isPastBox(page, heading, amount))
    );
  });
}

function findPeriodHeading(
  page: StatementPage,
  amount: AmountSpan,
): Label | undefined {
  const {rowIndex} = amount.cell;
  return page.rows
    .slice(Math.max(0, rowIndex - MAX_SECTION_ROW_COUNT), rowIndex + 1)
    .flat()
    .flatMap(page.getLabels)
    .filter(
      label =>
        (label.kind === 'yearToDate' || label.kind === 'thisPeriod') &&
        isHeadingOf(page, label, amount),
    )
    .at(-1);
}

/** A heading covers the amounts after it in its row, or else the width up to the next cell of its row. */
function isHeadingOf(
  page: StatementPage,
  label: Label,
  amount: AmountSpan,
): boolean {
  const {left, right} = getSpanExtent(amount);
  if (label.cell.rowIndex === amount.cell.rowIndex) {
    return label.start === 0 && label.cell.left < left;
  }
  const nextCell = findRowNeighbor(page, label.cell, 'right');
  const hasOwnAmount = [label.cell, nextCell].some(
    cell => cell && page.getAmounts(cell).length > 0,
  );
  return (
    !hasOwnAmount &&
    getSpanExtent(label).left < right &&
    left < (nextCell?.left ?? Infinity)
  );
}

function isPastBox(
  page: StatementPage,
  heading: Label,
  amount: AmountSpan,
): boolean {
  const centers = page.rows
    .slice(heading.cell.rowIndex, amount.cell.rowIndex + 1)
    .map(row => row[0]?.centerY ?? 0);
  const [firstPitch = 0, ...pitches] = centers
    .slice(1)
    .map((center, index) => center - (centers[index] ?? 0));
  return pitches.some(pitch => pitch > BOX_END_PITCH_RATIO * firstPitch);
}
