import type {ReactElement} from 'react';
import type {FieldPath} from 'react-hook-form';
import {joinNonEmpty} from '@/shared/lib/text';
import {FieldRow} from '@/shared/ui/form/FieldRow';
import {MoneyField} from '@/shared/ui/form/MoneyField';
import {TextField} from '@/shared/ui/form/TextField';
import type {JobForm, JobFormValues} from '../model/jobFormValues';
import {OptionalSection} from './OptionalSection';
import {RecentNameChips} from './RecentNameChips';

interface PaySectionProps {
  form: JobForm;
  focusedField: FieldPath<JobFormValues> | undefined;
  clientNames: readonly string[];
}

export function PaySection({
  form,
  focusedField,
  clientNames,
}: PaySectionProps): ReactElement {
  return (
    <OptionalSection
      form={form}
      fieldNames={['clientName', 'fee', 'waitingFee', 'cancellationFee']}
      focusedField={focusedField}
      title="Pay"
      placeholder="Client, fee and extras, to check against your payslip"
      summarize={summarizePay}>
      <TextField
        form={form}
        name="clientName"
        nextName="fee"
        label="Client"
        keyboard="name"
      />
      <RecentNameChips
        form={form}
        name="clientName"
        recentNames={clientNames}
      />
      <MoneyField form={form} name="fee" nextName="waitingFee" label="Fee" />
      <FieldRow>
        <MoneyField
          form={form}
          name="waitingFee"
          nextName="cancellationFee"
          label="Waiting time"
        />
        <MoneyField
          form={form}
          name="cancellationFee"
          label="Cancellation fee"
        />
      </FieldRow>
    </OptionalSection>
  );
}

function summarizePay({
  clientName,
  fee,
  waitingFee,
  cancellationFee,
}: JobFormValues): string {
  return joinNonEmpty(
    [
      clientName,
      fee && `£${fee}`,
      waitingFee && `£${waitingFee} waiting`,
      cancellationFee && `£${cancellationFee} if cancelled`,
    ],
    ' · ',
  );
}
