import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {type FieldValues, useFormState} from 'react-hook-form';
import {requestConfirmation} from '../confirmation';
import type {EditorForm} from './useEditorForm';

interface DiscardGuardProps<Values extends FieldValues> {
  editor: EditorForm<Values>;
  /** True if the form opened with input that is not stored yet. */
  isInitiallyDirty?: boolean;
  onDiscard?(): void;
}

/**
 * Asks before a form with unsaved input closes, whether by button, gesture or Android's back key.
 * It is a component, so that a change of `isDirty` does not re-render the form.
 */
export function DiscardGuard<Values extends FieldValues>({
  editor,
  isInitiallyDirty = false,
  onDiscard,
}: DiscardGuardProps<Values>): null {
  const navigation = useNavigation();
  const {isDirty} = useFormState({control: editor.form.control});

  usePreventRemove(isDirty || isInitiallyDirty, async ({data}) => {
    if (editor.isFinishedRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    const isConfirmed = await requestConfirmation({
      title: 'Discard changes?',
      message: 'What you entered here has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) {
      editor.isFinishedRef.current = true;
      onDiscard?.();
      navigation.dispatch(data.action);
    }
  });

  return null;
}
