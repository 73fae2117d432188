import type {Database} from '@/shared/db/database';
import type {Photo} from './photo';

export function listPhotos(
  database: Database,
  jobId: string,
): Promise<Photo[]> {
  return database.query(
    'SELECT * FROM photos WHERE jobId = ? ORDER BY createdAt, rowid',
    [jobId],
  );
}
