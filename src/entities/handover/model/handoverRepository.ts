import {loadJob} from '@/entities/job/model/jobRepository';
import {listPhotos} from '@/entities/photo/model/photoRepository';
import type {Database} from '@/shared/db/database';
import {buildInsert} from '@/shared/db/statements';
import {EMPTY_HANDOVER, type Evidence, type Handover} from './handover';
import {voidStaleSignatures} from './signature';

/** A row of the `handovers` table. */
interface HandoverRow extends Pick<Handover, 'bodyType'> {
  jobId: string;
  pickup: string;
  dropoff: string;
}

/** The only way to read a handover, so that no caller sees a signature whose content has changed. */
export async function loadEvidence(
  database: Database,
  jobId: string,
): Promise<Evidence> {
  const [job, [row], photos] = await Promise.all([
    loadJob(database, jobId),
    database.query<HandoverRow>('SELECT * FROM handovers WHERE jobId = ?', [
      jobId,
    ]),
    listPhotos(database, jobId),
  ]);
  const handover = row ? deserializeHandover(row) : EMPTY_HANDOVER;
  return {job, photos, handover: voidStaleSignatures({job, photos, handover})};
}

/** Stores the result of `getHandover`, and permanently voids each signature that no longer matches. */
export function updateHandover(
  database: Database,
  jobId: string,
  getHandover: (evidence: Evidence) => Handover,
): Promise<void> {
  return database.runExclusive(async () => {
    const evidence = await loadEvidence(database, jobId);
    const handover = voidStaleSignatures({
      ...evidence,
      handover: getHandover(evidence),
    });
    // SQLite 3.18 has no UPSERT.
    await database.write([
      {sql: 'DELETE FROM handovers WHERE jobId = ?', params: [jobId]},
      buildInsert('handovers', serializeHandover(jobId, handover)),
    ]);
  });
}

function serializeHandover(jobId: string, handover: Handover): HandoverRow {
  return {
    jobId,
    bodyType: handover.bodyType,
    pickup: JSON.stringify(handover.pickup),
    dropoff: JSON.stringify(handover.dropoff),
  };
}

function deserializeHandover(row: HandoverRow): Handover {
  return {
    bodyType: row.bodyType,
    pickup: JSON.parse(row.pickup),
    dropoff: JSON.parse(row.dropoff),
  };
}
