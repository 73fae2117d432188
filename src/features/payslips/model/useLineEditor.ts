import {object} from 'yup';
import {updateLine} from '@/entities/payslip/model/payslipCommands';
import {useDatabase} from '@/shared/db/useDatabaseQuery';
import {formatPenceInput, parsePence} from '@/shared/lib/money';
import type {ScreenProps} from '@/shared/lib/navigation';
import {createParsedTextSchema} from '@/shared/lib/validation';
import {type EditorForm, useEditorForm} from '@/shared/ui/form/useEditorForm';
import {type Action, useAction} from '@/shared/ui/useAction';

interface LineFormValues {
  amount: string;
  jobId: string | null;
}

interface LineEditor {
  editor: EditorForm<LineFormValues>;
  save: Action;
}

const lineFormSchema = object({amount: createParsedTextSchema(parsePence)});

export function useLineEditor({
  navigation,
  route,
}: ScreenProps<'PayslipLine'>): LineEditor {
  const {line} = route.params;
  const database = useDatabase();
  const editor = useEditorForm<LineFormValues>(lineFormSchema, {
    amount: formatPenceInput(line.amountPence),
    jobId: line.jobId,
  });

  async function saveLine({amount, jobId}: LineFormValues): Promise<void> {
    await updateLine(database, {
      ...line,
      jobId,
      amountPence: parsePence(amount),
    });
    editor.isFinishedRef.current = true;
    navigation.goBack();
  }

  return {
    editor,
    save: useAction(
      () => editor.submitForm(saveLine),
      'The line was not saved.',
    ),
  };
}
