import type {FieldPath, FieldPathValue, UseFormReturn} from 'react-hook-form';
import {setFieldValue} from '@/shared/ui/form/setFieldValue';
import {showToast} from '@/shared/ui/toast';
import {type Acceptance, isDoubtful} from './acceptance';
import {
  type Autofill,
  type AutofillValues,
  createAutofill,
  findAutofill,
} from './autofill';
import type {Candidate} from './candidate';
import {FIELD_LABELS} from './formatCandidate';

export interface FieldUpdate<Values extends AutofillValues> {
  name: FieldPath<Values>;
  value: FieldPathValue<Values, FieldPath<Values>>;
}

interface FormBinding<Values extends AutofillValues> {
  form: UseFormReturn<Values>;
  /** Returns null if the form has no field for `candidate`. */
  getFieldUpdate(candidate: Candidate): FieldUpdate<Values> | null;
  setAutofills(autofills: Record<string, Autofill>): void;
}

/** Writes accepted candidates to a form. A toast names the fields that Accept all left unchanged. */
export function fillForm<Values extends AutofillValues>(
  binding: FormBinding<Values>,
  {tapped, untapped}: Acceptance,
): void {
  const {form, getFieldUpdate, setAutofills} = binding;
  const autofills = {...form.getValues().autofills};
  const skipped: Candidate[] = [];

  for (const candidate of [...tapped, ...untapped]) {
    const update = getFieldUpdate(candidate);
    if (!update) {
      continue;
    }
    const {name, value} = update;
    const autofill = createAutofill(value, isDoubtful(candidate));
    if (tapped.includes(candidate) || isReplaceable(form, name, autofill)) {
      setFieldValue(form, name, value);
      autofills[name] = autofill;
    } else if (JSON.stringify(form.getValues(name)) !== autofill.valueJson) {
      skipped.push(candidate);
    }
  }
  setAutofills(autofills);

  if (skipped.length > 0) {
    const labels = skipped.map(({field}) => FIELD_LABELS[field]);
    showToast({
      tone: 'info',
      message: `Kept what you had in: ${labels.join(', ')}`,
      action: {
        label: 'Replace',
        onPress: () => fillForm(binding, {tapped: skipped, untapped: []}),
      },
    });
  }
}

/** A blank field is replaceable. So is an unedited autofill, unless only the replacement is doubtful. */
function isReplaceable<Values extends AutofillValues>(
  form: UseFormReturn<Values>,
  name: FieldPath<Values>,
  replacement: Autofill,
): boolean {
  if (isBlank(form.getValues(name))) {
    return true;
  }
  const current = findAutofill(form.getValues(), name);
  return (
    current !== undefined && (current.isDoubtful || !replacement.isDoubtful)
  );
}

function isBlank(value: unknown): boolean {
  if (typeof value === 'object') {
    return value === null || Object.values(value).every(isBlank);
  }
  return String(value).trim() === '';
}
