import type {Database} from '@/shared/db/database';
import {buildDelete, buildInsert, buildUpdate} from '@/shared/db/statements';
import type {SavedLocation} from './savedLocation';

export function listSavedLocations(
  database: Database,
): Promise<SavedLocation[]> {
  return database.query(
    'SELECT * FROM savedLocations ORDER BY name COLLATE NOCASE',
  );
}

export function insertSavedLocation(
  database: Database,
  location: SavedLocation,
): Promise<void> {
  return database.write([buildInsert('savedLocations', location)]);
}

export function updateSavedLocation(
  database: Database,
  {id, ...fields}: SavedLocation,
): Promise<void> {
  return database.write([buildUpdate('savedLocations', id, fields)]);
}

export function deleteSavedLocation(
  database: Database,
  locationId: string,
): Promise<void> {
  return database.write([buildDelete('savedLocations', locationId)]);
}
