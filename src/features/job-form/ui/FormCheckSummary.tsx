import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {CheckSummary} from '@/entities/vehicle/ui/CheckSummary';
import {useToday} from '@/shared/lib/useNow';
import type {JobForm} from '../model/jobFormValues';

export function FormCheckSummary({form}: {form: JobForm}): ReactElement | null {
  const check = useWatch({control: form.control, name: 'vehicleCheck'});
  const today = useToday();
  return check && <CheckSummary check={check} referenceDate={today} />;
}
