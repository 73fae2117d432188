import {useNavigation} from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import type {ReactElement} from 'react';
import {Divider} from '@/components/ui/Divider';
import {linkJobs, unlinkJob} from '@/entities/payslip/model/payslipCommands';
import {useDatabase} from '@/shared/db/useDatabaseQuery';
import {formatOptionalPence} from '@/shared/lib/money';
import {ListRow} from '@/shared/ui/ListRow';
import {Sheet} from '@/shared/ui/Sheet';
import {useAction} from '@/shared/ui/useAction';
import {ValueRow} from '@/shared/ui/ValueRow';
import {LineRow} from './LineRow';
import {type PaymentProps, PaymentRow} from './PaymentRow';

interface PaymentSheetProps extends PaymentProps {
  onClose(): void;
}

export function PaymentSheet({
  payslip,
  payment,
  onClose,
}: PaymentSheetProps): ReactElement {
  const navigation = useNavigation();
  const database = useDatabase();
  const {job, lines} = payment;
  const isLinked = lines.length > 0;
  const toggleLink = useAction(async () => {
    await (isLinked
      ? unlinkJob(database, payslip.id, job.id)
      : linkJobs(database, payslip.id, [job.id]));
    onClose();
  }, 'The link was not changed.');

  return (
    <Sheet title={`Job ${job.jobNumber}`} onClose={onClose}>
      <PaymentRow payslip={payslip} payment={payment} />
      <ValueRow label="Route" value={job.route} />
      <ValueRow
        label="You logged"
        value={formatOptionalPence(job.earnedPence)}
      />
      <Divider />
      {lines.map(line => (
        <LineRow
          key={line.id}
          line={line}
          onPress={() => {
            onClose();
            navigation.navigate('PayslipLine', {payslip, line});
          }}
        />
      ))}
      <ListRow
        icon={isLinked ? Unlink : Link}
        title={
          isLinked ? 'Unlink from this payslip' : 'Link as paid by this payslip'
        }
        onPress={toggleLink.run}
      />
      <ListRow
        icon={ClipboardList}
        title="Open the job"
        onPress={() => {
          onClose();
          navigation.navigate('JobDetail', {jobId: job.id});
        }}
      />
    </Sheet>
  );
}
