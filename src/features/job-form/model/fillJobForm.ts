import {createAddress} from '@/entities/address/model/address';
import type {Acceptance} from '@/entities/reading/model/acceptance';
import type {Candidate} from '@/entities/reading/model/candidate';
import {type FieldUpdate, fillForm} from '@/entities/reading/model/fillForm';
import {formatRegistration} from '@contract/registration';
import type {AddressInput, JobForm, JobFormValues} from './jobFormValues';

export function fillJobForm(form: JobForm, acceptance: Acceptance): void {
  fillForm(
    {
      form,
      getFieldUpdate,
      setAutofills: autofills => form.setValue('autofills', autofills),
    },
    acceptance,
  );
}

function getFieldUpdate(
  candidate: Candidate,
): FieldUpdate<JobFormValues> | null {
  switch (candidate.field) {
    case 'reg':
      return {name: 'reg', value: formatRegistration(candidate.value)};
    case 'pickupPostcode':
      return {name: 'pickup', value: getAddressInput(candidate)};
    case 'dropoffPostcode':
      return {name: 'dropoff', value: getAddressInput(candidate)};
    case 'vin':
    case 'jobNumber':
    case 'authCode':
    case 'coordinatorName':
    case 'tradePlate':
    case 'scheduledDate':
      return {name: candidate.field, value: candidate.value};
    default:
      return null;
  }
}

function getAddressInput({
  value,
  address,
}: Candidate<'pickupPostcode' | 'dropoffPostcode'>): AddressInput {
  return {text: '', selected: address ?? createAddress({postcode: value})};
}
