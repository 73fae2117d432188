import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {Text} from '@/components/ui/Text';
import {TextField, type TextFieldProps} from './TextField';

export function MoneyField<Values extends FieldValues>(
  props: Omit<TextFieldProps<Values>, 'keyboard' | 'leading'>,
): ReactElement {
  return (
    <TextField
      keyboard="decimal"
      leading={<Text color="muted">£</Text>}
      {...props}
    />
  );
}
