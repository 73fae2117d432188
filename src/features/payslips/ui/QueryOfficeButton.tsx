import Share2 from 'lucide-react-native/icons/share-2';
import type {ReactElement} from 'react';
import {Button} from '@/components/ui/Button';
import type {Reconciliation} from '@/entities/payslip/model/reconcile';
import {useSetting} from '@/entities/settings/model/settings';
import {useServices} from '@/shared/services/services';
import {useAction} from '@/shared/ui/useAction';
import {buildQueryMessage} from '../model/payMessages';

export function QueryOfficeButton({
  reconciliation,
}: {
  reconciliation: Reconciliation;
}): ReactElement {
  const {shareSheet} = useServices();
  const driverName = useSetting('driverName');
  const share = useAction(
    () => shareSheet.shareText(buildQueryMessage(reconciliation, driverName)),
    'The message was not shared.',
  );
  return (
    <Button
      label="Query with the office"
      icon={Share2}
      className="flex-1"
      onPress={share.run}
    />
  );
}
