import {useEffect, useState} from 'react';
import {detectDocumentKind, PDF_PAGE_FORMAT} from '@/shared/files/documents';
import {UserFacingError} from '@/shared/lib/errors';
import {EncryptedPdfError} from '@/shared/services/pdfRenderer';
import {useServices} from '@/shared/services/services';
import {type Action, useAction} from '@/shared/ui/useAction';
import type {Scanner} from './useScanner';

interface PdfPage {
  path: string;
  pageIndex: number;
  pageCount: number;
}

interface DocumentSource {
  /** Null unless the scanner is showing a page of a PDF. */
  page: PdfPage | null;
  pickDocument: Action;
  /** Wraps from the last page to the first. */
  scanNextPage: Action<[page: PdfPage]>;
}

/** Gives the scanner a picked file: an image, or one page of a PDF at a time. */
export function useDocumentSource(scanner: Scanner): DocumentSource {
  const {filePicker, fileSystem, pdfRenderer} = useServices();
  const [rendered, setRendered] = useState<{
    page: PdfPage;
    imagePath: string;
  }>();
  const pdfPath = rendered?.page.path;

  useEffect(
    () => () => {
      if (pdfPath) {
        fileSystem.removePath(pdfPath);
      }
    },
    [fileSystem, pdfPath],
  );

  async function scanPage(page: PdfPage): Promise<void> {
    const imagePath = await pdfRenderer.renderPage({
      ...page,
      ...PDF_PAGE_FORMAT,
    });
    setRendered({page, imagePath});
    scanner.scanImage(imagePath);
  }

  async function pickDocument(): Promise<void> {
    const document = await filePicker.pickDocument('pdfOrImage');
    if (!document) {
      return;
    }
    const {path} = document;
    try {
      if ((await detectDocumentKind(fileSystem, document)) === 'image') {
        scanner.scanImage(path);
      } else {
        const pageCount = await pdfRenderer
          .getPageCount(path)
          .catch(throwUnreadablePdf);
        await scanPage({path, pageIndex: 0, pageCount});
      }
    } catch (error) {
      await fileSystem.removePath(path);
      throw error;
    }
  }

  return {
    page: rendered?.imagePath === scanner.imagePath ? rendered.page : null,
    pickDocument: useAction(pickDocument, 'The file could not be opened.'),
    scanNextPage: useAction(
      (page: PdfPage) =>
        scanPage({...page, pageIndex: (page.pageIndex + 1) % page.pageCount}),
      'The page could not be opened.',
    ),
  };
}

function throwUnreadablePdf(error: unknown): never {
  const cause =
    error instanceof EncryptedPdfError
      ? 'is locked with a password'
      : 'could not be opened';
  throw new UserFacingError(
    `That PDF ${cause}. Take a screenshot of it and pick that instead.`,
  );
}
