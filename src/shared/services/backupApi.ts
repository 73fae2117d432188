import {UserFacingError} from '@/shared/lib/errors';
import {MAX_BACKUP_GIB, type Upload} from '@contract/backup';

export interface BackupRequest {
  /** The `{code}` of the server's URLs. It is derived from the Restore Code and does not reveal it. */
  backupId: string;
  signal?: AbortSignal;
}

interface StoredHead {
  sealed: Uint8Array;
  etag: string;
}

/** The server does not have every child of an upload. */
export class MissingPartsError extends Error {}

/** The stored head does not match `expectedEtag`. */
export class HeadChangedError extends UserFacingError {
  constructor() {
    super('The cloud backup has just changed. Please try again.');
  }
}

export class BackupFullError extends UserFacingError {
  constructor() {
    super(
      `Your cloud backup has reached its limit of ${MAX_BACKUP_GIB} GB. Save a backup file to keep your log safe, then delete old jobs or photos.`,
    );
  }
}

/**
 * Every call is idempotent, and can also reject with an ApiError.
 * An `expectedEtag` of null requires that no head is stored.
 */
export interface BackupApi {
  /** Resolves to null if no head is stored. */
  getHead(request: BackupRequest): Promise<StoredHead | null>;
  putHead(
    request: BackupRequest,
    upload: Upload,
    expectedEtag: string | null,
  ): Promise<void>;
  getPart(request: BackupRequest, name: string): Promise<Uint8Array>;
  putPart(request: BackupRequest, name: string, upload: Upload): Promise<void>;
  /** Takes at most MAX_MISSING_QUERY_COUNT `names`. */
  findMissingParts(request: BackupRequest, names: string[]): Promise<string[]>;
  deleteBackup(
    request: BackupRequest,
    expectedEtag: string | null,
  ): Promise<void>;
}
