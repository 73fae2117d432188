import type {ReactElement} from 'react';
import {AboutLink} from '@/features/about/ui/AboutLink';
import {BackupSection} from '@/features/backup/ui/BackupSection';
import {ExportLogLink} from '@/features/pdf-export/ui/ExportLogLink';
import {DriverSection} from '@/features/preferences/ui/DriverSection';
import {PreferencesSection} from '@/features/preferences/ui/PreferencesSection';
import {SubscriptionSection} from '@/features/upgrade/ui/SubscriptionSection';
import {Screen} from '@/shared/ui/Screen';
import {ScrollBody} from '@/shared/ui/ScrollBody';

export function SettingsScreen(): ReactElement {
  return (
    <Screen title="Settings">
      <ScrollBody>
        <DriverSection />
        <BackupSection />
        <ExportLogLink />
        <SubscriptionSection />
        <PreferencesSection />
        <AboutLink />
      </ScrollBody>
    </Screen>
  );
}
