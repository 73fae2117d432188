import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type {ReactElement} from 'react';
import type {ScreenProps} from '@/shared/lib/navigation';
import {Screen} from '@/shared/ui/Screen';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {useRestore} from '../model/useRestore';
import {useRestoreForm} from '../model/useRestoreForm';
import {IntroCard} from './IntroCard';
import {RestoreCodeForm} from './RestoreCodeForm';
import {RestoreConfirmation} from './RestoreConfirmation';
import {TaskProgress} from './TaskProgress';

export function RestoreScreen({
  navigation,
}: ScreenProps<'Restore'>): ReactElement {
  const {step, restoreFrom} = useRestore();
  const restoreForm = useRestoreForm(async (location, code, controls) => {
    await restoreFrom(location, code, controls);
    // Remounts the tabs, whose forms hold the values of the old log.
    navigation.reset({routes: [{name: 'Tabs'}]});
  });
  const {progress, cancel} = restoreForm.task;

  return (
    <Screen title="Restore" dismissButton="back">
      {step.name === 'enteringCode' && <RestoreCodeForm {...restoreForm} />}
      {step.name === 'confirming' && (
        <RestoreConfirmation step={step} onCancel={cancel} />
      )}
      {step.name === 'restoring' && (
        <ScrollBody>
          <IntroCard
            icon={CloudDownload}
            title="Bringing your log back"
            message="Keep this screen open. If it stops, start it again and it carries on from where it was. This phone’s log changes only at the very end.">
            <TaskProgress
              label="Restoring"
              fraction={progress ?? 0}
              onCancel={cancel}
            />
          </IntroCard>
        </ScrollBody>
      )}
    </Screen>
  );
}
