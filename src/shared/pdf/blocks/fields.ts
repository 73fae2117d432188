import {chunkArray} from '@/shared/lib/array';
import type {Block} from '../document';
import {markup} from '../markup';
import {CONTENT_WIDTH, type TextStyleName} from '../theme';
import {buildLines} from './lines';
import {
  buildRow,
  type Column,
  getEqualColumnWidth,
  measureColumns,
  renderColumns,
} from './row';

const PANEL_PADDING = 12;

export type Field = readonly [label: string, value: string];

/** Rows of labelled values. A field with an empty value is omitted. */
export function buildFields(
  fields: readonly Field[],
  columnCount: number,
): Block[] {
  const width = getEqualColumnWidth(columnCount);
  const columns = fields
    .filter(hasValue)
    .map(field => buildFieldColumn(field, 'body', width));
  return chunkArray(columns, columnCount).flatMap(rowColumns =>
    buildRow(rowColumns, {marginTop: 8}),
  );
}

/** A tinted panel of a few short, large values. A field with an empty value is omitted. */
export function buildKeyFigures(fields: readonly Field[]): Block {
  const figures = fields.filter(hasValue);
  const width = getEqualColumnWidth(
    figures.length,
    CONTENT_WIDTH - 2 * PANEL_PADDING,
  );
  const columns = figures.map(field =>
    buildFieldColumn(field, 'figure', width),
  );
  return {
    height: measureColumns(columns) + 2 * PANEL_PADDING,
    marginTop: 14,
    render: context =>
      markup`<div class="row panel" style="padding: ${PANEL_PADDING}px">${renderColumns(columns, context)}</div>`,
  };
}

function hasValue([, value]: Field): boolean {
  return value !== '';
}

function buildFieldColumn(
  [label, value]: Field,
  valueStyleName: TextStyleName,
  width: number,
): Column {
  return {
    width,
    lines: [
      ...buildLines(label, 'label', width),
      ...buildLines(value, valueStyleName, width),
    ],
  };
}
