import type {ReactElement} from 'react';
import {describeVehicle} from '@/entities/vehicle/model/vehicle';
import {FieldRow} from '@/shared/ui/form/FieldRow';
import {TextField} from '@/shared/ui/form/TextField';
import type {JobForm} from '../model/jobFormValues';
import {OptionalSection} from './OptionalSection';

export function VehicleSection({form}: {form: JobForm}): ReactElement {
  return (
    <OptionalSection
      form={form}
      fieldNames={['make', 'model', 'colour', 'fuel', 'year']}
      title="Vehicle details"
      placeholder="Make, model, colour, fuel and year"
      summarize={values =>
        describeVehicle({...values, year: Number(values.year) || null})
      }>
      <FieldRow>
        <TextField
          form={form}
          name="make"
          nextName="model"
          label="Make"
          keyboard="name"
        />
        <TextField
          form={form}
          name="model"
          nextName="colour"
          label="Model"
          keyboard="name"
        />
      </FieldRow>
      <FieldRow>
        <TextField
          form={form}
          name="colour"
          nextName="fuel"
          label="Colour"
          keyboard="name"
        />
        <TextField
          form={form}
          name="fuel"
          nextName="year"
          label="Fuel"
          keyboard="name"
        />
      </FieldRow>
      <TextField form={form} name="year" label="Year" keyboard="integer" />
    </OptionalSection>
  );
}
