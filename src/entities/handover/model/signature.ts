import type {Stop} from '@/entities/job/model/job';
import {listVisibleMarks} from './damage';
import {type Evidence, type Handover, mergeRecord, STOPS} from './handover';
import {listRecordPhotos} from './photoSlots';

export const SIGNATURE_SIZE = {width: 600, height: 280};
export const SIGNATURE_STROKE_WIDTH = 5;

/**
 * Everything that a signature at `stop` covers. Stored signatures are compared with this output,
 * so a change to its format would void all of them.
 */
export function serializeSignedContent(evidence: Evidence, stop: Stop): string {
  const {job, handover} = evidence;
  const record = handover[stop];
  return JSON.stringify([
    job.reg || job.vin,
    handover.bodyType,
    record.arrival && [record.arrival.at, record.arrival.isCorrected],
    record.odometerMiles,
    record.fuelLevel,
    record.chargePercent,
    record.keyCount,
    record.items,
    record.conditions,
    // At drop-off this includes the pickup's marks, which determine what counts as new damage.
    listVisibleMarks(handover, stop).map(
      ({stop: markStop, kind, side, part, x, y}) => [
        markStop,
        kind,
        side,
        part,
        x,
        y,
      ],
    ),
    listRecordPhotos(evidence, stop).map(
      ({id, handoverSlot, category, caption}) => [
        id,
        handoverSlot,
        category,
        caption,
      ],
    ),
  ]);
}

/** Returns the handover with each signature voided whose content has changed since signing. */
export function voidStaleSignatures(evidence: Evidence): Handover {
  return STOPS.filter(stop => {
    const {signOff} = evidence.handover[stop];
    return (
      signOff?.type === 'signed' &&
      signOff.signedContent !== serializeSignedContent(evidence, stop)
    );
  }).reduce(voidSignature, evidence.handover);
}

/** Discards the drawing, and keeps who signed and when. */
export function voidSignature(handover: Handover, stop: Stop): Handover {
  const {signOff} = handover[stop];
  if (signOff?.type !== 'signed') {
    return handover;
  }
  return mergeRecord(handover, stop, {
    signOff: {type: 'voided', name: signOff.name, at: signOff.at},
  });
}
