import {EMPTY_VEHICLE_DETAILS} from '@/entities/vehicle/model/vehicle';
import {
  mergeVehicleDetails,
  type VehicleCheck,
} from '@/entities/vehicle/model/vehicleCheck';
import {getKeys} from '@/shared/lib/object';
import {setFieldValue} from '@/shared/ui/form/setFieldValue';
import {parseRegistration} from '@contract/registration';
import type {JobForm} from './jobFormValues';

/** Fills the vehicle's details, unless the registration was edited while the check was running. */
export function applyVehicleCheck(form: JobForm, check: VehicleCheck): void {
  if (!matchesRegistration(form, check)) {
    return;
  }
  setFieldValue(form, 'vehicleCheck', check);
  const details = mergeVehicleDetails(EMPTY_VEHICLE_DETAILS, check);
  for (const name of getKeys(details)) {
    if (details[name]) {
      setFieldValue(form, name, String(details[name]));
    }
  }
}

/** Once the registration changes, removes the check and the details that it filled. */
export function removeObsoleteCheck(form: JobForm): void {
  const check = form.getValues('vehicleCheck');
  if (!check || matchesRegistration(form, check)) {
    return;
  }
  setFieldValue(form, 'vehicleCheck', null);
  const details = mergeVehicleDetails(EMPTY_VEHICLE_DETAILS, check);
  for (const name of getKeys(details)) {
    if (form.getValues(name) === String(details[name])) {
      setFieldValue(form, name, '');
    }
  }
}

function matchesRegistration(form: JobForm, check: VehicleCheck): boolean {
  return parseRegistration(form.getValues('reg')) === check.reg;
}
