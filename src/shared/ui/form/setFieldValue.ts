import type {
  FieldPath,
  FieldPathValue,
  FieldValues,
  UseFormReturn,
} from 'react-hook-form';

/** Sets a value as if the user had entered it: the form becomes dirty and the field's error clears. */
export function setFieldValue<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>(
  form: UseFormReturn<Values>,
  name: Name,
  value: FieldPathValue<Values, Name>,
): void {
  form.setValue(name, value, {shouldDirty: true});
  form.clearErrors(name);
}
