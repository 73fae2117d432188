import {formatDateTime} from '@/shared/lib/londonTime';
import {joinNonEmpty} from '@/shared/lib/text';
import {renderLine} from '../blocks/lines';
import {getEqualColumnWidth} from '../blocks/row';
import type {PdfDocument, RenderContext} from '../document';
import {type Markup, markup} from '../markup';
import type {Page} from '../paginate';
import {wrapText} from '../textLayout';
import {CONTENT_TOP, TEXT_STYLES} from '../theme';
import {STYLESHEET} from './stylesheet';

/** Allows no network or file request. */
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'; script-src 'unsafe-inline'";

/**
 * Loads the fonts without waiting for layout, because both phones print on the load event.
 * Then condenses any line that a system font drew wider than its estimate.
 */
const PAGE_SCRIPT = markup`
  document.fonts.forEach(font => font.load());
  addEventListener('load', () => {
    for (const line of document.querySelectorAll('.shrink-to-fit')) {
      line.style.transformOrigin = 'left';
      line.style.transform = 'scaleX(' + line.clientWidth / line.scrollWidth + ')';
    }
  });`;

interface PageFrame {
  document: Pick<PdfDocument, 'author' | 'createdAt' | 'watermark'>;
  chapterTitle: string;
  pageNumber: number;
  pageCount: number;
}

/** Each page carries its own header, footer and watermark, because iOS repeats no fixed element. */
export function renderPage(
  page: Page,
  {document, chapterTitle, pageNumber, pageCount}: PageFrame,
  context: RenderContext,
): Markup {
  const {author, createdAt, watermark} = document;
  const credit = joinNonEmpty(
    [`Exported from Platebook on ${formatDateTime(createdAt)}`, watermark],
    ' · ',
  );
  const blocks = page.map(
    ({block, top}) =>
      markup`<div class="block" style="top: ${CONTENT_TOP + top}px; height: ${block.height}px">${block.render(context)}</div>`,
  );
  return markup`
    <div class="page">
      <div class="block header">${[chapterTitle, author].map(renderHeaderText)}</div>
      ${blocks}
      <div class="block footer">
        ${renderLine(credit, 'label')}${renderLine(`Page ${pageNumber} of ${pageCount}`, 'label')}
      </div>
      <div class="watermark">${watermark ?? ''}</div>
    </div>`;
}

export function renderHtml(pages: readonly Markup[]): string {
  return markup`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8">
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
        <style>${STYLESHEET}</style>
      </head>
      <body>${pages}<script>${PAGE_SCRIPT}</script></body>
    </html>`.toString();
}

/** The header repeats text from the body, so it alone is shortened to one line. */
function renderHeaderText(text: string): Markup {
  const [firstLine = '', ...otherLines] = wrapText(
    text,
    TEXT_STYLES.label,
    getEqualColumnWidth(2),
  );
  return renderLine(
    otherLines.length > 0 ? `${firstLine}…` : firstLine,
    'label',
  );
}
