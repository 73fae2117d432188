import {
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
  type RefCallBack,
  useController,
  type UseFormReturn,
} from 'react-hook-form';
import type {TextInputProps} from 'react-native';

export interface TextFieldOptions<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  name: FieldPathByValue<Values, string>;
  /** The field that the keyboard's Next key focuses. */
  nextName?: FieldPath<Values>;
}

interface TextFieldBinding {
  inputProps: TextInputProps & {
    ref: RefCallBack;
    value: string;
    onChangeText(text: string): void;
  };
  error: string | undefined;
}

/** Subscribes to one field, so that a keystroke re-renders only the calling component. */
export function useTextField<Values extends FieldValues>({
  form,
  name,
  nextName,
}: TextFieldOptions<Values>): TextFieldBinding {
  const {field, fieldState} = useController({control: form.control, name});
  const nextKeyProps: TextInputProps | undefined = nextName && {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  };

  function handleChangeText(text: string): void {
    // Before the first submit the form does not revalidate, so an earlier error would otherwise stay.
    if (fieldState.error) {
      form.clearErrors(name);
    }
    field.onChange(text);
  }

  return {
    inputProps: {
      ref: field.ref,
      value: field.value,
      onChangeText: handleChangeText,
      ...nextKeyProps,
    },
    error: fieldState.error?.message,
  };
}
