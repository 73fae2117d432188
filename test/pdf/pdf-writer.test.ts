import {readFileSync} from 'node:fs';
import {PDFDocument, PDFName} from 'pdf-lib';
import {openPdfWriter} from '@/shared/pdf/print/pdfWriter';
import {NOW} from '../support/builders';
import {type ParsedPdf, readPdf} from '../support/readPdf';
import {openTestLogbook} from '../support/testDevice';

const PAGE_SIZE = {width: 300, height: 400};

/** Unlike Chromium's output, it has object streams and a page that inherits its attributes. */
async function createBatch(text: string) {
  const document = await PDFDocument.create();
  const page = document.addPage([PAGE_SIZE.width, PAGE_SIZE.height]);
  page.drawText(text);
  for (const key of [PDFName.MediaBox, PDFName.Resources]) {
    document.catalog.Pages().set(key, page.node.get(key)!);
    page.node.delete(key);
  }
  return PDFDocument.load(await document.save());
}

let path: string;
let pdf: ParsedPdf;

beforeAll(async () => {
  const {fileStore, services} = await openTestLogbook();
  path = fileStore.createTemporaryPath('pdf');
  const writer = await openPdfWriter(services.fileSystem, path);
  await writer.appendPages(await createBatch('First'));
  await writer.appendPages(await createBatch('Second'));
  await writer.finishFile({title: 'Title', author: 'Author', createdAt: NOW}, [
    {id: 'second', title: 'Łódź (2) \\', pageNumber: 2},
  ]);
  pdf = await readPdf(path);
});

test('batches are concatenated in order', () => {
  expect(pdf.pages.map(page => page.text)).toEqual(['First', 'Second']);
});

test('a page keeps the attributes that it inherited', () => {
  expect(pdf.pages[1]!.size).toEqual(PAGE_SIZE);
});

test('a bookmark title may contain PDF syntax and non-ASCII letters', () => {
  expect(pdf.outline).toEqual([{title: 'Łódź (2) \\', pageNumber: 2}]);
});

test('each cross-reference entry has the offset of its object', () => {
  const source = readFileSync(path, 'latin1');
  const objectOffsets = [...source.matchAll(/^(\d+) 0 obj$/gm)]
    .sort((first, second) => Number(first[1]) - Number(second[1]))
    .map(match => match.index);
  const tableOffsets = source.match(/^\d{10}(?= 00000 n $)/gm)!.map(Number);

  expect(tableOffsets).toEqual(objectOffsets);
});
