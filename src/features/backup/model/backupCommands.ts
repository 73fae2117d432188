import type {BackupContext, BackupTask} from './backupContext';
import type {BackupManager} from './backupManager';
import {buildCloudReset, updateBackupState} from './backupState';
import {NO_FAILURE} from './backupStatus';
import {createCloudSession} from './cloud/cloudSession';
import {verifyHeadOwnership} from './cloud/headOwnership';
import type {Head} from './format/head';
import {scheduleReminder} from './reminder';
import type {BackupSource} from './restore/backupSource';
import {previewRestore, type RestorePreview} from './restore/previewRestore';
import {restoreBackup} from './restore/restoreBackup';
import {loadOwnCipher, storeNewCode} from './restoreCodeStore';

/** Runs a command after which the last upload's failure no longer applies. */
async function runCommand<Result>(
  manager: BackupManager,
  command: (context: BackupContext) => Promise<Result>,
): Promise<Result> {
  const result = await manager.runExclusive(() => command(manager.context));
  manager.statusStore.setState(NO_FAILURE);
  return result;
}

/** Switching off leaves the cloud backup in place. */
export function setCloudBackupOn(
  manager: BackupManager,
  cloudBackupOn: boolean,
): Promise<void> {
  return runCommand(manager, ({settingsStore}) =>
    settingsStore.updateState({cloudBackupOn}),
  );
}

/** Resolves a conflict in favour of this phone's log. The other backup stays under the old code. */
export function switchToNewCode(manager: BackupManager): Promise<void> {
  return runCommand(manager, async context => {
    await storeNewCode(context);
    await loadOwnCipher(context);
  });
}

/** Erases the cloud backup and switches App Cloud off. Only the backup's owner can. */
export function deleteCloudBackup(manager: BackupManager): Promise<void> {
  return runCommand(manager, async context => {
    const {database, settingsStore, services} = context;
    const session = createCloudSession({
      services,
      cipher: await loadOwnCipher(context),
      signal: new AbortController().signal,
    });
    const etag = await verifyHeadOwnership(database, session);
    // First, so that after a kill or a lost response the phone neither reports nor recreates the backup.
    await settingsStore.updateState({cloudBackupOn: false});
    await updateBackupState(database, {cloudRevision: 0, cloudBackupAt: null});
    await session.deleteBackup(etag);
    await database.writeSilently(buildCloudReset());
  });
}

interface RestoreSteps {
  openSource(): Promise<BackupSource>;
  /** Rejects if the driver declines. */
  waitForConfirmation(preview: RestorePreview): Promise<void>;
}

/** Resolves to the restored head. Uploads wait throughout, because one would replace that head. */
export function runRestore(
  manager: BackupManager,
  task: BackupTask,
  {openSource, waitForConfirmation}: RestoreSteps,
): Promise<Head> {
  return runCommand(manager, async ({database, photoQueue}) => {
    await photoQueue.waitForPendingPhotos();
    const source = await openSource();
    try {
      const preview = await previewRestore(database, source);
      await waitForConfirmation(preview);
      await restoreBackup(task, preview);
      return source.head;
    } finally {
      await source.close();
    }
  });
}

export async function markCodeSaved({
  context,
  refreshStatus,
}: BackupManager): Promise<void> {
  await updateBackupState(context.database, {
    codeSavedAt: context.services.clock.now(),
  });
  await refreshStatus();
}

export async function postponeReminder({
  context,
  refreshStatus,
}: BackupManager): Promise<void> {
  await scheduleReminder(context);
  await refreshStatus();
}
