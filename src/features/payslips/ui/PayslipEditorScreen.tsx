import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {Controller} from 'react-hook-form';
import {Button} from '@/components/ui/Button';
import type {ScreenProps} from '@/shared/lib/navigation';
import {getKeys} from '@/shared/lib/object';
import {DateTimeField} from '@/shared/ui/form/DateTimeField';
import {DiscardGuard} from '@/shared/ui/form/DiscardGuard';
import {FieldRow} from '@/shared/ui/form/FieldRow';
import {MoneyField} from '@/shared/ui/form/MoneyField';
import {Screen} from '@/shared/ui/Screen';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {Section} from '@/shared/ui/Section';
import {usePayslipEditor} from '../model/usePayslipEditor';
import {ClientField} from './ClientField';
import {DocumentButton} from './DocumentButton';
import {ReadingNotice} from './ReadingNotice';
import {SamePeriodNotice} from './SamePeriodNotice';

const DATE_LABELS = {start: 'First day', end: 'Last day'};

export function PayslipEditorScreen(
  props: ScreenProps<'PayslipEditor'>,
): ReactElement {
  const {payslip} = props.route.params;
  const {editor, save, remove} = usePayslipEditor(props);
  const {form} = editor;
  return (
    <Screen
      title={payslip.isConfirmed ? 'Edit Payslip' : 'New Payslip'}
      dismissButton="close"
      headerActions={<DocumentButton payslip={payslip} />}>
      <ScrollBody
        footer={
          <Button
            label={payslip.isConfirmed ? 'Save' : 'Confirm'}
            className="flex-1"
            isBusy={save.isRunning}
            onPress={save.run}
          />
        }>
        {!payslip.isConfirmed && <ReadingNotice payslip={payslip} />}
        <Section title="Period worked">
          <FieldRow>
            {getKeys(DATE_LABELS).map(name => (
              <Controller
                key={name}
                control={form.control}
                name={name}
                rules={{deps: 'end'}}
                render={({field, fieldState}) => (
                  <DateTimeField
                    mode="date"
                    label={DATE_LABELS[name]}
                    value={field.value || null}
                    error={fieldState.error?.message}
                    onChange={field.onChange}
                  />
                )}
              />
            ))}
          </FieldRow>
        </Section>
        <SamePeriodNotice form={form} payslipId={payslip.id} />
        <Section title="Pay">
          <FieldRow>
            <MoneyField form={form} name="gross" nextName="net" label="Gross" />
            <MoneyField form={form} name="net" label="Net" />
          </FieldRow>
        </Section>
        <ClientField form={form} />
        <Button
          variant="dangerLink"
          icon={Trash}
          label="Delete payslip"
          onPress={remove.run}
        />
        <DiscardGuard editor={editor} />
      </ScrollBody>
    </Screen>
  );
}
