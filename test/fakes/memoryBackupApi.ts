import pLimit from 'p-limit';
import {ApiError} from '@/shared/api/apiError';
import {
  type BackupApi,
  HeadChangedError,
  MissingPartsError,
} from '@/shared/services/backupApi';
import type {Upload} from '@contract/backup';
import type {ConditionsStore} from '../../dev/fakes/conditions';
import {webCryptography} from '../../dev/fakes/webCryptography';
import {simulateRequest} from './simulateRequest';

/** A Map, or its asynchronous equivalent. A head's key is `<backupId>`, and a part's `<backupId>/<name>`. */
export interface UploadMap {
  get(key: string): Upload | undefined | Promise<Upload | undefined>;
  set(key: string, upload: Upload): unknown;
  delete(key: string): unknown;
  keys(): Iterable<string> | Promise<Iterable<string>>;
}

/** Phones that share `uploads` share one server. It has no limits and no clean-up. */
export function createMemoryBackupApi(
  conditions: ConditionsStore,
  uploads: UploadMap = new Map(),
): BackupApi {
  const runExclusive = pLimit(1);

  async function handleRequest<Result>(
    handler: () => Promise<Result>,
  ): Promise<Result> {
    await simulateRequest(conditions);
    return runExclusive(handler);
  }

  async function findMissingNames(
    backupId: string,
    names: string[],
  ): Promise<string[]> {
    const parts = await Promise.all(
      names.map(name => uploads.get(`${backupId}/${name}`)),
    );
    return names.filter((_, index) => !parts[index]);
  }

  async function validateUpload(
    backupId: string,
    upload: Upload,
  ): Promise<void> {
    if (
      (await webCryptography.computeSha256(upload.sealed)) !== upload.checksum
    ) {
      throw new ApiError('unavailable');
    }
    if ((await findMissingNames(backupId, upload.childNames)).length > 0) {
      throw new MissingPartsError();
    }
  }

  return {
    async getHead({backupId}) {
      if (conditions.getState().backendBehavior === 'notFound') {
        return null;
      }
      const head = await handleRequest(async () => uploads.get(backupId));
      return head ? {sealed: head.sealed, etag: head.checksum} : null;
    },
    putHead: ({backupId}, upload, expectedEtag) =>
      handleRequest(async () => {
        const head = await uploads.get(backupId);
        if (head?.checksum !== upload.checksum) {
          assertHeadMatches(head, expectedEtag);
          await validateUpload(backupId, upload);
          await uploads.set(backupId, upload);
        }
      }),
    getPart: ({backupId}, name) =>
      handleRequest(async () => {
        const part = await uploads.get(`${backupId}/${name}`);
        if (!part) {
          throw new ApiError('notFound');
        }
        return part.sealed;
      }),
    putPart: ({backupId}, name, upload) =>
      handleRequest(async () => {
        if (!(await uploads.get(`${backupId}/${name}`))) {
          await validateUpload(backupId, upload);
          await uploads.set(`${backupId}/${name}`, upload);
        }
      }),
    findMissingParts: ({backupId}, names) =>
      handleRequest(() => findMissingNames(backupId, names)),
    deleteBackup: ({backupId}, expectedEtag) =>
      handleRequest(async () => {
        const keys = [...(await uploads.keys())].filter(key =>
          key.startsWith(backupId),
        );
        if (keys.length > 0) {
          assertHeadMatches(await uploads.get(backupId), expectedEtag);
          await Promise.all(keys.map(key => uploads.delete(key)));
        }
      }),
  };
}

function assertHeadMatches(
  head: Upload | undefined,
  expectedEtag: string | null,
): void {
  if ((head?.checksum ?? null) !== expectedEtag) {
    throw new HeadChangedError();
  }
}
