import type {ReactElement} from 'react';
import {
  type FieldPathByValue,
  type FieldValues,
  useController,
  type UseFormReturn,
} from 'react-hook-form';
import type {ChoiceChipsProps} from '../ChoiceChips';
import {ChoiceField} from './ChoiceField';

interface ControlledChoiceFieldProps<
  Values extends FieldValues,
  Value extends string,
> extends Pick<
  ChoiceChipsProps<Value>,
  'label' | 'optionLabels' | 'optionIcons'
> {
  form: UseFormReturn<Values>;
  name: FieldPathByValue<Values, Value>;
}

/** A ChoiceField bound to one field of a form. */
export function ControlledChoiceField<
  Values extends FieldValues,
  Value extends string,
>({
  form,
  name,
  ...props
}: ControlledChoiceFieldProps<Values, Value>): ReactElement {
  const {field} = useController({control: form.control, name});
  return (
    <ChoiceField<Value>
      {...props}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
