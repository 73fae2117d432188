import type {ReactElement} from 'react';
import {useDatabaseQuery} from '@/shared/db/useDatabaseQuery';
import type {ScreenProps} from '@/shared/lib/navigation';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {loadRecentValues} from '../model/recentValues';
import {JobFormBody} from './JobFormBody';
import {PasteJobButton} from './ScanButtons';

export function JobFormScreen({route}: ScreenProps<'JobForm'>): ReactElement {
  const {source = {type: 'new'}, focusedField} = route.params;
  const recentValuesQuery = useDatabaseQuery(
    ['recentValues'],
    loadRecentValues,
  );
  const isEditing =
    source.type === 'edit' ||
    (source.type === 'unsaved' && source.snapshot.mode === 'edit');

  return (
    <Screen
      title={isEditing ? 'Edit Job' : 'New Job'}
      dismissButton="close"
      headerActions={<PasteJobButton />}>
      <QueryView query={recentValuesQuery}>
        {recentValues => (
          <JobFormBody
            source={source}
            focusedField={focusedField}
            recentValues={recentValues}
          />
        )}
      </QueryView>
    </Screen>
  );
}
