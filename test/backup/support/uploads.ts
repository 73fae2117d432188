import {createHash, randomBytes} from 'node:crypto';
import {createHttpBackupApi} from '@/shared/api/httpBackupApi';
import {createHttpClient} from '@/shared/api/httpClient';
import type {BackupApi, BackupRequest} from '@/shared/services/backupApi';
import type {Upload} from '@contract/backup';

export function connectBackupApi(serverUrl: string) {
  return createHttpBackupApi(
    createHttpClient(serverUrl, {isConnected: async () => true}),
  );
}

export function createRequest(): BackupRequest {
  return {backupId: randomBytes(32).toString('hex')};
}

export function createName() {
  return randomBytes(16).toString('hex');
}

export function createUpload(
  childNames: string[] = [],
  byteCount = 40,
): Upload {
  const sealed = new Uint8Array(randomBytes(byteCount));
  return {
    checksum: createHash('sha256').update(sealed).digest('hex'),
    childNames,
    sealed,
  };
}

/** Resolves to the name of the new part. */
export async function putNewPart(
  api: BackupApi,
  request: BackupRequest,
  childNames: string[] = [],
) {
  const name = createName();
  await api.putPart(request, name, createUpload(childNames));
  return name;
}

export async function getEtag(api: BackupApi, request: BackupRequest) {
  return (await api.getHead(request))?.etag ?? null;
}

export async function putNewHead(
  api: BackupApi,
  request: BackupRequest,
  childNames: string[] = [],
) {
  await api.putHead(
    request,
    createUpload(childNames),
    await getEtag(api, request),
  );
}
