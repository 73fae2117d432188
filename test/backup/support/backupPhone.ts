import {readdirSync} from 'node:fs';
import {type Logbook, openLogbook} from '@/app/startup/openLogbook';
import {refreshEntitlement} from '@/entities/subscription/model/entitlement';
import {MAX_PART_BYTE_COUNT, type Upload} from '@contract/backup';
import {insertGeneratedPhoto} from '../../../dev/fixtures/completeLog';
import {restoreFromCloud} from '../../../dev/node/backupDriver';
import {createMemoryBackupApi} from '../../fakes/memoryBackupApi';
import {insertJob} from '../../support/builders';
import {dumpLog} from '../../support/dumpLog';
import {createTestDevice} from '../../support/testDevice';

export type BackupPhone = Awaited<ReturnType<typeof openPhone>>;

/** A Pro phone with an empty log. Phones that share `uploads` share one server. */
export async function openPhone(
  uploads = new Map<string, Upload>(),
  device = createTestDevice(),
) {
  device.conditions.setState({isPro: true});
  const services = {
    ...device.services,
    backupApi: createMemoryBackupApi(device.conditions, uploads),
  };
  const logbook = await openLogbook(services);
  await refreshEntitlement(logbook.entitlementStore, services);
  return {...device, ...logbook, services, uploads};
}

export async function restartPhone(phone: BackupPhone): Promise<BackupPhone> {
  return {...phone, ...(await openLogbook(phone.services))};
}

/** By default, the photo has two parts. */
export async function insertJobWithPhoto(
  phone: BackupPhone,
  byteCount = MAX_PART_BYTE_COUNT + 1,
) {
  const job = await insertJob(phone.database);
  return {job, photo: await insertGeneratedPhoto(phone, job.id, byteCount)};
}

export async function openPhoneWithJob() {
  const phone = await openPhone();
  return {...phone, ...(await insertJobWithPhoto(phone))};
}

/** What a new phone would restore. It works on a copy, so the backup keeps its owner. */
export async function dumpCloudBackup(
  uploads: Map<string, Upload>,
  restoreCode: string,
  device = createTestDevice(),
) {
  const phone = await openPhone(new Map(uploads), device);
  await restoreFromCloud(phone, restoreCode);
  return dumpLog(phone);
}

export async function listStoredFiles({fileStore}: Logbook) {
  await fileStore.removeReleasedFiles();
  return readdirSync(fileStore.getAbsolutePath(''));
}
