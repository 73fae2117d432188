import type {ReactElement, ReactNode} from 'react';
import {useStore} from 'zustand';
import {TextScaleContext} from '@/components/ui/theme/ThemeProvider';
import {DictationProvider} from '@/entities/dictation/ui/DictationProvider';
import {PhotoQueueContext} from '@/entities/photo/model/photoQueue';
import {
  SettingsStoreContext,
  TEXT_SCALES,
} from '@/entities/settings/model/settings';
import {EntitlementStoreContext} from '@/entities/subscription/model/useIsPro';
import {BackupManagerContext} from '@/features/backup/model/useBackupManager';
import {useBackupScheduler} from '@/features/backup/model/useBackupScheduler';
import {FileStoreContext} from '@/shared/files/fileStore';
import type {Logbook} from '../startup/openLogbook';
import {useMaintenance} from '../startup/useMaintenance';
import {DatabaseProvider} from './DatabaseProvider';

interface LogbookProviderProps {
  logbook: Logbook;
  children: ReactNode;
}

export function LogbookProvider({
  logbook,
  children,
}: LogbookProviderProps): ReactElement {
  const textSize = useStore(
    logbook.settingsStore,
    settings => settings.textSize,
  );
  useMaintenance(logbook);
  useBackupScheduler(logbook.backupManager);

  return (
    <DatabaseProvider database={logbook.database}>
      <FileStoreContext value={logbook.fileStore}>
        <SettingsStoreContext value={logbook.settingsStore}>
          <EntitlementStoreContext value={logbook.entitlementStore}>
            <TextScaleContext value={TEXT_SCALES[textSize]}>
              <DictationProvider>
                <BackupManagerContext value={logbook.backupManager}>
                  <PhotoQueueContext value={logbook.photoQueue}>
                    {children}
                  </PhotoQueueContext>
                </BackupManagerContext>
              </DictationProvider>
            </TextScaleContext>
          </EntitlementStoreContext>
        </SettingsStoreContext>
      </FileStoreContext>
    </DatabaseProvider>
  );
}
