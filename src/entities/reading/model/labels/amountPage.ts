import {type Amount, findAmounts} from '../formats/amount';
import type {Cell, Page} from '../layout/page';
import {indexByCell, type ValueSpan} from '../layout/span';
import {type LabeledPage, labelPage} from './labeledPage';
import type {Vocabulary} from './vocabulary';

export type AmountSpan = ValueSpan<Amount>;

export interface AmountPage<Kind extends string> extends LabeledPage<Kind> {
  /** In reading order. */
  amounts: AmountSpan[];
  getAmounts(cell: Cell): AmountSpan[];
}

export function findPageAmounts(page: Page): AmountSpan[] {
  return page.cells.flatMap(cell =>
    findAmounts(cell.text).map(match => ({...match, cell})),
  );
}

export function createAmountPage<Kind extends string>(
  page: Page,
  vocabulary: Vocabulary<Kind>,
): AmountPage<Kind> {
  const amounts = findPageAmounts(page);
  return {
    ...labelPage(page, vocabulary),
    amounts,
    getAmounts: indexByCell(amounts),
  };
}
