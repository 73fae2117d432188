import type {Database} from '@/shared/db/database';
import {buildDelete, buildUpdate} from '@/shared/db/statements';
import type {Photo, PhotoDetails} from './photo';

export function listPhotos(
  database: Database,
  jobId: string,
): Promise<Photo[]> {
  return database.query(
    'SELECT * FROM photos WHERE jobId = ? ORDER BY createdAt, rowid',
    [jobId],
  );
}

export async function hasPhoto(
  database: Database,
  photoId: string,
): Promise<boolean> {
  const rows = await database.query('SELECT 1 FROM photos WHERE id = ?', [
    photoId,
  ]);
  return rows.length > 0;
}

export async function countPhotos(
  database: Database,
  jobId: string,
): Promise<number> {
  const [row] = await database.query<{photoCount: number}>(
    'SELECT COUNT(*) AS photoCount FROM photos WHERE jobId = ?',
    [jobId],
  );
  return row?.photoCount ?? 0;
}

export function updatePhoto(
  database: Database,
  photoId: string,
  details: PhotoDetails,
): Promise<void> {
  return database.write([buildUpdate('photos', photoId, details)]);
}

export function deletePhoto(
  database: Database,
  photoId: string,
): Promise<void> {
  return database.write([buildDelete('photos', photoId)]);
}
