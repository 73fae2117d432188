import {confirmFigures} from '@/entities/payslip/model/payslipCommands';
import {deletePayslip} from '@/entities/payslip/model/payslipRepository';
import {useDatabase} from '@/shared/db/useDatabaseQuery';
import type {ScreenProps} from '@/shared/lib/navigation';
import {requestConfirmation} from '@/shared/ui/confirmation';
import {type EditorForm, useEditorForm} from '@/shared/ui/form/useEditorForm';
import {type Action, useAction} from '@/shared/ui/useAction';
import {
  getPayslipFormValues,
  parsePayslipForm,
  payslipFormSchema,
  type PayslipFormValues,
} from './payslipForm';

interface PayslipEditor {
  editor: EditorForm<PayslipFormValues>;
  save: Action;
  remove: Action;
}

export function usePayslipEditor({
  navigation,
  route,
}: ScreenProps<'PayslipEditor'>): PayslipEditor {
  const {payslip} = route.params;
  const database = useDatabase();
  const editor = useEditorForm(
    payslipFormSchema,
    getPayslipFormValues(payslip),
  );

  async function saveFigures(values: PayslipFormValues): Promise<void> {
    await confirmFigures(database, payslip.id, parsePayslipForm(values));
    editor.isFinishedRef.current = true;
    // Replaces this screen if the detail screen is not under it.
    navigation.popTo('PayslipDetail', {payslipId: payslip.id});
  }

  async function removePayslip(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this payslip?',
      message:
        'Its document is deleted too. Your jobs stay, and no longer count as paid by it.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deletePayslip(database, payslip.id);
      editor.isFinishedRef.current = true;
      navigation.popToTop();
    }
  }

  return {
    editor,
    save: useAction(
      () => editor.submitForm(saveFigures),
      'The payslip was not saved.',
    ),
    remove: useAction(removePayslip, 'The payslip was not deleted.'),
  };
}
