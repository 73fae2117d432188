import {getDepartureTime} from '@/entities/handover/model/arrival';
import {
  describeDistanceDriven,
  describeWaitingTime,
  hasRecord,
} from '@/entities/handover/model/describeRecord';
import {type Evidence, STOPS} from '@/entities/handover/model/handover';
import {type Stop, STOP_LABELS} from '@/entities/job/model/job';
import type {DistanceUnit} from '@/shared/lib/distance';
import {buildFields, type Field} from '@/shared/pdf/blocks/fields';
import type {Section} from '@/shared/pdf/blocks/sections';
import {buildRecordColumns} from './recordColumns';

/** The condition page. Derived values have their own section, because no signature covers them. */
export function buildConditionSections(
  evidence: Evidence,
  unit: DistanceUnit,
): Section[] {
  if (!STOPS.some(stop => hasRecord(evidence, stop))) {
    return [];
  }
  const distance = describeDistanceDriven(evidence.handover, unit);
  const derivedFields: Field[] = [
    ...STOPS.map(stop => buildWaitingField(evidence, stop)),
    [distance.label, distance.value],
  ];
  return [
    {
      title: 'Condition',
      startsPage: true,
      blocks: buildRecordColumns(evidence, unit),
    },
    {
      title: 'Waiting and mileage',
      blocks: buildFields(derivedFields, derivedFields.length),
    },
  ];
}

function buildWaitingField(evidence: Evidence, stop: Stop): Field {
  const waitingTime = describeWaitingTime(evidence, stop);
  const isCorrected =
    evidence.handover[stop].arrival?.isCorrected ||
    getDepartureTime(evidence, stop)?.isCorrected;
  return [
    `Waited at ${STOP_LABELS[stop].toLowerCase()}`,
    waitingTime && isCorrected
      ? `${waitingTime} (from a corrected time)`
      : waitingTime,
  ];
}
