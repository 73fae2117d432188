import Plus from 'lucide-react-native/icons/plus';
import {type ReactElement, type ReactNode, useState} from 'react';
import {
  type FieldPath,
  type FieldPathByValue,
  useFormState,
  useWatch,
} from 'react-hook-form';
import {Button} from '@/components/ui/Button';
import {Text} from '@/components/ui/Text';
import {Section} from '@/shared/ui/Section';
import type {JobForm, JobFormValues} from '../model/jobFormValues';

interface OptionalSectionProps {
  form: JobForm;
  /** The fields in `children`. An error in any of them expands the section. */
  fieldNames: FieldPathByValue<JobFormValues, string>[];
  /** The section starts expanded if this is one of `fieldNames`. */
  focusedField?: FieldPath<JobFormValues>;
  title: string;
  /** Shown while the section is collapsed and `summarize` returns an empty string. */
  placeholder: string;
  summarize(values: JobFormValues): string;
  children: ReactNode;
}

/** Keeps rarely typed fields collapsed until the driver asks for them. */
export function OptionalSection({
  form,
  fieldNames,
  focusedField,
  title,
  placeholder,
  summarize,
  children,
}: OptionalSectionProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(
    fieldNames.some(name => name === focusedField),
  );
  const summary = useWatch({control: form.control, compute: summarize});
  const formState = useFormState({control: form.control, name: fieldNames});
  const hasError = fieldNames.some(
    name => form.getFieldState(name, formState).invalid,
  );

  if (hasError && !isExpanded) {
    setIsExpanded(true);
  }
  if (isExpanded) {
    return <Section title={title}>{children}</Section>;
  }
  const buttonLabel = summary === '' ? 'Add' : 'Change';

  return (
    <Section
      title={title}
      accessory={
        <Button
          variant="link"
          icon={summary === '' ? Plus : undefined}
          label={buttonLabel}
          accessibilityLabel={`${buttonLabel} ${title.toLowerCase()}`}
          onPress={() => setIsExpanded(true)}
        />
      }>
      <Text color={summary === '' ? 'muted' : 'foreground'}>
        {summary || placeholder}
      </Text>
    </Section>
  );
}
