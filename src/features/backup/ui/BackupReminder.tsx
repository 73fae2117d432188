import {useNavigation} from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {IconButton} from '@/components/ui/IconButton';
import {Pressable} from '@/components/ui/Pressable';
import {Text} from '@/components/ui/Text';
import {useSetting} from '@/entities/settings/model/settings';
import {useClockValue} from '@/shared/lib/useNow';
import {useAction} from '@/shared/ui/useAction';
import {postponeReminder} from '../model/backupCommands';
import {isReminderDue} from '../model/reminder';
import {useBackupManager, useBackupStatus} from '../model/useBackupManager';

export function BackupReminder(): ReactElement | null {
  const navigation = useNavigation();
  const manager = useBackupManager();
  const reminderDueAt = useBackupStatus(status => status.reminderDueAt);
  const isDue = useClockValue(now => isReminderDue({reminderDueAt}, now));
  const prefersFile = useSetting('driveBackupOn');
  const dismiss = useAction(
    () => postponeReminder(manager),
    'The reminder was not put off.',
  );

  if (!isDue) {
    return null;
  }
  return (
    <View className="flex-row items-center bg-primary-tint pl-4 pr-1">
      <Pressable
        className="min-h-12 flex-1 flex-row flex-wrap content-center justify-between gap-x-2 py-1"
        onPress={() =>
          navigation.navigate(prefersFile ? 'FileBackup' : 'Backup')
        }>
        <Text variant="caption" className="shrink">
          No backup for over a week
        </Text>
        <Text variant="label" color="primary" className="underline">
          {prefersFile ? 'Save a backup' : 'Back up'}
        </Text>
      </Pressable>
      <IconButton
        icon={X}
        label="Remind me next week"
        color="muted"
        onPress={dismiss.run}
      />
    </View>
  );
}
