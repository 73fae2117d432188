import {readdirSync} from 'node:fs';
import {
  deletePayslip,
  listPayslips,
} from '@/entities/payslip/model/payslipRepository';
import {
  importPayslip,
  type ImportTask,
} from '@/features/payslips/model/importPayslip';
import {MAX_DOCUMENT_BYTE_COUNT} from '@/shared/files/documents';
import {
  createEncryptedPdf,
  createSamplePdf,
} from '../../dev/sampleData/samplePdf';
import {openTestLogbook} from '../support/testDevice';

const TRUNCATED_PDF = Buffer.from('%PDF-1.7\n1 0 obj');

let logbook: Awaited<ReturnType<typeof openTestLogbook>>;

beforeEach(async () => {
  logbook = await openTestLogbook();
});

async function importFile(
  fileName: string,
  bytes: Uint8Array,
  overrides: Partial<ImportTask> = {},
) {
  const {database, fileStore, services} = logbook;
  const path = fileStore.createTemporaryPath('tmp');
  await services.fileSystem.writeBytes(path, bytes);
  return importPayslip(
    {
      ...services,
      database,
      fileStore,
      signal: new AbortController().signal,
      onProgress: () => undefined,
      ...overrides,
    },
    {path, fileName, mimeType: null},
  );
}

async function expectStoredCount(expectedCount: number) {
  expect(await listPayslips(logbook.database, 0, 10)).toHaveLength(
    expectedCount,
  );
  expect(readdirSync(logbook.fileStore.getAbsolutePath(''))).toHaveLength(
    expectedCount,
  );
}

test.each([
  ['encrypted', createEncryptedPdf],
  ['unreadable', async () => TRUNCATED_PDF],
  ['tooManyPages', () => createSamplePdf(new Array(31).fill([]))],
])('a PDF with the outcome %s is kept', async (readOutcome, createPdf) => {
  const result = await importFile('attachment', await createPdf());

  expect(result?.payslip).toMatchObject({readOutcome, isConfirmed: false});
  await expectStoredCount(1);
});

test('the same bytes under another name are a duplicate', async () => {
  const first = await importFile('first.pdf', TRUNCATED_PDF);

  const second = await importFile('second.pdf', TRUNCATED_PDF);

  expect(second).toEqual({payslip: first?.payslip, isDuplicate: true});
  await expectStoredCount(1);
});

test.each([
  ['pay.xlsx', 100, 'pay.xlsx is not a PDF or a picture'],
  ['pay.pdf', 0, 'pay.pdf is empty'],
  ['pay.pdf', MAX_DOCUMENT_BYTE_COUNT + 1, 'too large. The limit is 25 MB'],
  ['pay.jpg', 100, 'That picture could not be opened'],
])(
  '%s of %i zero bytes is rejected',
  async (fileName, byteCount, expectedMessage) => {
    await expect(
      importFile(fileName, new Uint8Array(byteCount)),
    ).rejects.toThrow(expectedMessage);
    await expectStoredCount(0);
  },
);

test('an aborted import stores nothing', async () => {
  await importFile('pay.pdf', await createSamplePdf([[]]), {
    signal: AbortSignal.abort(),
  });

  await expectStoredCount(0);
});

test('deleting a payslip releases its document', async () => {
  const result = await importFile('pay.pdf', TRUNCATED_PDF);

  await deletePayslip(logbook.database, result!.payslip.id);
  await logbook.fileStore.removeReleasedFiles();

  await expectStoredCount(0);
});
