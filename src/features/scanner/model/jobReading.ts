import type {Candidate, Reading} from '@/entities/reading/model/candidate';
import {dedupeBy, groupBy} from '@/shared/lib/array';
import type {ScannableField} from './scanTarget';

/** The most that a postcode can score as the pickup when the page does not say which stop it is. */
const GUESSED_STOP_CONFIDENCE = 0.5;

/** The candidates for a whole job. A page that names no stop, such as a V5C, offers its postcode as the pickup. */
export function listJobCandidates({
  postcode = [],
  ...reading
}: Reading): Candidate[] {
  const hasStop = reading.pickupPostcode ?? reading.dropoffPostcode;
  const guessedPickups = (hasStop ? [] : postcode).map(
    (candidate): Candidate => ({
      ...candidate,
      field: 'pickupPostcode',
      confidence: Math.min(candidate.confidence ?? 1, GUESSED_STOP_CONFIDENCE),
    }),
  );
  return [...Object.values(reading).flat(), ...guessedPickups];
}

/** The candidates for one field. An address field is offered every postcode, its own stop's first. */
export function listFieldCandidates(
  reading: Reading,
  field: ScannableField,
): Candidate[] {
  if (field === 'reg' || field === 'vin') {
    return reading[field] ?? [];
  }
  const postcodes = [
    reading[field],
    reading.postcode,
    reading.pickupPostcode,
    reading.dropoffPostcode,
  ].flatMap((candidates = []) =>
    candidates.map(candidate => ({...candidate, field})),
  );
  return dedupeBy(postcodes, ({value}) => value);
}

export function swapStop(candidate: Candidate): Candidate {
  switch (candidate.field) {
    case 'pickupPostcode':
      return {...candidate, field: 'dropoffPostcode'};
    case 'dropoffPostcode':
      return {...candidate, field: 'pickupPostcode'};
    default:
      return candidate;
  }
}

/** Preserves the order of the fields and of each field's candidates. */
export function groupByField(candidates: readonly Candidate[]): Reading {
  return Object.fromEntries(groupBy(candidates, ({field}) => field));
}
