// Usage: node renderPdf.mjs PDF_PATH [PAGE_INDEX LONG_EDGE QUALITY]
// Writes the page as a JPEG to stdout, or the page count if no page is given. It runs in its own
// process, because Jest cannot load pdfjs-dist, which is an ES module.
import {fileURLToPath} from 'node:url';
import {getDocument, VerbosityLevel} from 'pdfjs-dist/legacy/build/pdf.mjs';

const [pageIndex, longEdge, quality] = process.argv.slice(3).map(Number);
const pdf = await getDocument({
  url: process.argv[2],
  standardFontDataUrl: fileURLToPath(
    new URL('standard_fonts/', import.meta.resolve('pdfjs-dist/package.json')),
  ),
  verbosity: VerbosityLevel.ERRORS,
}).promise;

if (pageIndex === undefined) {
  process.stdout.write(String(pdf.numPages));
} else {
  const page = await pdf.getPage(pageIndex + 1);
  const {width, height} = page.getViewport({scale: 1});
  const viewport = page.getViewport({
    scale: longEdge / Math.max(width, height),
  });
  const {canvas} = pdf.canvasFactory.create(
    Math.round(viewport.width),
    Math.round(viewport.height),
  );
  await page.render({canvas, viewport}).promise;
  process.stdout.write(await canvas.encode('jpeg', quality));
}
