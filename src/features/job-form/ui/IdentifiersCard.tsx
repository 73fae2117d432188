import type {ReactElement} from 'react';
import {Card} from '@/components/ui/Card';
import {AutofillTextField} from '@/entities/reading/ui/AutofillTextField';
import {FieldRow} from '@/shared/ui/form/FieldRow';
import type {JobForm} from '../model/jobFormValues';
import {CheckButton} from './CheckButton';
import {FormCheckSummary} from './FormCheckSummary';
import {RegistrationField} from './RegistrationField';
import {ScanFieldButton} from './ScanButtons';

export function IdentifiersCard({form}: {form: JobForm}): ReactElement {
  return (
    <Card className="gap-3">
      <FieldRow>
        <AutofillTextField
          form={form}
          name="jobNumber"
          nextName="authCode"
          label="Job number"
          placeholder="Required"
          keyboard="code"
        />
        <AutofillTextField
          form={form}
          name="authCode"
          nextName="reg"
          label="Authorisation code"
          keyboard="code"
        />
      </FieldRow>
      <RegistrationField form={form}>
        <CheckButton form={form} />
      </RegistrationField>
      <FormCheckSummary form={form} />
      <AutofillTextField
        form={form}
        name="vin"
        nextName="pickup.text"
        label="VIN"
        keyboard="code"
        trailing={<ScanFieldButton field="vin" />}
      />
    </Card>
  );
}
