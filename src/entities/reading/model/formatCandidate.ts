import {formatAddress} from '@/entities/address/model/address';
import {STOP_LABELS} from '@/entities/job/model/job';
import {LEG_MODE_LABELS} from '@/entities/leg/model/leg';
import {type DistanceUnit, formatDistance} from '@/shared/lib/distance';
import {formatPence} from '@/shared/lib/money';
import {formatDate} from '@/shared/lib/plainDate';
import {formatRegistration} from '@contract/registration';
import type {Candidate, ReadingField} from './candidate';

/** In display order. */
export const FIELD_LABELS: Record<ReadingField, string> = {
  reg: 'Registration',
  vin: 'VIN',
  pickupPostcode: STOP_LABELS.pickup,
  dropoffPostcode: STOP_LABELS.dropoff,
  postcode: 'Postcode',
  jobNumber: 'Job number',
  authCode: 'Authorisation code',
  coordinatorName: 'Coordinator name',
  scheduledDate: 'Scheduled date',
  tradePlate: 'Trade plate number',
  mode: 'Mode',
  fromText: 'From',
  toText: 'To',
  costPence: 'Cost',
  distanceMiles: 'Distance',
};

export function formatCandidateValue(
  candidate: Candidate,
  distanceUnit: DistanceUnit,
): string {
  switch (candidate.field) {
    case 'reg':
      return formatRegistration(candidate.value);
    case 'scheduledDate':
      return formatDate(candidate.value);
    case 'mode':
      return LEG_MODE_LABELS[candidate.value];
    case 'costPence':
      return formatPence(candidate.value);
    case 'distanceMiles':
      return formatDistance(candidate.value, distanceUnit);
    default:
      return candidate.value;
  }
}

/** The address that comes with a postcode, without that postcode. Empty if there is none. */
export function formatCandidateAddress({address}: Candidate): string {
  return address ? formatAddress({...address, postcode: ''}) : '';
}
