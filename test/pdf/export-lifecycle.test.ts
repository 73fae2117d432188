import {PDFDocument, PDFName} from 'pdf-lib';
import {AbortError} from '@/shared/lib/abort';
import {buildParagraph} from '@/shared/pdf/blocks/text';
import {MAX_PDF_BYTE_COUNT} from '@/shared/pdf/limits';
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

async function createBlankPdf(pageCount: number, paddingByteCount = 0) {
  const document = await PDFDocument.create();
  const {context} = document;
  const padding = context.register(
    context.stream(new Uint8Array(paddingByteCount)),
  );
  for (let index = 0; index < pageCount; index++) {
    document.addPage().node.set(PDFName.Contents, padding);
  }
  return document.save();
}

/** Prints `pageCount` blank pages, whatever the HTML. */
function createFakePrinter(pageCount: number) {
  return {
    printHtml: jest.fn(async () => {
      const path = logbook.fileStore.createTemporaryPath('pdf');
      await logbook.services.fileSystem.writeBytes(
        path,
        await createBlankPdf(pageCount),
      );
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

test('an abort after the last batch leaves no file', async () => {
  const controller = new AbortController();
  const {fileSystem} = logbook.services;
  async function appendBytes(path: string, bytes: Uint8Array) {
    await fileSystem.appendBytes(path, bytes);
    if (Buffer.from(bytes).includes('%%EOF')) {
      controller.abort();
    }
  }

  const result = exportPages(1, {
    pdfPrinter: createFakePrinter(1),
    fileSystem: {...fileSystem, appendBytes},
    signal: controller.signal,
  });

  await expect(result).rejects.toThrow(AbortError);
  expect(listCachedFiles(logbook)).toEqual([]);
});

test('an export stops at the batch that exceeds 1 GB and leaves no file', async () => {
  const maxBatchCount = 10;
  const batchBytes = await createBlankPdf(
    40,
    MAX_PDF_BYTE_COUNT / maxBatchCount,
  );
  const pdfPrinter = createFakePrinter(40);
  const {fileSystem} = logbook.services;

  const result = exportPages(40 * (maxBatchCount + 1), {
    pdfPrinter,
    // Keeps the gigabyte off the disk.
    fileSystem: {
      ...fileSystem,
      readBytes: async () => batchBytes,
      appendBytes: (path, bytes) =>
        fileSystem.appendBytes(path, bytes.slice(0, 1)),
    },
  });

  await expect(result).rejects.toThrow('The PDF would be over 1 GB');
  expect(pdfPrinter.printHtml).toHaveBeenCalledTimes(maxBatchCount);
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

test('a repeated export frees the earlier file before it prints', async () => {
  await exportPages(1, {pdfPrinter: createFakePrinter(1)});
  const onProgress = jest.fn(() =>
    listCachedFiles(logbook).includes('test.pdf'),
  );

  await exportPages(1, {pdfPrinter: createFakePrinter(1), onProgress});

  expect(onProgress).toHaveReturnedWith(false);
});
