import type {Head} from '../format/head';
import type {PartReader} from '../format/part';

/** A backup to restore, in the cloud or in files. Opening a reader invalidates the previous one. */
export interface BackupSource {
  head: Head;
  /** Resolves to a reader of the index and the records. */
  openRows(): Promise<PartReader>;
  /** Resolves to a reader of the parts of the file at `path`. */
  openFile(path: string): Promise<PartReader>;
  /** Makes this phone the owner of the cloud backup, and resolves to the new head's id. Null for files. */
  claimHead(): Promise<string | null>;
  close(): Promise<void>;
}
