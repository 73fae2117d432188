import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Badge} from '@/components/ui/Badge';
import {Card} from '@/components/ui/Card';
import {Pressable} from '@/components/ui/Pressable';
import {Text} from '@/components/ui/Text';
import {isDisputed} from '@/entities/payslip/model/jobPayment';
import type {Payslip} from '@/entities/payslip/model/payslip';
import type {Reconciliation} from '@/entities/payslip/model/reconcile';
import {formatDateRange} from '@/shared/lib/dateRange';
import {formatOptionalPence} from '@/shared/lib/money';
import {formatCount} from '@/shared/lib/text';
import {summarizeShortfall} from '../model/payMessages';
import {useReconciliation} from '../model/payslipQueries';
import {useOpenPayslip} from '../model/useOpenPayslip';

const ROW_CLASS_NAME =
  'min-h-7 flex-row flex-wrap items-center justify-between gap-x-3';

export function PayslipCard({payslip}: {payslip: Payslip}): ReactElement {
  const openPayslip = useOpenPayslip();
  const {data: reconciliation} = useReconciliation(payslip.id);
  return (
    <Pressable className="mb-3" onPress={() => openPayslip(payslip)}>
      <Card className="gap-1 py-3">
        <View className={ROW_CLASS_NAME}>
          <Text variant="value" numberOfLines={2} className="max-w-full shrink">
            {payslip.period
              ? formatDateRange(payslip.period)
              : payslip.fileName}
          </Text>
          <Text variant="title">{formatOptionalPence(payslip.netPence)}</Text>
        </View>
        <View className={ROW_CLASS_NAME}>
          {!payslip.isConfirmed && (
            <Badge label="Confirm the figures" tone="warning" />
          )}
          {reconciliation && (
            <>
              <Text variant="caption" color="muted">
                {formatCount(reconciliation.periodJobCount, 'job')}
              </Text>
              <ResultBadge reconciliation={reconciliation} />
            </>
          )}
        </View>
      </Card>
    </Pressable>
  );
}

function ResultBadge({
  reconciliation,
}: {
  reconciliation: Reconciliation;
}): ReactElement | null {
  const {payments, periodJobCount} = reconciliation;
  const unknownCount = payments.filter(
    ({status}) => status === 'unknown',
  ).length;
  if (payments.some(isDisputed)) {
    return <Badge label={summarizeShortfall(reconciliation)} tone="danger" />;
  }
  if (unknownCount > 0) {
    return <Badge label={`${unknownCount} unknown`} tone="neutral" />;
  }
  return periodJobCount > 0 ? <Badge label="All paid" tone="success" /> : null;
}
