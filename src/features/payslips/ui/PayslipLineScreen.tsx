import type {ReactElement} from 'react';
import {Controller} from 'react-hook-form';
import {Text} from '@/components/ui/Text';
import type {ScreenProps} from '@/shared/lib/navigation';
import {DiscardGuard} from '@/shared/ui/form/DiscardGuard';
import {MoneyField} from '@/shared/ui/form/MoneyField';
import {SaveButton} from '@/shared/ui/form/SaveButton';
import {Screen} from '@/shared/ui/Screen';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {Section} from '@/shared/ui/Section';
import {useLineEditor} from '../model/useLineEditor';
import {DocumentButton} from './DocumentButton';
import {JobPicker} from './JobPicker';

export function PayslipLineScreen(
  props: ScreenProps<'PayslipLine'>,
): ReactElement {
  const {payslip, line} = props.route.params;
  const {editor, save} = useLineEditor(props);
  const isManual = line.kind === 'manual';
  return (
    <Screen
      title="Payslip Line"
      dismissButton="close"
      headerActions={<DocumentButton payslip={payslip} />}>
      <ScrollBody footer={<SaveButton action={save} />}>
        <Section title={isManual ? 'Linked by you' : 'On the payslip'}>
          <Text color="muted">
            {isManual
              ? 'Leave the amount empty if the job was paid in full.'
              : line.text}
          </Text>
          <MoneyField form={editor.form} name="amount" label="Amount paid" />
        </Section>
        <Controller
          control={editor.form.control}
          name="jobId"
          render={({field}) => (
            <JobPicker
              payslip={payslip}
              line={line}
              jobId={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <DiscardGuard editor={editor} />
      </ScrollBody>
    </Screen>
  );
}
