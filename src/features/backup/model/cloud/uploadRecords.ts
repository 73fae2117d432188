import {UserFacingError} from '@/shared/lib/errors';
import {type BackupTask, createSubtask} from '../backupContext';
import {type LogCounts, readBackupState, readLogCounts} from '../backupState';
import {mapConcurrently} from '../concurrency';
import {readFilePart} from '../format/fileParts';
import {serializeRecords} from '../format/recordParts';
import {buildMarkUploaded, listPendingRecords} from '../recordRepository';
import type {CloudSession} from './cloudSession';
import {readStoredFiles} from './storedFiles';

/** The records that share one query for missing parts and one commit. */
const BATCH_SIZE = 8;

/**
 * Uploads until no record is pending, and resolves to the counts at that instant. Only an upload
 * changes the stored part names, so they remain a snapshot of that instant whatever is edited next.
 */
export async function uploadPendingRecords(
  task: BackupTask,
  session: CloudSession,
): Promise<LogCounts> {
  const {database} = task;
  const counts = await readLogCounts(database);
  if (counts.pendingRecordCount === 0) {
    return counts;
  }
  const batchCount = Math.ceil(counts.pendingRecordCount / BATCH_SIZE);
  try {
    for (let index = 0; index < batchCount; index++) {
      await uploadBatch(
        createSubtask(task, index / batchCount, (index + 1) / batchCount),
        session,
      );
    }
  } catch (error) {
    // An edit can remove a file while it is being read. The next pass sees the edited record.
    const isLogEdited =
      (await readBackupState(database)).revision !== counts.revision;
    if (error instanceof UserFacingError || !isLogEdited) {
      throw error;
    }
  }
  return uploadPendingRecords(task, session);
}

async function uploadBatch(
  task: BackupTask,
  session: CloudSession,
): Promise<void> {
  const pendingRecords = await listPendingRecords(task.database, BATCH_SIZE);
  const storedFiles = await readStoredFiles(session, pendingRecords);
  const records = await serializeRecords(task, pendingRecords, storedFiles);
  const recordParts = records.flatMap(record => record.parts);
  const fileParts = records
    .flatMap(record => record.files)
    .flatMap(file =>
      file.partNames.map((name, index) => ({name, file, index})),
    );
  const missingNames = await session.findMissingNames(
    [...fileParts, ...recordParts].map(part => part.name),
  );
  const isMissing = ({name}: {name: string}): boolean => missingNames.has(name);

  const missingFileParts = fileParts.filter(isMissing);
  let uploadedCount = 0;
  await mapConcurrently(missingFileParts, async ({file, index}) => {
    await session.storePart(await readFilePart(task, file, index));
    task.onProgress(++uploadedCount / missingFileParts.length);
  });
  await mapConcurrently(recordParts.filter(isMissing), session.storePart);

  const entriesByPosition = new Map(
    records.map(({entry}) => [entry.position, entry]),
  );
  await task.database.writeSilently(
    pendingRecords.flatMap(record =>
      buildMarkUploaded(record, entriesByPosition.get(record.position)),
    ),
  );
  task.onProgress(1);
}
