import {PDFDocument} from 'pdf-lib';
import {AbortError} from '@/shared/lib/abort';
import {buildParagraph} from '@/shared/pdf/blocks/text';
import {PRINT_TIMEOUT_MS} from '@/shared/pdf/print/printBatch';
import type {PrintTask} from '@/shared/pdf/print/printTask';
import {exportReport} from '../../dev/node/exportReport';
import {
  buildTestReport,
  listCachedFiles,
  type TestLogbook,
} from '../support/pdfExport';
import {openTestLogbook} from '../support/testDevice';

let logbook: TestLogbook;

beforeEach(async () => {
  logbook = await openTestLogbook();
});

afterEach(() => jest.useRealTimers());

function exportPages(pageCount: number, taskOverrides: Partial<PrintTask>) {
  return exportReport(
    logbook,
    () => buildTestReport(new Array(pageCount).fill(buildParagraph('Text'))),
    taskOverrides,
  );
}

/** Prints `pageCount` blank pages, whatever the HTML. */
function createFakePrinter(pageCount: number) {
  return {
    printHtml: jest.fn(async () => {
      const document = await PDFDocument.create();
      for (let index = 0; index < pageCount; index++) {
        document.addPage();
      }
      const path = logbook.fileStore.createTemporaryPath('pdf');
      await logbook.services.fileSystem.writeBytes(path, await document.save());
      return path;
    }),
  };
}

test('an abort stops the printing and leaves no file', async () => {
  const controller = new AbortController();
  const pdfPrinter = createFakePrinter(40);

  const result = exportPages(120, {
    pdfPrinter,
    signal: controller.signal,
    onProgress: ({pageNumber}) => pageNumber === 50 && controller.abort(),
  });

  await expect(result).rejects.toThrow(AbortError);
  expect(pdfPrinter.printHtml).toHaveBeenCalledTimes(1);
  expect(listCachedFiles(logbook)).toEqual([]);
});

test('an unexpected page count fails the export and leaves no file', async () => {
  const result = exportPages(2, {pdfPrinter: createFakePrinter(3)});

  await expect(result).rejects.toThrow('Expected 2 printed pages, but got 3');
  expect(listCachedFiles(logbook)).toEqual([]);
});

test('a disk that fills up fails the export and leaves no file', async () => {
  const result = exportPages(80, {
    pdfPrinter: createFakePrinter(40),
    onProgress: ({pageNumber}) =>
      logbook.conditions.setState({isDiskFull: pageNumber > 40}),
  });

  await expect(result).rejects.toThrow('ENOSPC');
  expect(listCachedFiles(logbook)).toEqual([]);
});

test('a printer that never responds times out', async () => {
  jest.useFakeTimers({doNotFake: ['queueMicrotask']});
  function printHtml() {
    queueMicrotask(() => jest.advanceTimersByTime(PRINT_TIMEOUT_MS));
    return new Promise<string>(() => undefined);
  }

  const result = exportPages(1, {pdfPrinter: {printHtml}});

  await expect(result).rejects.toThrow('took too long');
  expect(listCachedFiles(logbook)).toEqual([]);
});

test('a chapter whose page count changes after planning fails the export', async () => {
  const growingBlocks = buildParagraph('Text');

  const result = exportReport(
    logbook,
    () => buildTestReport([buildParagraph('Text'), growingBlocks]),
    {
      onProgress: () =>
        growingBlocks.push(...buildParagraph('Line\n'.repeat(100))),
    },
  );

  await expect(result).rejects.toThrow('Your log changed');
});

test('concurrent exports run one after the other', async () => {
  const pageNumbers: number[] = [];
  const task: Partial<PrintTask> = {
    pdfPrinter: createFakePrinter(2),
    onProgress: ({pageNumber}) => pageNumbers.push(pageNumber),
  };

  await Promise.all([exportPages(2, task), exportPages(2, task)]);

  expect(pageNumbers).toEqual([1, 2, 1, 2]);
});

test('a repeated export replaces the earlier file', async () => {
  await exportPages(1, {pdfPrinter: createFakePrinter(1)});

  await exportPages(1, {pdfPrinter: createFakePrinter(1)});

  expect(listCachedFiles(logbook)).toEqual(['test.pdf']);
});
