import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import {type ReactElement, useEffect, useRef} from 'react';
import {Button} from '@/components/ui/Button';
import type {Job} from '@/entities/job/model/job';
import {CARD_LIST_PROPS} from '@/shared/ui/cardListProps';
import {EmptyState} from '@/shared/ui/EmptyState';
import {QueryView} from '@/shared/ui/QueryView';
import {type JobFilter, useJobList} from '../model/useJobList';
import {JobRow} from './JobRow';

interface JobResultsProps {
  filter: JobFilter;
  onClearFilter(): void;
}

export function JobResults({
  filter,
  onClearFilter,
}: JobResultsProps): ReactElement {
  const jobsQuery = useJobList(filter);
  const listRef = useRef<FlashListRef<Job>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [filter]);

  return (
    <QueryView query={jobsQuery}>
      {jobs => (
        <FlashList
          ref={listRef}
          data={jobs}
          keyExtractor={getJobKey}
          renderItem={renderJob}
          {...CARD_LIST_PROPS}
          onEndReached={() =>
            jobsQuery.hasNextPage &&
            jobsQuery.fetchNextPage({cancelRefetch: false})
          }
          onEndReachedThreshold={2}
          ListEmptyComponent={
            <EmptyState
              icon={SearchX}
              title="No matching jobs"
              message="Try part of a registration, job number, VIN or postcode.">
              <Button
                variant="tinted"
                label="Show all jobs"
                onPress={onClearFilter}
              />
            </EmptyState>
          }
        />
      )}
    </QueryView>
  );
}

function getJobKey(job: Job): string {
  return job.id;
}

function renderJob({item}: ListRenderItemInfo<Job>): ReactElement {
  return <JobRow job={item} />;
}
