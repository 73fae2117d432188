import {mapConcurrently} from '../concurrency';
import {CorruptBackupError} from '../errors';
import type {FileEntry} from '../fileEntryRepository';
import type {RecordEntry} from '../format/indexParts';
import {readRecordContent} from '../format/recordParts';
import type {CloudSession} from './cloudSession';

/**
 * Resolves to the files in the last upload of `records`, by path. Files never change, so the next
 * upload keeps these copies even if the phone's own have since been lost or damaged.
 */
export async function readStoredFiles(
  session: CloudSession,
  records: RecordEntry[],
): Promise<Map<string, FileEntry>> {
  const fileLists = await mapConcurrently(
    records.filter(record => record.partNames.length > 0),
    async record => {
      try {
        return (await readRecordContent(session.readPart, record)).files;
      } catch (error) {
        // The server has cleaned up a record that no head led to.
        if (error instanceof CorruptBackupError) {
          return [];
        }
        throw error;
      }
    },
  );
  return new Map(fileLists.flat().map(file => [file.path, file]));
}
