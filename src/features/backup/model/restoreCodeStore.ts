import pLimit from 'p-limit';
import {DEFAULT_SETTINGS} from '@/entities/settings/model/settings';
import type {BackupContext} from './backupContext';
import {
  buildCloudReset,
  buildStateUpdate,
  NO_FILE_BACKUP,
  readBackupState,
  updateBackupState,
} from './backupState';
import {type BackupCipher, createBackupCipher} from './format/backupCipher';
import {createRestoreCode} from './format/restoreCode';

const CODE_KEY = 'restoreCode';
/** The code of a restore in progress. It replaces the phone's own after the swap. */
const PENDING_CODE_KEY = 'pendingRestoreCode';

/** Not the database's lock, or saving a job would wait for the keychain. */
const runExclusive = pLimit(1);

/** Resolves to the cipher of this phone's Restore Code, which the first call creates. */
export async function loadOwnCipher(
  context: BackupContext,
): Promise<BackupCipher> {
  const {database, services} = context;
  await completeRestore(context);
  return runExclusive(async () => {
    const restoreCode =
      (await services.secretStore.getItem(CODE_KEY)) ??
      (await storeNewCode(context));
    const cipher = await createBackupCipher(services.cryptography, restoreCode);
    if ((await readBackupState(database)).keyId !== cipher.keyId) {
      await database.writeSilently([
        ...buildCloudReset(),
        buildStateUpdate({
          ...NO_FILE_BACKUP,
          keyId: cipher.keyId,
          codeSavedAt: null,
        }),
      ]);
    }
    return cipher;
  });
}

export async function storeNewCode({services}: BackupContext): Promise<string> {
  const restoreCode = createRestoreCode(services.cryptography);
  await services.secretStore.setItem(CODE_KEY, restoreCode);
  return restoreCode;
}

/** The code of an unfinished restore, or else this phone's own, which on iOS survives a reinstall. */
export async function findKnownCode({
  services: {secretStore},
}: BackupContext): Promise<string | null> {
  return (
    (await secretStore.getItem(PENDING_CODE_KEY)) ??
    secretStore.getItem(CODE_KEY)
  );
}

export async function storePendingCode(
  context: BackupContext,
  restoreCode: string,
): Promise<void> {
  await completeRestore(context);
  await context.services.secretStore.setItem(PENDING_CODE_KEY, restoreCode);
}

export async function removePendingCode(context: BackupContext): Promise<void> {
  await completeRestore(context);
  await context.services.secretStore.removeItem(PENDING_CODE_KEY);
}

/** Stores the code and the settings of a restore whose rows have been swapped in. Idempotent. */
function completeRestore({
  database,
  settingsStore,
  services: {secretStore},
}: BackupContext): Promise<void> {
  return runExclusive(async () => {
    const {restoredSettings} = await readBackupState(database);
    if (restoredSettings === null) {
      return;
    }
    const pendingCode = await secretStore.getItem(PENDING_CODE_KEY);
    if (pendingCode !== null) {
      await secretStore.setItem(CODE_KEY, pendingCode);
      await secretStore.removeItem(PENDING_CODE_KEY);
    }
    await settingsStore.updateState({
      ...DEFAULT_SETTINGS,
      ...JSON.parse(restoredSettings),
    });
    await updateBackupState(database, {
      restoredSettings: null,
      cloudSettings: JSON.stringify(settingsStore.getState()),
    });
  });
}

/** Never rejects. After a failure, the next launch or use of the code completes the restore. */
export function tryCompleteRestore(context: BackupContext): Promise<void> {
  return completeRestore(context).catch(error =>
    console.warn('Completing the restore failed', error),
  );
}
