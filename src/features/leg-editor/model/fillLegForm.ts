import type {Acceptance} from '@/entities/reading/model/acceptance';
import type {Candidate} from '@/entities/reading/model/candidate';
import {type FieldUpdate, fillForm} from '@/entities/reading/model/fillForm';
import {type DistanceUnit, formatDistanceInput} from '@/shared/lib/distance';
import {formatPenceInput} from '@/shared/lib/money';
import type {LegForm, LegFormValues} from './legForm';

export function fillLegForm(
  form: LegForm,
  acceptance: Acceptance,
  distanceUnit: DistanceUnit,
): void {
  fillForm(
    {
      form,
      getFieldUpdate: candidate => getFieldUpdate(candidate, distanceUnit),
      setAutofills: autofills => form.setValue('autofills', autofills),
    },
    acceptance,
  );
}

function getFieldUpdate(
  candidate: Candidate,
  distanceUnit: DistanceUnit,
): FieldUpdate<LegFormValues> | null {
  switch (candidate.field) {
    case 'costPence':
      return {name: 'cost', value: formatPenceInput(candidate.value)};
    case 'distanceMiles':
      return {
        name: 'distance',
        value: formatDistanceInput(candidate.value, distanceUnit),
      };
    case 'mode':
    case 'fromText':
    case 'toText':
      return {name: candidate.field, value: candidate.value};
    default:
      return null;
  }
}
