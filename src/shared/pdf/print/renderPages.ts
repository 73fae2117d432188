import {throwIfAborted} from '@/shared/lib/abort';
import {UserFacingError} from '@/shared/lib/errors';
import type {DocumentImage, ImageSettings} from '../document';
import type {Markup} from '../markup';
import {type Page, paginateBlocks} from '../paginate';
import {loadImageUri} from './images';
import {type DocumentPlan, getBookmarkPageNumber} from './planDocument';
import type {PrintTask} from './printTask';
import {renderPage} from './renderHtml';

interface RenderedPage {
  content: Markup;
  missingImages: DocumentImage[];
}

/** Passes each page to `consumePage` in order. Only one page's images are loaded at a time. */
export async function renderPages(
  plan: DocumentPlan,
  imageSettings: ImageSettings | null,
  task: PrintTask,
  consumePage: (page: RenderedPage) => Promise<void>,
): Promise<void> {
  const {document, pageCount, chapterPageCounts} = plan;
  let pageNumber = 0;

  for (const [chapterIndex, chapter] of document.chapters.entries()) {
    const pages = paginateBlocks(await chapter.loadBlocks());
    if (pages.length !== chapterPageCounts[chapterIndex]) {
      throw new UserFacingError(
        'Your log changed while the PDF was being made. Please try again.',
      );
    }
    for (const page of pages) {
      throwIfAborted(task.signal);
      pageNumber += 1;
      task.onProgress({pageNumber, pageCount});
      const imageUris = await loadImageUris(page, imageSettings, task);
      await consumePage({
        content: renderPage(
          page,
          {document, chapterTitle: chapter.title, pageNumber, pageCount},
          {
            getPageNumber: id => getBookmarkPageNumber(plan, id),
            getImageUri: image => imageUris.get(image) ?? null,
          },
        ),
        missingImages: [...imageUris.keys()].filter(
          image => imageUris.get(image) === null,
        ),
      });
    }
  }
}

/** Sequential, because a phone decodes each image at full size. */
async function loadImageUris(
  page: Page,
  imageSettings: ImageSettings | null,
  task: PrintTask,
): Promise<Map<DocumentImage, string | null>> {
  const imageUris = new Map<DocumentImage, string | null>();
  for (const image of page.flatMap(({block}) => block.images ?? [])) {
    imageUris.set(image, await loadImageUri(image.path, imageSettings, task));
  }
  return imageUris;
}
