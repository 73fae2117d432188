import type {BackupTask} from '../backupContext';
import {mapConcurrently} from '../concurrency';
import {createGroupPart, storeIndexParts} from '../format/indexParts';
import {listGroupRecords} from '../recordRepository';
import type {CloudSession} from './cloudSession';

/** Uploads the groups whose records changed and the levels above, and resolves to the root's name. */
export async function uploadIndex(
  task: BackupTask,
  session: CloudSession,
): Promise<string> {
  const staleGroups = await task.database.query<{groupIndex: number}>(
    'SELECT groupIndex FROM backupGroups WHERE partName IS NULL',
  );
  await mapConcurrently(staleGroups, ({groupIndex}) =>
    uploadGroup(task, session, groupIndex),
  );

  const groups = await task.database.query<{partName: string}>(
    'SELECT partName FROM backupGroups ORDER BY groupIndex',
  );
  return storeIndexParts(
    task.cipher,
    groups.map(group => group.partName),
    session.storePart,
  );
}

async function uploadGroup(
  {database, cipher}: BackupTask,
  session: CloudSession,
  groupIndex: number,
): Promise<void> {
  // A record without parts was created after the snapshot, and waits for the next run.
  const records = (await listGroupRecords(database, groupIndex)).filter(
    record => record.partNames.length > 0,
  );
  const part = await createGroupPart(cipher, {groupIndex, records});
  await session.storePart(part);
  await database.writeSilently([
    {
      sql: 'UPDATE backupGroups SET partName = ? WHERE groupIndex = ?',
      params: [part.name, groupIndex],
    },
  ]);
}
