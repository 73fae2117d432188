import type {ReactElement} from 'react';
import {ChoiceChips, type ChoiceChipsProps} from '../ChoiceChips';
import {Field} from './Field';

export function ChoiceField<Value extends string>(
  props: ChoiceChipsProps<Value>,
): ReactElement {
  return (
    <Field label={props.label}>
      <ChoiceChips {...props} />
    </Field>
  );
}
