import {type ReactElement, useEffect} from 'react';
import {Button} from '@/components/ui/Button';
import {useVehicleCheck} from '@/entities/vehicle/model/useVehicleCheck';
import {VehicleCheckSheet} from '@/entities/vehicle/ui/VehicleCheckSheet';
import {parseRegistration} from '@contract/registration';
import type {JobForm} from '../model/jobFormValues';
import {
  applyVehicleCheck,
  removeObsoleteCheck,
} from '../model/vehicleCheckInput';

export function CheckButton({form}: {form: JobForm}): ReactElement {
  const checker = useVehicleCheck(check => applyVehicleCheck(form, check));

  useEffect(
    () =>
      form.subscribe({
        name: 'reg',
        formState: {values: true},
        callback: () => removeObsoleteCheck(form),
      }),
    [form],
  );

  function handlePress(): void {
    const regText = form.getValues('reg');
    const reg = parseRegistration(regText);
    if (reg) {
      checker.startCheck(reg);
    } else if (regText.trim() === '') {
      form.setError(
        'reg',
        {message: 'Enter the registration to check.'},
        {shouldFocus: true},
      );
    } else {
      form.trigger('reg', {shouldFocus: true});
    }
  }

  return (
    <>
      <Button
        variant="tinted"
        label="Check"
        className="grow"
        onPress={handlePress}
      />
      <VehicleCheckSheet checker={checker} />
    </>
  );
}
