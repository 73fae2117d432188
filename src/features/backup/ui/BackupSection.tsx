import {useNavigation} from '@react-navigation/native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import FolderUp from 'lucide-react-native/icons/folder-up';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {Badge} from '@/components/ui/Badge';
import {Divider} from '@/components/ui/Divider';
import {Spinner} from '@/components/ui/Spinner';
import type {Tone} from '@/components/ui/theme/tokens';
import {formatDateTime} from '@/shared/lib/londonTime';
import {ListRow} from '@/shared/ui/ListRow';
import {NavigationRow} from '@/shared/ui/NavigationRow';
import {Section} from '@/shared/ui/Section';
import {SwitchRow} from '@/shared/ui/SwitchRow';
import type {CloudState} from '../model/backupStatus';
import {useCloudBackup} from '../model/useCloudBackup';
import {CloudStatus} from './CloudStatus';
import {SaveCodeNotice} from './SaveCodeNotice';

const STATE_BADGES: Record<
  Exclude<CloudState, 'off'>,
  {label: string; tone: Tone}
> = {
  paused: {label: 'Paused', tone: 'warning'},
  uploading: {label: 'Backing up', tone: 'info'},
  conflict: {label: 'Stopped', tone: 'warning'},
  failed: {label: 'Will retry', tone: 'warning'},
  pending: {label: 'Waiting', tone: 'neutral'},
  upToDate: {label: 'Up to date', tone: 'success'},
};

export function BackupSection(): ReactElement {
  const navigation = useNavigation();
  const cloud = useCloudBackup();
  const {state, status, setOn, deleteBackup} = cloud;
  const canDelete =
    state === 'off' ? status.headId !== null : state !== 'conflict';

  return (
    <Section
      title="Backup"
      accessory={state !== 'off' && <Badge {...STATE_BADGES[state]} />}>
      <SwitchRow
        title="App Cloud"
        subtitle="Automatic and encrypted, with Pro"
        isOn={state !== 'off'}
        onChange={setOn.run}
      />
      {state !== 'off' && <CloudStatus cloud={cloud} />}
      <SaveCodeNotice />
      <Divider />
      <NavigationRow
        icon={KeyRound}
        title="Restore Code"
        subtitle="Opens your backups on a new phone"
        onPress={() => navigation.navigate('RestoreCode')}
      />
      <NavigationRow
        icon={FolderUp}
        title="Cloud-drive folder"
        subtitle={
          status.fileBackupAt === null
            ? 'Save a backup file, free'
            : `Last saved ${formatDateTime(status.fileBackupAt)}`
        }
        onPress={() => navigation.navigate('FileBackup')}
      />
      <NavigationRow
        icon={CloudDownload}
        title="Restore from code"
        subtitle={
          status.stagingId === null
            ? 'From App Cloud or a backup file'
            : 'A restore is not finished'
        }
        onPress={() => navigation.navigate('Restore')}
      />
      {canDelete && (
        <ListRow
          isDestructive
          icon={Trash}
          title="Delete cloud backup"
          trailing={deleteBackup.isRunning && <Spinner />}
          onPress={deleteBackup.run}
        />
      )}
    </Section>
  );
}
