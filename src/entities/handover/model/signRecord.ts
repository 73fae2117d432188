import type {Stop} from '@/entities/job/model/job';
import type {Database} from '@/shared/db/database';
import {UserFacingError} from '@/shared/lib/errors';
import {type Evidence, mergeRecord, type Signature} from './handover';
import {updateHandover} from './handoverRepository';
import {serializeSignedContent} from './signature';

/** Rejects if the stored record differs from `shownEvidence`, which is what the signer saw. */
export function signRecord(
  database: Database,
  shownEvidence: Evidence,
  stop: Stop,
  signature: Pick<Signature, 'name' | 'pathData' | 'at'>,
): Promise<void> {
  const signedContent = serializeSignedContent(shownEvidence, stop);
  return updateHandover(database, shownEvidence.job.id, storedEvidence => {
    if (serializeSignedContent(storedEvidence, stop) !== signedContent) {
      throw new UserFacingError(
        'The record has just changed. Check it, then save again.',
      );
    }
    return mergeRecord(storedEvidence.handover, stop, {
      signOff: {...signature, type: 'signed', signedContent},
    });
  });
}
