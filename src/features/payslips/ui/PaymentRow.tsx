import type {ReactElement} from 'react';
import {Badge} from '@/components/ui/Badge';
import type {Tone} from '@/components/ui/theme/tokens';
import {JobStatusBadge} from '@/entities/job/ui/JobStatusBadge';
import type {JobPayment, PayStatus} from '@/entities/payslip/model/jobPayment';
import type {ConfirmedPayslip} from '@/entities/payslip/model/payslip';
import {formatPence} from '@/shared/lib/money';
import {JobPayRow} from './JobPayRow';

export const PAY_BADGES: Record<
  Exclude<PayStatus, 'notOwed'>,
  {label: string; tone: Tone}
> = {
  notListed: {label: 'Not listed', tone: 'danger'},
  short: {label: 'Short', tone: 'danger'},
  unknown: {label: 'Unknown', tone: 'neutral'},
  paid: {label: 'Paid', tone: 'success'},
  onOtherPayslip: {label: 'Other payslip', tone: 'info'},
};

export interface PaymentProps {
  payslip: ConfirmedPayslip;
  payment: JobPayment;
}

export function PaymentRow({payslip, payment}: PaymentProps): ReactElement {
  const {job, status} = payment;
  return (
    <JobPayRow
      job={job}
      referenceDate={payslip.period.end}
      title={describePaidAmount(payment)}
      trailing={
        status === 'notOwed' ? (
          <JobStatusBadge status={job.status} />
        ) : (
          <Badge {...PAY_BADGES[status]} />
        )
      }
    />
  );
}

function describePaidAmount({
  status,
  paidPence,
  shortfallPence,
}: JobPayment): string | undefined {
  if (status === 'short') {
    return `${formatPence(paidPence)} of ${formatPence(paidPence + shortfallPence)}`;
  }
  return paidPence > 0 ? formatPence(paidPence) : undefined;
}
