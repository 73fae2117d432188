import type {Database} from '@/shared/db/database';
import {buildPlaceholders} from '@/shared/db/statements';
import {readLogCounts} from '../backupState';
import {assertSupportedVersion} from '../format/head';
import {listJobIds, visitGroups} from '../format/indexParts';
import type {BackupSource} from './backupSource';

/** What the driver confirms. */
export interface RestorePreview {
  source: BackupSource;
  /** The revision of the log that the counts describe. A restore replaces only that revision. */
  revision: number;
  localJobCount: number;
  /** The jobs on this phone that the backup lacks. */
  missingJobCount: number;
}

export async function previewRestore(
  database: Database,
  source: BackupSource,
): Promise<RestorePreview> {
  assertSupportedVersion(source.head);
  const {revision, jobCount} = await readLogCounts(database);

  let missingJobCount = jobCount;
  if (jobCount > 0) {
    await visitGroups(
      await source.openRows(),
      source.head.rootName,
      async group => {
        const jobIds = listJobIds(group);
        const localJobs = await database.query(
          `SELECT 1 FROM jobs WHERE id IN (${buildPlaceholders(jobIds.length)})`,
          jobIds,
        );
        missingJobCount -= localJobs.length;
      },
    );
  }
  return {source, revision, localJobCount: jobCount, missingJobCount};
}
