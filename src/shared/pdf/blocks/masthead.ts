import type {Block} from '../document';
import {markup} from '../markup';
import {COLUMN_GAP, CONTENT_WIDTH} from '../theme';
import {buildLines} from './lines';
import {type Column, measureColumns, renderColumns} from './row';

interface Masthead {
  /** The kind of document, printed above the title. */
  overline: string;
  title: string;
  subtitle: string;
  /** Drawn at the right edge. */
  aside?: Column;
}

export function buildMasthead({
  overline,
  title,
  subtitle,
  aside = {width: 0, lines: []},
}: Masthead): Block {
  const width = CONTENT_WIDTH - COLUMN_GAP - aside.width;
  const lines = [
    ...buildLines(overline, 'heading', width),
    ...buildLines(title, 'title', width),
    ...buildLines(subtitle, 'subtitle', width),
  ];
  const columns = [{width, lines}, aside];
  return {
    height: measureColumns(columns),
    render: context =>
      markup`<div class="row" style="align-items: center">${renderColumns(columns, context)}</div>`,
  };
}
