import type {ReactElement} from 'react';
import {Screen} from '@/shared/ui/Screen';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {BackupSection} from './BackupSection';

/** The Backup section of Settings on its own, where the reminder leads. */
export function BackupScreen(): ReactElement {
  return (
    <Screen title="Back Up Your Log" dismissButton="back">
      <ScrollBody>
        <BackupSection />
      </ScrollBody>
    </Screen>
  );
}
