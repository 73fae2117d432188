import pLimit from 'p-limit';
import {ApiError, type ApiErrorKind} from '@/shared/api/apiError';
import {throwIfAborted, waitUnlessAborted} from '@/shared/lib/abort';
import {chunkArray} from '@/shared/lib/array';
import {MAX_MISSING_QUERY_COUNT, type Upload} from '@contract/backup';
import type {BackupTask} from '../backupContext';
import {MAX_CONCURRENCY} from '../concurrency';
import {CorruptBackupError} from '../errors';
import type {Head} from '../format/head';
import {
  decodeJson,
  encodeJson,
  type Part,
  type PartReader,
} from '../format/part';

/** The wait before each retry of one call. The scheduler handles longer outages. */
const RETRY_DELAYS_MS = [0, 250, 750, 2000];

interface CloudHead {
  head: Head;
  etag: string;
}

/** One backup on the server, in plaintext. It seals, verifies and retries. */
export interface CloudSession {
  readHead(): Promise<CloudHead | null>;
  storeHead(head: Head, expectedEtag: string | null): Promise<void>;
  readPart: PartReader;
  storePart(part: Part): Promise<void>;
  findMissingNames(names: string[]): Promise<Set<string>>;
  deleteBackup(expectedEtag: string | null): Promise<void>;
}

export function createCloudSession({
  services: {backupApi, cryptography},
  cipher,
  signal,
}: Pick<BackupTask, 'services' | 'cipher' | 'signal'>): CloudSession {
  const request = {backupId: cipher.backupId, signal};
  const limit = pLimit(MAX_CONCURRENCY);

  async function callWithRetry<Result>(
    call: () => Promise<Result>,
    retryCount = 0,
  ): Promise<Result> {
    throwIfAborted(signal);
    try {
      return await limit(call);
    } catch (error) {
      const delayMs = RETRY_DELAYS_MS[retryCount];
      if (!isRetryable(error) || delayMs === undefined) {
        throw error;
      }
      if (getErrorKind(error) === 'timeout') {
        // The link may be too slow to share.
        limit.concurrency = 1;
      }
      await waitUnlessAborted(delayMs, signal);
      return callWithRetry(call, retryCount + 1);
    }
  }

  async function createUpload(
    content: Uint8Array,
    childNames: string[],
  ): Promise<Upload> {
    const sealed = await cipher.sealContent(content);
    return {
      checksum: await cryptography.computeSha256(sealed),
      childNames,
      sealed,
    };
  }

  return {
    readHead: () =>
      callWithRetry(async () => {
        const stored = await backupApi.getHead(request);
        return (
          stored && {
            head: decodeJson<Head>(await cipher.unsealContent(stored.sealed)),
            etag: stored.etag,
          }
        );
      }),
    async storeHead(head, expectedEtag) {
      const upload = await createUpload(encodeJson(head), [head.rootName]);
      await callWithRetry(() =>
        backupApi.putHead(request, upload, expectedEtag),
      );
    },
    readPart: name =>
      callWithRetry(async () =>
        cipher.unsealPart(name, await backupApi.getPart(request, name)),
      ).catch(error => {
        throw getErrorKind(error) === 'notFound'
          ? new CorruptBackupError()
          : error;
      }),
    async storePart({name, content, childNames}) {
      const upload = await createUpload(content, childNames);
      await callWithRetry(() => backupApi.putPart(request, name, upload));
    },
    async findMissingNames(names) {
      const missingNames: string[] = [];
      for (const batch of chunkArray(names, MAX_MISSING_QUERY_COUNT)) {
        missingNames.push(
          ...(await callWithRetry(() =>
            backupApi.findMissingParts(request, batch),
          )),
        );
      }
      return new Set(missingNames);
    },
    deleteBackup: expectedEtag =>
      callWithRetry(() => backupApi.deleteBackup(request, expectedEtag)),
  };
}

/** Content that fails verification may have been corrupted in transit. */
function isRetryable(error: unknown): boolean {
  const kind = getErrorKind(error);
  return (
    kind === 'timeout' ||
    kind === 'unavailable' ||
    error instanceof CorruptBackupError
  );
}

function getErrorKind(error: unknown): ApiErrorKind | null {
  return error instanceof ApiError ? error.kind : null;
}
