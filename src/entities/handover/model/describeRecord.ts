import type {Stop} from '@/entities/job/model/job';
import {formatStatusTime} from '@/entities/job/model/status';
import {type DistanceUnit, formatDistance} from '@/shared/lib/distance';
import {formatDateTime} from '@/shared/lib/londonTime';
import {getKeys} from '@/shared/lib/object';
import {joinNonEmpty} from '@/shared/lib/text';
import {getWaitingMinutes} from './arrival';
import {
  CONDITION_LABELS,
  type Evidence,
  FUEL_LEVEL_LABELS,
  type Handover,
  ITEM_LABELS,
  KEY_COUNT_LABELS,
  type SignOff,
} from './handover';
import {listMissingShots, SHOTS} from './photoSlots';

interface RecordField {
  label: string;
  /** Empty if it was not recorded. */
  value: string;
}

/** The fields that a signature covers, worded identically for the signer and for the PDF. */
export function listRecordFields(
  evidence: Evidence,
  stop: Stop,
  unit: DistanceUnit,
): RecordField[] {
  const {
    arrival,
    odometerMiles,
    fuelLevel,
    chargePercent,
    keyCount,
    items,
    conditions,
  } = evidence.handover[stop];
  const shotCount =
    SHOTS.length - listMissingShots(evidence.photos, stop).length;
  return Object.entries({
    Arrived: arrival && formatStatusTime(arrival),
    Odometer: odometerMiles !== null && formatDistance(odometerMiles, unit),
    Fuel: fuelLevel && FUEL_LEVEL_LABELS[fuelLevel],
    Charge: chargePercent !== null && `${chargePercent}%`,
    Keys: keyCount && KEY_COUNT_LABELS[keyCount],
    'With the vehicle': joinLabels(ITEM_LABELS, items),
    Conditions: joinLabels(CONDITION_LABELS, conditions),
    'Walk-round': shotCount > 0 && `${shotCount} of ${SHOTS.length} photos`,
  }).map(([label, value]) => ({label, value: value || ''}));
}

export function hasRecord(evidence: Evidence, stop: Stop): boolean {
  const {marks, signOff} = evidence.handover[stop];
  return (
    marks.length > 0 ||
    signOff !== null ||
    listRecordFields(evidence, stop, 'mi').some(({value}) => value !== '')
  );
}

/** Formats as `1 h 5 min`, or as an empty string if the waiting time is unknown. */
export function describeWaitingTime(evidence: Evidence, stop: Stop): string {
  const minutes = getWaitingMinutes(evidence, stop);
  if (minutes === null) {
    return '';
  }
  return joinNonEmpty(
    [minutes >= 60 && `${Math.floor(minutes / 60)} h`, `${minutes % 60} min`],
    ' ',
  );
}

export function describeDistanceDriven(
  {pickup, dropoff}: Handover,
  unit: DistanceUnit,
): RecordField {
  const label = unit === 'mi' ? 'Miles driven' : 'Distance driven';
  if (pickup.odometerMiles === null || dropoff.odometerMiles === null) {
    return {label, value: ''};
  }
  const miles = dropoff.odometerMiles - pickup.odometerMiles;
  return {
    label,
    value:
      miles < 0
        ? 'Unknown: the drop-off reading is lower'
        : formatDistance(miles, unit),
  };
}

export function describeSignOff(signOff: SignOff): string {
  const time = formatDateTime(signOff.at);
  switch (signOff.type) {
    case 'signed':
      return `Signed by ${signOff.name}, ${time}`;
    case 'voided':
      return `Signature void: the record was changed after ${signOff.name} signed on ${time}`;
    case 'nobodyAvailable':
      return `Nobody available to sign, ${time}`;
  }
}

function joinLabels<Key extends string>(
  labels: Record<Key, string>,
  selectedKeys: readonly Key[],
): string {
  return getKeys(labels)
    .filter(key => selectedKeys.includes(key))
    .map(key => labels[key])
    .join(', ');
}
