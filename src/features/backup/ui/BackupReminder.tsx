import {useNavigation} from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {IconButton} from '@/components/ui/IconButton';
import {Pressable} from '@/components/ui/Pressable';
import {Text} from '@/components/ui/Text';
import {useSetting} from '@/entities/settings/model/settings';
import {useClockValue} from '@/shared/lib/useNow';
import type {LabeledAction} from '@/shared/ui/labeledAction';
import {useAction} from '@/shared/ui/useAction';
import {postponeReminder} from '../model/backupCommands';
import {isCodeUnsaved} from '../model/backupStatus';
import {isReminderDue} from '../model/reminder';
import {useBackupManager, useBackupStatus} from '../model/useBackupManager';

export function BackupReminder(): ReactElement | null {
  const navigation = useNavigation();
  const manager = useBackupManager();
  const reminderDueAt = useBackupStatus(status => status.reminderDueAt);
  const isDue = useClockValue(now => isReminderDue({reminderDueAt}, now));
  const hasUnsavedCode = useBackupStatus(isCodeUnsaved);
  const prefersFile = useSetting('driveBackupOn');
  const dismiss = useAction(
    () => postponeReminder(manager),
    'The reminder was not put off.',
  );

  if (isDue) {
    const action = prefersFile
      ? {
          label: 'Save a backup',
          onPress: () => navigation.navigate('FileBackup'),
        }
      : {label: 'Back up', onPress: () => navigation.navigate('Backup')};
    return (
      <ReminderLine message="No backup for over a week" action={action}>
        <IconButton
          icon={X}
          label="Remind me next week"
          color="muted"
          className="-mr-3"
          onPress={dismiss.run}
        />
      </ReminderLine>
    );
  }
  // Also shown here because a phone-to-phone transfer changes the code without a visit to Settings.
  if (hasUnsavedCode) {
    return (
      <ReminderLine
        message="Keep your new Restore Code safe"
        action={{
          label: 'Show it',
          onPress: () => navigation.navigate('RestoreCode'),
        }}
      />
    );
  }
  return null;
}

interface ReminderLineProps {
  message: string;
  action: LabeledAction;
  children?: ReactNode;
}

function ReminderLine({
  message,
  action,
  children,
}: ReminderLineProps): ReactElement {
  return (
    <View className="flex-row items-center bg-primary-tint px-4">
      <Pressable
        className="min-h-12 flex-1 flex-row flex-wrap content-center justify-between gap-x-2 py-1"
        onPress={action.onPress}>
        <Text variant="caption" className="shrink">
          {message}
        </Text>
        <Text variant="label" color="primary" className="underline">
          {action.label}
        </Text>
      </Pressable>
      {children}
    </View>
  );
}
