import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {Input, type InputProps} from '@/components/ui/Input';
import {Field} from './Field';
import {type KeyboardKind, KEYBOARDS} from './keyboards';
import {type TextFieldOptions, useTextField} from './useTextField';

export interface TextFieldProps<Values extends FieldValues>
  extends
    TextFieldOptions<Values>,
    Pick<
      InputProps,
      | 'placeholder'
      | 'multiline'
      | 'leading'
      | 'trailing'
      | 'autoFocus'
      | 'onChange'
      | 'onFocus'
      | 'onBlur'
    > {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  keyboard: KeyboardKind;
  warning?: string;
}

export function TextField<Values extends FieldValues>({
  form,
  name,
  nextName,
  label,
  isLabelHidden,
  keyboard,
  warning,
  ...props
}: TextFieldProps<Values>): ReactElement {
  const {inputProps, error} = useTextField({form, name, nextName});
  return (
    <Field
      label={isLabelHidden ? undefined : label}
      error={error}
      warning={warning}>
      <Input
        aria-label={label}
        isInvalid={error !== undefined}
        {...KEYBOARDS[keyboard]}
        {...inputProps}
        {...props}
      />
    </Field>
  );
}
