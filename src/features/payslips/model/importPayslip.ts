import {v4 as createUuid} from 'uuid';
import type {Payslip, PayslipRecord} from '@/entities/payslip/model/payslip';
import {
  buildPayslipInsert,
  findPayslipBySource,
} from '@/entities/payslip/model/payslipRepository';
import type {Database} from '@/shared/db/database';
import {detectDocumentKind} from '@/shared/files/documents';
import {storeImage} from '@/shared/files/imageStorage';
import type {Cryptography} from '@/shared/services/cryptography';
import type {PickedDocument} from '@/shared/services/filePicker';
import {
  type DocumentReading,
  readDocument,
  type ReadTask,
} from './readDocument';

export interface ImportTask extends ReadTask {
  database: Database;
  cryptography: Cryptography;
}

export interface ImportResult {
  payslip: Payslip;
  /** True if `payslip` was imported earlier from the same file. */
  isDuplicate: boolean;
}

type PayslipSource = Pick<
  Payslip,
  'filePath' | 'fileName' | 'sourceSha256' | 'importedAt'
>;

/**
 * Stores `document` as an unconfirmed payslip with whatever could be read from it. Resolves to null
 * and stores nothing if the task is aborted. The caller removes `document.path`.
 */
export async function importPayslip(
  task: ImportTask,
  document: PickedDocument,
): Promise<ImportResult | null> {
  const {clock, cryptography, database, fileStore, fileSystem} = task;
  const {path, fileName} = document;
  const kind = await detectDocumentKind(fileSystem, document);
  const sourceSha256 = await cryptography.computeSha256(
    await fileSystem.readBytes(path),
  );
  const duplicate = await findPayslipBySource(database, sourceSha256);
  if (duplicate) {
    return {payslip: duplicate, isDuplicate: true};
  }

  const filePath =
    kind === 'pdf'
      ? await storePdf(task, path)
      : (await storeImage(task, path)).filePath;
  const reading = await readDocument(task, path, kind);
  if (task.signal.aborted) {
    await fileStore.discardReservedFile(filePath);
    return null;
  }
  const record = createPayslipRecord(
    {filePath, fileName, sourceSha256, importedAt: clock.now()},
    reading,
  );
  await database.write(buildPayslipInsert(record));
  return {payslip: record.payslip, isDuplicate: false};
}

export function createPayslipRecord(
  source: PayslipSource,
  {outcome, statement}: DocumentReading,
): PayslipRecord {
  const payslipId = createUuid();
  return {
    payslip: {
      ...source,
      id: payslipId,
      readOutcome: outcome,
      period: statement?.period[0]?.value ?? null,
      grossPence: statement?.grossPence[0]?.value ?? null,
      netPence: statement?.netPence[0]?.value ?? null,
      clientName: '',
      isConfirmed: false,
      areLinesVerified: false,
    },
    lines: (statement?.lines ?? []).map(({references, ...line}, sortOrder) => ({
      ...line,
      id: createUuid(),
      payslipId,
      sortOrder,
      jobNumbers: references.join(' '),
      jobId: null,
      linkSource: 'automatic',
    })),
  };
}

async function storePdf(
  {fileStore, fileSystem}: ImportTask,
  sourcePath: string,
): Promise<string> {
  const filePath = await fileStore.reservePath('pdf');
  await fileSystem.copyFile(sourcePath, fileStore.getAbsolutePath(filePath));
  return filePath;
}
