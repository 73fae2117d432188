import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {BackupReminder} from '@/features/backup/ui/BackupReminder';
import {JobList} from '@/features/job-list/ui/JobList';
import {MonthlyUsage} from '@/features/job-list/ui/MonthlyUsage';
import {Screen} from '@/shared/ui/Screen';
import type {TabRoutes} from '../navigation/routes';

export function JobsScreen({
  route,
}: BottomTabScreenProps<TabRoutes, 'Jobs'>): ReactElement {
  return (
    <Screen title="Jobs" headerActions={<MonthlyUsage />}>
      <BackupReminder />
      <JobList createdJobId={route.params?.createdJobId} />
    </Screen>
  );
}
