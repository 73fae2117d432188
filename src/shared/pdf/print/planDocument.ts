import {throwIfAborted} from '@/shared/lib/abort';
import type {Bookmark, PdfDocument} from '../document';
import {paginateBlocks} from '../paginate';

export interface ResolvedBookmark extends Bookmark {
  pageNumber: number;
}

/** What printing needs to know in advance. It retains no blocks. */
export interface DocumentPlan {
  document: PdfDocument;
  pageCount: number;
  chapterPageCounts: number[];
  bookmarksById: Map<string, ResolvedBookmark>;
}

export async function planDocument(
  document: PdfDocument,
  signal: AbortSignal,
): Promise<DocumentPlan> {
  const chapterPageCounts: number[] = [];
  const bookmarksById = new Map<string, ResolvedBookmark>();
  let pageNumber = 0;

  for (const chapter of document.chapters) {
    throwIfAborted(signal);
    const pages = paginateBlocks(await chapter.loadBlocks());
    chapterPageCounts.push(pages.length);
    for (const page of pages) {
      pageNumber += 1;
      for (const {block} of page) {
        if (block.bookmark) {
          bookmarksById.set(block.bookmark.id, {...block.bookmark, pageNumber});
        }
      }
    }
  }
  return {document, pageCount: pageNumber, chapterPageCounts, bookmarksById};
}

export function getBookmarkPageNumber(
  {bookmarksById}: DocumentPlan,
  bookmarkId: string,
): number {
  const bookmark = bookmarksById.get(bookmarkId);
  if (!bookmark) {
    throw new Error(`No block has a bookmark with id "${bookmarkId}"`);
  }
  return bookmark.pageNumber;
}
