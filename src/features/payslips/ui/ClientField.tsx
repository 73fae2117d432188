import type {ReactElement} from 'react';
import {type UseFormReturn, useWatch} from 'react-hook-form';
import {Card} from '@/components/ui/Card';
import {ChoiceField} from '@/shared/ui/form/ChoiceField';
import {setFieldValue} from '@/shared/ui/form/setFieldValue';
import type {PayslipFormValues} from '../model/payslipForm';
import {useClientNames} from '../model/payslipQueries';

/** Renders nothing for a driver who worked for one client in the period. */
export function ClientField({
  form,
}: {
  form: UseFormReturn<PayslipFormValues>;
}): ReactElement | null {
  const [start, end, clientName] = useWatch({
    control: form.control,
    name: ['start', 'end', 'clientName'],
  });
  const {data: clientNames = []} = useClientNames({start: start || end, end});
  if (clientNames.length < 2 && clientName === '') {
    return null;
  }
  return (
    <Card>
      <ChoiceField
        label="Pays the jobs of"
        optionLabels={Object.fromEntries(
          ['', ...clientNames, clientName].map(name => [
            name,
            name || 'All clients',
          ]),
        )}
        value={clientName}
        onChange={name => setFieldValue(form, 'clientName', name)}
      />
    </Card>
  );
}
