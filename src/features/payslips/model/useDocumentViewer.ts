import {useEffect, useState} from 'react';
import type {Payslip} from '@/entities/payslip/model/payslip';
import {PDF_PAGE_FORMAT} from '@/shared/files/documents';
import {useFileStore} from '@/shared/files/fileStore';
import {UserFacingError} from '@/shared/lib/errors';
import {useServices} from '@/shared/services/services';
import {type Action, useAction} from '@/shared/ui/useAction';

export interface DocumentViewer {
  /** The FileStore paths of the pages. Empty while the viewer is closed. */
  pagePaths: string[];
  open: Action;
  close(): void;
}

/** Shows a payslip's pages. A PDF that could not be read goes to the share sheet, for another app. */
export function useDocumentViewer({
  filePath,
  readOutcome,
}: Payslip): DocumentViewer {
  const {fileSystem, pdfRenderer, shareSheet} = useServices();
  const fileStore = useFileStore();
  const [pagePaths, setPagePaths] = useState<string[]>([]);
  const path = fileStore.getAbsolutePath(filePath);

  // Removes rendered pages. A payslip's own image is referenced by its row, so it stays.
  useEffect(
    () => () =>
      pagePaths.forEach(pagePath => fileStore.discardReservedFile(pagePath)),
    [fileStore, pagePaths],
  );

  async function renderPages(): Promise<string[]> {
    const pageCount = await pdfRenderer.getPageCount(path);
    const renderedPaths: string[] = [];
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
      const pagePath = await fileStore.reservePath('jpg');
      const imagePath = await pdfRenderer.renderPage({
        path,
        pageIndex,
        ...PDF_PAGE_FORMAT,
      });
      await fileSystem.moveFile(imagePath, fileStore.getAbsolutePath(pagePath));
      renderedPaths.push(pagePath);
    }
    return renderedPaths;
  }

  async function sharePdf(): Promise<void> {
    const copyPath = fileStore.getTemporaryPath('Payslip.pdf');
    await fileSystem.removePath(copyPath);
    await fileSystem.copyFile(path, copyPath);
    await shareSheet.shareFile(copyPath, 'application/pdf');
  }

  async function openDocument(): Promise<void> {
    if ((await fileSystem.getFileSize(path)) === null) {
      throw new UserFacingError(
        'The document is no longer on this phone. A backup may still hold it.',
      );
    }
    if (!filePath.endsWith('.pdf')) {
      setPagePaths([filePath]);
    } else if (readOutcome === 'recognized') {
      setPagePaths(await renderPages());
    } else {
      await sharePdf();
    }
  }

  return {
    pagePaths,
    open: useAction(openDocument, 'The document could not be opened.'),
    close: () => setPagePaths([]),
  };
}
