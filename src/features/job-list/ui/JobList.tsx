import {useNavigation} from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {Button} from '@/components/ui/Button';
import {hasAnyJob} from '@/entities/job/model/jobRepository';
import {useDatabaseQuery} from '@/shared/db/useDatabaseQuery';
import {useRouteResult} from '@/shared/lib/useRouteResult';
import {EmptyState} from '@/shared/ui/EmptyState';
import {FloatingButton} from '@/shared/ui/FloatingButton';
import {SearchInput} from '@/shared/ui/SearchInput';
import {NO_FILTER} from '../model/useJobList';
import {JobResults} from './JobResults';
import {StatusFilter} from './StatusFilter';

interface JobListProps {
  /** When it changes, the filter and the scroll position reset, so that the new job is visible. */
  createdJobId: string | undefined;
}

export function JobList({createdJobId}: JobListProps): ReactElement {
  const navigation = useNavigation();
  const [filter, setFilter] = useState(NO_FILTER);
  const isLogEmpty = useDatabaseQuery(['hasAnyJob'], hasAnyJob).data === false;

  useRouteResult(createdJobId, () => setFilter({...NO_FILTER}));

  function openNewJob(): void {
    navigation.navigate('JobForm', {});
  }

  if (isLogEmpty) {
    return (
      <EmptyState
        icon={ClipboardList}
        title="No jobs yet"
        message="Log your first collection. It is kept on this phone and needs no signal.">
        <Button icon={Plus} label="New Job" onPress={openNewJob} />
        <Button
          variant="link"
          label="Restore from a backup"
          onPress={() => navigation.navigate('Restore')}
        />
      </EmptyState>
    );
  }

  return (
    <>
      <View className="px-4 pt-4">
        <SearchInput
          label="Search jobs"
          placeholder="Registration or job number"
          value={filter.searchText}
          onChange={searchText => setFilter({...filter, searchText})}
        />
      </View>
      <StatusFilter
        status={filter.status}
        onChange={status => setFilter({...filter, status})}
      />
      <JobResults filter={filter} onClearFilter={() => setFilter(NO_FILTER)} />
      <FloatingButton label="New Job" onPress={openNewJob} />
    </>
  );
}
