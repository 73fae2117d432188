import type {BackupTask} from '../backupContext';
import {UnknownCodeError} from '../errors';
import type {BackupSource} from '../restore/backupSource';
import {createCloudSession} from './cloudSession';
import {chooseClaimId} from './headOwnership';

export async function openCloudSource(task: BackupTask): Promise<BackupSource> {
  const session = createCloudSession(task);
  const stored = await session.readHead();
  if (!stored) {
    throw new UnknownCodeError();
  }

  return {
    head: stored.head,
    openRows: async () => session.readPart,
    openFile: async () => session.readPart,
    async claimHead() {
      const id = await chooseClaimId(task.database, stored.head.id);
      await session.storeHead({...stored.head, id}, stored.etag);
      return id;
    },
    close: async () => undefined,
  };
}
