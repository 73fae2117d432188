import type {ReactElement} from 'react';
import {Card} from '@/components/ui/Card';
import {FieldRow} from '@/shared/ui/form/FieldRow';
import {TextField} from '@/shared/ui/form/TextField';
import type {JobForm} from '../model/jobFormValues';
import {CheckButton} from './CheckButton';
import {FormCheckSummary} from './FormCheckSummary';
import {RegistrationField} from './RegistrationField';

export function IdentifiersCard({form}: {form: JobForm}): ReactElement {
  return (
    <Card className="gap-3">
      <FieldRow>
        <TextField
          form={form}
          name="jobNumber"
          nextName="authCode"
          label="Job number"
          keyboard="code"
        />
        <TextField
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
      <TextField
        form={form}
        name="vin"
        nextName="pickup.text"
        label="VIN"
        keyboard="code"
      />
    </Card>
  );
}
