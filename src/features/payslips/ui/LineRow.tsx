import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ReceiptPoundSterling from 'lucide-react-native/icons/receipt-pound-sterling';
import type {ReactElement} from 'react';
import {Icon} from '@/components/ui/Icon';
import type {PayslipLine} from '@/entities/payslip/model/payslip';
import {formatOptionalPence} from '@/shared/lib/money';
import {ListRow} from '@/shared/ui/ListRow';

interface LineRowProps {
  line: PayslipLine;
  onPress(): void;
}

export function LineRow({line, onPress}: LineRowProps): ReactElement {
  const isManual = line.kind === 'manual';
  return (
    <ListRow
      icon={ReceiptPoundSterling}
      title={
        formatOptionalPence(line.amountPence) ||
        (isManual ? 'Paid in full' : 'Amount not read')
      }
      subtitle={isManual ? 'Linked by you' : line.text}
      trailing={<Icon as={ChevronRight} color="muted" />}
      onPress={onPress}
    />
  );
}
