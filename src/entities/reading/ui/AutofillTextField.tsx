import type {ReactElement} from 'react';
import {TextField, type TextFieldProps} from '@/shared/ui/form/TextField';
import {type AutofillValues, useAutofillWarning} from '../model/autofill';

/** A text field that warns about a doubtful scanned value until it is edited. */
export function AutofillTextField<Values extends AutofillValues>(
  props: Omit<TextFieldProps<Values>, 'warning'>,
): ReactElement {
  const warning = useAutofillWarning(props.form, props.name);
  return <TextField {...props} warning={warning} />;
}
