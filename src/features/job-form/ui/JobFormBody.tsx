import {type ReactElement, useEffect, useState} from 'react';
import {View} from 'react-native';
import type {Stop} from '@/entities/job/model/job';
import {DiscardGuard} from '@/shared/ui/form/DiscardGuard';
import {SaveButton} from '@/shared/ui/form/SaveButton';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {
  createInitialSnapshot,
  type JobFormSource,
} from '../model/jobFormSource';
import type {RecentValues} from '../model/recentValues';
import {useJobEditor} from '../model/useJobEditor';
import {AddressSection} from './AddressSection';
import {DetailsSection} from './DetailsSection';
import {IdentifiersCard} from './IdentifiersCard';
import {PaySection} from './PaySection';
import {RestoreLink} from './RestoreLink';
import {ScanJobSheetButton} from './ScanButtons';
import {SpeakJobButton} from './SpeakJobButton';
import {VehicleSection} from './VehicleSection';

/** A field that Job Detail can open the form on. */
export type FocusableField = `${Stop}.text` | 'fee' | 'cancellationFee';

interface JobFormBodyProps {
  source: JobFormSource;
  focusedField: FocusableField | undefined;
  recentValues: RecentValues;
}

export function JobFormBody({
  source,
  focusedField,
  recentValues,
}: JobFormBodyProps): ReactElement {
  const [initialSnapshot] = useState(() =>
    createInitialSnapshot(source, recentValues.lastJob),
  );
  const {editor, save, discard} = useJobEditor(initialSnapshot);
  const {form} = editor;

  useEffect(() => {
    if (focusedField) {
      form.setFocus(focusedField);
    }
  }, [form, focusedField]);

  return (
    <ScrollBody footer={<SaveButton action={save} />}>
      {!recentValues.lastJob && <RestoreLink />}
      <View className="flex-row flex-wrap gap-2">
        <ScanJobSheetButton />
        <SpeakJobButton form={form} recentValues={recentValues} />
      </View>
      <IdentifiersCard form={form} />
      <AddressSection form={form} stop="pickup" recentValues={recentValues} />
      <AddressSection form={form} stop="dropoff" recentValues={recentValues} />
      <DetailsSection
        form={form}
        coordinatorNames={recentValues.coordinatorNames}
      />
      <VehicleSection form={form} />
      <PaySection
        form={form}
        focusedField={focusedField}
        clientNames={recentValues.clientNames}
      />
      <DiscardGuard
        editor={editor}
        isInitiallyDirty={source.type === 'unsaved'}
        onDiscard={discard}
      />
    </ScrollBody>
  );
}
