import {yupResolver} from '@hookform/resolvers/yup';
import {type RefObject, useRef} from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Resolver,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type {AnyObjectSchema} from 'yup';

export interface EditorForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** Set to true after a save or a delete, so that DiscardGuard lets the screen close. */
  isFinishedRef: RefObject<boolean>;
  /** Calls `save` if the form is valid. Does nothing once finished, while the screen animates out. */
  submitForm(save: (values: Values) => Promise<void>): Promise<void>;
}

/** The form state of a full-screen editor. `schema` only validates, and never transforms values. */
export function useEditorForm<Values extends FieldValues>(
  schema: AnyObjectSchema,
  defaultValues: Values,
): EditorForm<Values> {
  const form = useForm<Values>({
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver: yupResolver(
      schema,
      {strict: true},
      {raw: true},
    ) as Resolver<Values>,
  });
  const isFinishedRef = useRef(false);

  async function submitForm(
    save: (values: Values) => Promise<void>,
  ): Promise<void> {
    if (!isFinishedRef.current) {
      await form.handleSubmit(save)();
    }
  }

  return {form, isFinishedRef, submitForm};
}
