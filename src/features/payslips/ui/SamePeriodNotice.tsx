import type {ReactElement} from 'react';
import {type UseFormReturn, useWatch} from 'react-hook-form';
import {listPayslipsForPeriod} from '@/entities/payslip/model/payslipRepository';
import {useDatabaseQuery} from '@/shared/db/useDatabaseQuery';
import {Notice} from '@/shared/ui/Notice';
import type {PayslipFormValues} from '../model/payslipForm';

interface SamePeriodNoticeProps {
  form: UseFormReturn<PayslipFormValues>;
  payslipId: string;
}

/** Catches a second copy of a statement whose bytes differ, such as a photo of an imported PDF. */
export function SamePeriodNotice({
  form,
  payslipId,
}: SamePeriodNoticeProps): ReactElement | null {
  const [start, end] = useWatch({
    control: form.control,
    name: ['start', 'end'],
  });
  const {data: payslips} = useDatabaseQuery(
    ['periodPayslips', start, end],
    database => listPayslipsForPeriod(database, {start, end}),
  );
  return payslips?.some(({id}) => id !== payslipId) ? (
    <Notice
      tone="warning"
      title="Another payslip has these dates"
      message="If this is a second copy, delete it, or its jobs will count as paid twice."
    />
  ) : null;
}
