import type {ReactElement} from 'react';
import {useDatabaseQuery} from '@/shared/db/useDatabaseQuery';
import {getLondonDate} from '@/shared/lib/londonTime';
import type {ScreenProps} from '@/shared/lib/navigation';
import {useServices} from '@/shared/services/services';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {loadNewLegDefaults} from '../model/newLegDefaults';
import {LegEditorBody} from './LegEditorBody';

export function LegEditorScreen({
  route,
}: ScreenProps<'LegEditor'>): ReactElement {
  const {jobId, leg} = route.params;
  return (
    <Screen
      title={leg ? 'Edit Travel Leg' : 'New Travel Leg'}
      dismissButton="close">
      {leg ? (
        <LegEditorBody initialDetails={leg} legId={leg.id} />
      ) : (
        <NewLegBody jobId={jobId} />
      )}
    </Screen>
  );
}

function NewLegBody({jobId}: {jobId: string}): ReactElement {
  const {clock} = useServices();
  const defaultsQuery = useDatabaseQuery(['newLegDefaults', jobId], database =>
    loadNewLegDefaults(database, jobId, getLondonDate(clock.now())),
  );
  return (
    <QueryView query={defaultsQuery}>
      {defaults => <LegEditorBody initialDetails={defaults} />}
    </QueryView>
  );
}
