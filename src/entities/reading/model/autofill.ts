import {
  type FieldPath,
  get,
  type UseFormReturn,
  useWatch,
} from 'react-hook-form';

/** A value that the app put in a field: a default, or an accepted candidate. */
export interface Autofill {
  valueJson: string;
  isDoubtful: boolean;
}

/** Part of a form's values, so that an unsaved form is restored with it. */
export interface AutofillValues {
  /** By field name. */
  autofills: Record<string, Autofill>;
}

export function createAutofill(value: unknown, isDoubtful: boolean): Autofill {
  return {valueJson: JSON.stringify(value), isDoubtful};
}

/** Returns undefined if the field was never autofilled, or has been edited since. */
export function findAutofill(
  values: AutofillValues,
  name: string,
): Autofill | undefined {
  const autofill = values.autofills[name];
  return autofill?.valueJson === JSON.stringify(get(values, name))
    ? autofill
    : undefined;
}

/** Records every value as a default, which Accept all may replace. */
export function markAsDefaults<Values extends AutofillValues>(
  values: Values,
): Values {
  const {autofills, ...fieldValues} = values;
  const entries = Object.entries(fieldValues).map(([name, value]) => [
    name,
    createAutofill(value, false),
  ]);
  return {...values, autofills: Object.fromEntries(entries)};
}

/** The warning of a field that holds a doubtful candidate. The caller re-renders only when it changes. */
export function useAutofillWarning<Values extends AutofillValues>(
  form: UseFormReturn<Values>,
  name: FieldPath<Values>,
): string | undefined {
  const isDoubtful = useWatch({
    control: form.control,
    compute: (values: Values) =>
      findAutofill(values, name)?.isDoubtful ?? false,
  });
  return isDoubtful ? 'May be misread. Check it.' : undefined;
}
