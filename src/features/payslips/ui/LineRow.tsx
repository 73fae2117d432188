import ReceiptPoundSterling from 'lucide-react-native/icons/receipt-pound-sterling';
import type {ReactElement} from 'react';
import type {PayslipLine} from '@/entities/payslip/model/payslip';
import {formatOptionalPence} from '@/shared/lib/money';
import {NavigationRow} from '@/shared/ui/NavigationRow';

interface LineRowProps {
  line: PayslipLine;
  onPress(): void;
}

export function LineRow({line, onPress}: LineRowProps): ReactElement {
  const isManual = line.kind === 'manual';
  return (
    <NavigationRow
      icon={ReceiptPoundSterling}
      title={
        formatOptionalPence(line.amountPence) ||
        (isManual ? 'Paid in full' : 'Amount not read')
      }
      subtitle={isManual ? 'Linked by you' : line.text}
      onPress={onPress}
    />
  );
}
