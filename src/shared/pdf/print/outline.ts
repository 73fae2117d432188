import {PDFHexString} from 'pdf-lib';
import {formatReference, type PdfObject} from './copyPages';
import type {ResolvedBookmark} from './planDocument';

/** The flat list of bookmarks that a PDF reader shows. Links in the HTML do not survive batching. */
export function buildOutlineObjects(
  bookmarks: readonly ResolvedBookmark[],
  pageObjectNumbers: readonly number[],
  outlineNumber: number,
  allocateObjectNumber: () => number,
): PdfObject[] {
  const items = bookmarks.map(bookmark => ({
    ...bookmark,
    objectNumber: allocateObjectNumber(),
  }));

  function formatLink(key: string, itemIndex: number): string {
    const item = items[itemIndex];
    return item ? `/${key} ${formatReference(item.objectNumber)}` : '';
  }

  const pageReferences = pageObjectNumbers.map(formatReference);
  return [
    {
      objectNumber: outlineNumber,
      source: `<</Type /Outlines /Count ${items.length} ${formatLink('First', 0)} ${formatLink('Last', items.length - 1)}>>`,
    },
    ...items.map(({objectNumber, title, pageNumber}, itemIndex) => {
      const entries = [
        `/Title ${PDFHexString.fromText(title)}`,
        `/Parent ${formatReference(outlineNumber)}`,
        `/Dest [${pageReferences[pageNumber - 1]} /Fit]`,
        formatLink('Prev', itemIndex - 1),
        formatLink('Next', itemIndex + 1),
      ];
      return {objectNumber, source: `<<${entries.join(' ')}>>`};
    }),
  ];
}
