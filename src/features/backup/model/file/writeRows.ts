import type {BackupTask} from '../backupContext';
import {createGroupPart, storeIndexParts} from '../format/indexParts';
import {serializeRecords} from '../format/recordParts';
import {listGroupIndexes, listGroupRecords} from '../recordRepository';
import type {VolumeWriter} from './volumeWriter';

/** Writes every record and the index, and resolves to the name of the root. */
export async function writeRows(
  task: BackupTask,
  writer: VolumeWriter,
): Promise<string> {
  const groupIndexes = await listGroupIndexes(task.database);
  const groupNames: string[] = [];
  for (const groupIndex of groupIndexes) {
    const keys = await listGroupRecords(task.database, groupIndex);
    const records = await serializeRecords(task, keys);
    const groupPart = await createGroupPart(task.cipher, {
      groupIndex,
      records: records.map(record => record.entry),
    });
    for (const part of [
      ...records.flatMap(record => record.parts),
      groupPart,
    ]) {
      await writer.appendPart(part);
    }
    groupNames.push(groupPart.name);
    task.onProgress(groupNames.length / groupIndexes.length);
  }
  return storeIndexParts(task.cipher, groupNames, writer.appendPart);
}
