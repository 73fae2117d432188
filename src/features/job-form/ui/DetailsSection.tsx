import type {ReactElement} from 'react';
import {Controller} from 'react-hook-form';
import {Text} from '@/components/ui/Text';
import {DictationField} from '@/entities/dictation/ui/DictationField';
import {useAutofillWarning} from '@/entities/reading/model/autofill';
import {useSetting} from '@/entities/settings/model/settings';
import {DateTimeField} from '@/shared/ui/form/DateTimeField';
import {FieldRow} from '@/shared/ui/form/FieldRow';
import {TextField} from '@/shared/ui/form/TextField';
import {Section} from '@/shared/ui/Section';
import type {JobForm} from '../model/jobFormValues';
import {CoordinatorField} from './CoordinatorField';

interface DetailsSectionProps {
  form: JobForm;
  coordinatorNames: readonly string[];
}

export function DetailsSection({
  form,
  coordinatorNames,
}: DetailsSectionProps): ReactElement {
  const driverIdPrefix = useSetting('driverIdPrefix');
  const dateWarning = useAutofillWarning(form, 'scheduledDate');
  return (
    <Section title="Details">
      <CoordinatorField form={form} recentNames={coordinatorNames} />
      <FieldRow>
        <TextField
          form={form}
          name="tradePlate"
          nextName="driverIdSuffix"
          label="Trade plate number"
          keyboard="code"
        />
        <TextField
          form={form}
          name="driverIdSuffix"
          nextName="notes"
          label="Driver-ID suffix"
          keyboard="code"
          leading={
            driverIdPrefix !== '' && (
              <Text color="muted" numberOfLines={1}>
                {driverIdPrefix}
              </Text>
            )
          }
        />
      </FieldRow>
      <Controller
        control={form.control}
        name="scheduledDate"
        render={({field}) => (
          <DateTimeField
            mode="date"
            label="Scheduled date"
            value={field.value}
            warning={dateWarning}
            onChange={field.onChange}
            onClear={() => field.onChange(null)}
          />
        )}
      />
      <DictationField
        form={form}
        name="notes"
        label="Notes"
        kind="notes"
        multiline
      />
    </Section>
  );
}
