import {sumBy} from '@/shared/lib/array';
import type {Block} from '../document';
import {COLUMN_GAP, CONTENT_WIDTH, type TextStyleName} from '../theme';
import {buildLines, buildPageNumberLine, type Line} from './lines';
import {type Alignment, buildRow, type RowStyle} from './row';

const CELL_PADDING = 5;

interface TableColumn {
  title: string;
  /** The column's share of the table's width. */
  weight: number;
  align?: Alignment;
}

/** Text, text above a smaller detail, or the page number of a bookmark. */
type Cell = string | {text: string; detail: string} | {bookmarkId: string};

interface Table {
  columns: readonly TableColumn[];
  rows: readonly (readonly Cell[])[];
  totalRow?: readonly string[];
}

/** The header repeats on each page. A table without rows has no blocks. */
export function buildTable({columns, rows, totalRow = []}: Table): Block[] {
  if (rows.length === 0) {
    return [];
  }
  const widthPerWeight =
    (CONTENT_WIDTH - COLUMN_GAP * (columns.length - 1)) /
    sumBy(columns, column => column.weight);

  function buildTableRow(
    cells: readonly Cell[],
    styleName: TextStyleName,
    rule?: RowStyle['rule'],
  ): Block[] {
    const rowColumns = columns.map(({weight, align}, columnIndex) => {
      const width = weight * widthPerWeight;
      const lines = buildCellLines(cells[columnIndex] ?? '', styleName, width);
      return {width, align, lines};
    });
    return buildRow(rowColumns, {padding: CELL_PADDING, rule});
  }

  const titles = columns.map(column => column.title);
  const headerBlocks = buildTableRow(titles, 'label', 'light');
  const bodyBlocks = rows.flatMap(cells =>
    buildTableRow(cells, 'body', 'light'),
  );
  const totalBlocks = buildTableRow(totalRow, 'strong');
  const lastIndex = bodyBlocks.length - 1;

  return [
    ...headerBlocks.map(block => ({...block, keepWithNext: true})),
    ...bodyBlocks.map((block, index) => ({
      ...block,
      continuationBlocks: headerBlocks,
      // A page break never isolates the first row, the last row or the total.
      keepWithNext:
        index === lastIndex
          ? totalBlocks.length > 0
          : index === 0 || index === lastIndex - 1,
    })),
    ...totalBlocks,
  ];
}

function buildCellLines(
  cell: Cell,
  styleName: TextStyleName,
  width: number,
): Line[] {
  if (typeof cell === 'string') {
    return buildLines(cell, styleName, width);
  }
  if ('bookmarkId' in cell) {
    return [buildPageNumberLine(cell.bookmarkId)];
  }
  return [
    ...buildLines(cell.text, styleName, width),
    ...buildLines(cell.detail, 'label', width),
  ];
}
