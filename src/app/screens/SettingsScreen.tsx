import type {ReactElement} from 'react';
import {AboutLink} from '@/features/about/ui/AboutLink';
import {BackupSection} from '@/features/backup/ui/BackupSection';
import {ExportLogSection} from '@/features/pdf-export/ui/ExportLogSection';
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
        <PreferencesSection />
        <BackupSection />
        <ExportLogSection />
        <SubscriptionSection />
        <AboutLink />
      </ScrollBody>
    </Screen>
  );
}
