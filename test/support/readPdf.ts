import {execFile} from 'node:child_process';
import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';
import {
  PDFDocument,
  PDFName,
  PDFNumber,
  type PDFPage,
  PDFStream,
} from 'pdf-lib';

/** Positions are in points from the bottom left of the page. */
interface TextRun {
  text: string;
  right: number;
  baseline: number;
}

interface ExtractedText {
  pages: TextRun[][];
  outline: {title: string; pageNumber: number}[];
}

export type ParsedPdf = Awaited<ReturnType<typeof readPdf>>;

/** Rejects if pdf.js has to repair the file, because its warning then precedes the JSON. */
export async function readPdf(pdfPath: string) {
  const {stdout} = await promisify(execFile)(
    process.execPath,
    [path.join(__dirname, 'extractPdfText.mjs'), pdfPath],
    {maxBuffer: Infinity},
  );
  const extracted: ExtractedText = JSON.parse(stdout);
  const document = await PDFDocument.load(
    new Uint8Array(await readFile(pdfPath)),
  );
  const pages = extracted.pages.map((runs, pageIndex) => ({
    runs,
    text: runs.map(run => run.text).join(' '),
    size: document.getPage(pageIndex).getSize(),
    imageWidths: listImageWidths(document.getPage(pageIndex)),
  }));
  return {
    pages,
    outline: extracted.outline,
    text: pages.map(page => page.text).join(' '),
    imageWidths: pages.flatMap(page => page.imageWidths),
  };
}

/** In pixels. Identical images on one page count once. */
function listImageWidths(page: PDFPage) {
  const {XObject} = page.node.normalizedEntries();
  return XObject.keys().flatMap(name => {
    const {dict} = XObject.lookup(name, PDFStream);
    return dict.lookupMaybe(PDFName.of('Width'), PDFNumber)?.asNumber() ?? [];
  });
}
