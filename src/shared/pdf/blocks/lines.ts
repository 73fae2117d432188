import {sumBy} from '@/shared/lib/array';
import type {RenderContext} from '../document';
import {type Markup, markup} from '../markup';
import {needsFallbackFont, wrapText} from '../textLayout';
import {TEXT_STYLES, type TextStyleName} from '../theme';

/** One line of a column. The printer never wraps it. */
export interface Line {
  height: number;
  render(context: RenderContext): Markup;
}

export function buildLines(
  text: string,
  styleName: TextStyleName,
  maxWidth: number,
): Line[] {
  const style = TEXT_STYLES[styleName];
  return wrapText(text, style, maxWidth).map(lineText => ({
    height: style.lineHeight,
    render: () => renderLine(lineText, styleName),
  }));
}

export function buildPageNumberLine(bookmarkId: string): Line {
  return {
    height: TEXT_STYLES.body.lineHeight,
    render: context =>
      renderLine(String(context.getPageNumber(bookmarkId)), 'body'),
  };
}

export function measureLines(lines: readonly Line[]): number {
  return sumBy(lines, line => line.height);
}

export function renderLine(text: string, styleName: TextStyleName): Markup {
  const fitClassName = needsFallbackFont(text) ? 'shrink-to-fit' : '';
  return markup`<div class="${styleName} ${fitClassName}">${text}</div>`;
}
