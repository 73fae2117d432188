import type {Block, RenderContext} from '../document';
import {type Markup, markup} from '../markup';
import {COLUMN_GAP, CONTENT_WIDTH} from '../theme';
import {type Line, measureLines} from './lines';

/** A longer row is cut into several blocks, so that it can continue on the next page. */
const MAX_LINES_PER_BLOCK = 6;

export type Alignment = 'left' | 'right';

export interface Column {
  width: number;
  lines: readonly Line[];
  align?: Alignment;
}

export interface RowStyle {
  marginTop?: number;
  /** Above and below the lines. */
  padding?: number;
  /** A line under the row. */
  rule?: 'light' | 'heavy';
}

export function getEqualColumnWidth(
  columnCount: number,
  rowWidth = CONTENT_WIDTH,
): number {
  return (rowWidth - COLUMN_GAP * (columnCount - 1)) / columnCount;
}

/** Lays `columns` side by side. A row without lines has no blocks. */
export function buildRow(
  columns: readonly Column[],
  {marginTop = 0, padding = 0, rule}: RowStyle,
): Block[] {
  const lineCount = Math.max(0, ...columns.map(({lines}) => lines.length));
  const blockCount = Math.ceil(lineCount / MAX_LINES_PER_BLOCK);

  return Array.from({length: blockCount}, (_, blockIndex) => {
    const isFirst = blockIndex === 0;
    const isLast = blockIndex === blockCount - 1;
    const startIndex = blockIndex * MAX_LINES_PER_BLOCK;
    const slices = columns.map(column => ({
      ...column,
      lines: column.lines.slice(startIndex, startIndex + MAX_LINES_PER_BLOCK),
    }));
    const paddingTop = isFirst ? padding : 0;
    const ruleClassName = isLast && rule ? `rule-${rule}` : '';
    return {
      height: paddingTop + measureColumns(slices) + (isLast ? padding : 0),
      marginTop: isFirst ? marginTop : 0,
      render: context =>
        markup`<div class="row ${ruleClassName}" style="padding-top: ${paddingTop}px">${renderColumns(slices, context)}</div>`,
    };
  });
}

export function measureColumns(columns: readonly Column[]): number {
  return Math.max(...columns.map(({lines}) => measureLines(lines)));
}

/** Renders the children of an element with the `row` class. */
export function renderColumns(
  columns: readonly Column[],
  context: RenderContext,
): Markup[] {
  return columns.map(
    ({width, align = 'left', lines}) =>
      markup`<div style="width: ${width}px; text-align: ${align}">${lines.map(line => line.render(context))}</div>`,
  );
}
