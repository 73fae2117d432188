import {STOP_LABELS} from '@/entities/job/model/job';
import type {Database} from '@/shared/db/database';
import {requestConfirmation} from '@/shared/ui/confirmation';
import {type Evidence, STOPS} from './handover';
import {loadEvidence, updateHandover} from './handoverRepository';
import {voidStaleSignatures} from './signature';

interface EvidenceChange {
  /** Returns the parts of `evidence` as they will be after `commit`. */
  preview(evidence: Evidence): Partial<Evidence>;
  commit(): Promise<unknown>;
}

/** Commits a change, after a warning if it would void a signature. Resolves to whether it did. */
export async function commitEvidenceChange(
  database: Database,
  jobId: string,
  {preview, commit}: EvidenceChange,
): Promise<boolean> {
  const evidence = await loadEvidence(database, jobId);
  const nextHandover = voidStaleSignatures({...evidence, ...preview(evidence)});
  const warnings = STOPS.flatMap(stop => {
    const {signOff} = evidence.handover[stop];
    return signOff?.type === 'signed' &&
      nextHandover[stop].signOff?.type !== 'signed'
      ? `${signOff.name} signed the ${STOP_LABELS[stop].toLowerCase()} record.`
      : [];
  });
  if (warnings.length === 0) {
    await commit();
    return true;
  }

  const subject = warnings.length > 1 ? 'both signatures' : 'the signature';
  const isConfirmed = await requestConfirmation({
    title: `Void ${subject}?`,
    message: `${warnings.join(' ')} Changing what was signed removes ${subject} for good.`,
    confirmLabel: 'Void and change',
    cancelLabel: `Keep ${subject}`,
    isDestructive: true,
  });
  if (isConfirmed) {
    await commit();
    // Stores the voiding, so that reverting the change does not restore the signature.
    await updateHandover(database, jobId, ({handover}) => handover);
  }
  return isConfirmed;
}
