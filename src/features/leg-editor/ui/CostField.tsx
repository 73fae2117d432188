import type {ReactElement} from 'react';
import {useAutofillWarning} from '@/entities/reading/model/autofill';
import {MoneyField} from '@/shared/ui/form/MoneyField';
import type {LegForm} from '../model/legForm';

export function CostField({form}: {form: LegForm}): ReactElement {
  const warning = useAutofillWarning(form, 'cost');
  return (
    <MoneyField
      form={form}
      name="cost"
      nextName="distance"
      label="Cost"
      placeholder="0.00"
      warning={warning}
    />
  );
}
