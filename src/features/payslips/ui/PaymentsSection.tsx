import {Fragment, type ReactElement, useState} from 'react';
import {Divider} from '@/components/ui/Divider';
import {Pressable} from '@/components/ui/Pressable';
import type {PayStatus} from '@/entities/payslip/model/jobPayment';
import type {Reconciliation} from '@/entities/payslip/model/reconcile';
import {Section} from '@/shared/ui/Section';
import {PaymentRow} from './PaymentRow';
import {PaymentSheet} from './PaymentSheet';

interface PaymentsSectionProps {
  title: string;
  reconciliation: Reconciliation;
  /** The statuses to list, in order. */
  statuses: readonly PayStatus[];
}

/** Renders nothing if no job has one of `statuses`. */
export function PaymentsSection({
  title,
  reconciliation,
  statuses,
}: PaymentsSectionProps): ReactElement | null {
  const {payslip} = reconciliation;
  const [selectedJobId, setSelectedJobId] = useState<string | null>(null);
  const payments = statuses.flatMap(status =>
    reconciliation.payments.filter(payment => payment.status === status),
  );
  const selectedPayment = payments.find(({job}) => job.id === selectedJobId);
  if (payments.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      {payments.map((payment, index) => (
        <Fragment key={payment.job.id}>
          {index > 0 && <Divider />}
          <Pressable
            className="-my-1"
            onPress={() => setSelectedJobId(payment.job.id)}>
            <PaymentRow payslip={payslip} payment={payment} />
          </Pressable>
        </Fragment>
      ))}
      {selectedPayment && (
        <PaymentSheet
          payslip={payslip}
          payment={selectedPayment}
          onClose={() => setSelectedJobId(null)}
        />
      )}
    </Section>
  );
}
