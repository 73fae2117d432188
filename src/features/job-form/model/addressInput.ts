import {type Address, formatAddress} from '@/entities/address/model/address';
import type {Stop} from '@/entities/job/model/job';
import {setFieldValue} from '@/shared/ui/form/setFieldValue';
import type {JobForm} from './jobFormValues';

export function selectAddress(
  form: JobForm,
  stop: Stop,
  address: Address,
): void {
  setFieldValue(form, `${stop}.text`, '');
  setFieldValue(form, `${stop}.selected`, address);
}

/** Turns the selected address back into editable text. */
export function editAddress(form: JobForm, stop: Stop, address: Address): void {
  setFieldValue(form, `${stop}.text`, formatAddress(address));
  setFieldValue(form, `${stop}.selected`, null);
}
