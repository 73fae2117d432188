import Pencil from 'lucide-react-native/icons/pencil';
import Wallet from 'lucide-react-native/icons/wallet';
import type {ReactElement} from 'react';
import {IconButton} from '@/components/ui/IconButton';
import {isDisputed, type PayStatus} from '@/entities/payslip/model/jobPayment';
import type {Reconciliation} from '@/entities/payslip/model/reconcile';
import {formatDateRange} from '@/shared/lib/dateRange';
import {formatNumber} from '@/shared/lib/decimal';
import {formatOptionalPence, formatPence} from '@/shared/lib/money';
import type {ScreenProps} from '@/shared/lib/navigation';
import {EmptyState} from '@/shared/ui/EmptyState';
import {FigureCard} from '@/shared/ui/FigureCard';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {ValueRow} from '@/shared/ui/ValueRow';
import {useReconciliation} from '../model/payslipQueries';
import {DocumentButton} from './DocumentButton';
import {LinesSection} from './LinesSection';
import {PaymentsSection} from './PaymentsSection';
import {QueryOfficeButton} from './QueryOfficeButton';
import {ReconciliationNotice} from './ReconciliationNotice';

/** Those that need attention come first. */
const OWED_STATUSES: PayStatus[] = [
  'notListed',
  'short',
  'unknown',
  'paid',
  'onOtherPayslip',
];

export function PayslipDetailScreen({
  navigation,
  route,
}: ScreenProps<'PayslipDetail'>): ReactElement {
  const query = useReconciliation(route.params.payslipId);
  const payslip = query.data?.payslip;
  return (
    <Screen
      title={payslip ? formatDateRange(payslip.period) : 'Payslip'}
      dismissButton="back"
      headerActions={
        payslip && (
          <>
            <DocumentButton payslip={payslip} />
            <IconButton
              icon={Pencil}
              label="Edit payslip"
              color="on-header"
              onPress={() => navigation.navigate('PayslipEditor', {payslip})}
            />
          </>
        )
      }>
      <QueryView query={query}>
        {reconciliation =>
          reconciliation ? (
            <PayslipDetails reconciliation={reconciliation} />
          ) : (
            <EmptyState
              icon={Wallet}
              title="This payslip has been deleted"
              message="Go back to see the others."
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function PayslipDetails({
  reconciliation,
}: {
  reconciliation: Reconciliation;
}): ReactElement {
  const {payslip, payments, refundedPence, loggedPence, periodJobCount} =
    reconciliation;
  return (
    <ScrollBody
      footer={
        payments.some(isDisputed) && (
          <QueryOfficeButton reconciliation={reconciliation} />
        )
      }>
      <FigureCard
        label="Net pay"
        figure={formatOptionalPence(payslip.netPence) || 'Unknown'}>
        <ValueRow
          label="Gross"
          value={formatOptionalPence(payslip.grossPence) || 'Unknown'}
        />
        {refundedPence > 0 && (
          <ValueRow
            label="Expenses refunded"
            value={formatPence(refundedPence)}
          />
        )}
        <ValueRow label="Fees you logged" value={formatPence(loggedPence)} />
        <ValueRow
          label="Jobs in this period"
          value={formatNumber(periodJobCount)}
        />
      </FigureCard>
      <ReconciliationNotice reconciliation={reconciliation} />
      <LinesSection
        title="Which job is this?"
        hint="These lines fit several of your jobs, or none. Tap one to choose."
        payslip={payslip}
        lines={reconciliation.unresolvedLines}
      />
      <PaymentsSection
        title="Jobs"
        reconciliation={reconciliation}
        statuses={OWED_STATUSES}
      />
      <PaymentsSection
        title="Not counted as owed"
        reconciliation={reconciliation}
        statuses={['notOwed']}
      />
      <LinesSection
        title="Other lines"
        hint="These pay no job in your log."
        payslip={payslip}
        lines={reconciliation.unlinkedLines}
      />
    </ScrollBody>
  );
}
