import {v4 as createUuid} from 'uuid';
import type {Database} from '@/shared/db/database';
import {buildDelete, buildInsert, buildUpdate} from '@/shared/db/statements';
import {UserFacingError} from '@/shared/lib/errors';
import type {Leg, LegDetails} from './leg';

export function listLegs(database: Database, jobId: string): Promise<Leg[]> {
  return database.query(
    'SELECT * FROM legs WHERE jobId = ? ORDER BY sortOrder',
    [jobId],
  );
}

/** The most recent leg of any job. */
export async function findLatestLeg(database: Database): Promise<Leg | null> {
  const [leg] = await database.query<Leg>(
    'SELECT * FROM legs ORDER BY date DESC, rowid DESC LIMIT 1',
  );
  return leg ?? null;
}

export function appendLeg(
  database: Database,
  jobId: string,
  details: LegDetails,
): Promise<Leg> {
  return database.runExclusive(async () => {
    const lastLeg = (await listLegs(database, jobId)).at(-1);
    const leg: Leg = {
      ...details,
      id: createUuid(),
      jobId,
      sortOrder: lastLeg ? lastLeg.sortOrder + 1 : 0,
    };
    await database.write([buildInsert('legs', leg)]);
    return leg;
  });
}

export function updateLeg(
  database: Database,
  legId: string,
  changes: Partial<LegDetails>,
): Promise<void> {
  return database.runExclusive(async () => {
    const [leg] = await database.query<Leg>('SELECT * FROM legs WHERE id = ?', [
      legId,
    ]);
    if (!leg) {
      throw new UserFacingError('This leg has been deleted.');
    }
    const {id, ...columns} = {...leg, ...changes};
    await database.write([buildUpdate('legs', id, columns)]);
  });
}

/** `legIds` lists every leg of one job, in the new order. */
export function reorderLegs(
  database: Database,
  legIds: readonly string[],
): Promise<void> {
  return database.write(
    legIds.map((legId, sortOrder) => buildUpdate('legs', legId, {sortOrder})),
  );
}

export function deleteLeg(database: Database, legId: string): Promise<void> {
  return database.write([buildDelete('legs', legId)]);
}
