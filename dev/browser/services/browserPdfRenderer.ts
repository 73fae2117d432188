import type * as PdfJs from 'pdfjs-dist';
import {getLongEdge} from '@/shared/images/imageSize';
import {
  EncryptedPdfError,
  type PdfPageRequest,
  type PdfRenderer,
} from '@/shared/services/pdfRenderer';
import type {BrowserFileSystem} from './browserFileSystem';

/** pdf.js. Its source is downloaded now and evaluated on first use, which then works offline. */
export function createBrowserPdfRenderer(
  fileSystem: BrowserFileSystem,
): PdfRenderer {
  const moduleUrls = Promise.all([
    import('pdfjs-dist/legacy/build/pdf.min.mjs?raw').then(createModuleUrl),
    import('pdfjs-dist/legacy/build/pdf.worker.min.mjs?raw').then(
      createModuleUrl,
    ),
  ]);
  // A reload interrupts the download. Any other failure is reported on first use.
  moduleUrls.catch(() => undefined);

  async function withDocument<Result>(
    path: string,
    task: (pdf: PdfJs.PDFDocumentProxy) => Promise<Result>,
  ): Promise<Result> {
    const [libraryUrl, workerUrl] = await moduleUrls;
    const pdfJs: typeof PdfJs = await import(/* @vite-ignore */ libraryUrl);
    pdfJs.GlobalWorkerOptions.workerSrc = workerUrl;
    const loadingTask = pdfJs.getDocument({
      data: await fileSystem.readBytes(path),
    });
    try {
      return await task(await loadingTask.promise);
    } catch (error) {
      throw String(error).startsWith('PasswordException')
        ? new EncryptedPdfError()
        : error;
    } finally {
      await loadingTask.destroy();
    }
  }

  return {
    getPageCount: path => withDocument(path, async pdf => pdf.numPages),
    async renderPage(request) {
      const jpeg = await withDocument(request.path, pdf =>
        renderJpeg(pdf, request),
      );
      return fileSystem.writeTemporaryBlob(jpeg, 'page.jpg');
    },
  };
}

function createModuleUrl(source: {default: string}): string {
  return URL.createObjectURL(
    new Blob([source.default], {type: 'text/javascript'}),
  );
}

async function renderJpeg(
  pdf: PdfJs.PDFDocumentProxy,
  {pageIndex, longEdge, quality}: PdfPageRequest,
): Promise<Blob> {
  const page = await pdf.getPage(pageIndex + 1);
  const viewport = page.getViewport({
    scale: longEdge / getLongEdge(page.getViewport({scale: 1})),
  });
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(viewport.width);
  canvas.height = Math.round(viewport.height);
  await page.render({canvas, viewport}).promise;
  return new Promise((resolve, reject) =>
    canvas.toBlob(
      blob => (blob ? resolve(blob) : reject(new Error('The canvas is empty'))),
      'image/jpeg',
      quality / 100,
    ),
  );
}
