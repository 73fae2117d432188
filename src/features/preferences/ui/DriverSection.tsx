import {type ReactElement, useState} from 'react';
import {Input} from '@/components/ui/Input';
import {Text} from '@/components/ui/Text';
import {useSetting} from '@/entities/settings/model/settings';
import {collapseWhitespace} from '@/shared/lib/text';
import {TEXT_LIMITS} from '@/shared/lib/textLimits';
import {describeExcessLength} from '@/shared/lib/validation';
import {Field} from '@/shared/ui/form/Field';
import {type KeyboardKind, KEYBOARDS} from '@/shared/ui/form/keyboards';
import {Section} from '@/shared/ui/Section';
import {useUpdateSettings} from '../model/useUpdateSettings';

export function DriverSection(): ReactElement {
  return (
    <Section title="Driver">
      <TextSetting
        name="driverName"
        label="Driver name"
        keyboard="name"
        maxLength={TEXT_LIMITS.name}
      />
      <TextSetting
        name="driverIdPrefix"
        label="Driver-ID prefix"
        keyboard="code"
        maxLength={TEXT_LIMITS.shortCode}
      />
      <Text variant="caption" color="muted">
        Both are shown on your PDFs. With a prefix like DRV-, you type only the
        rest on each job.
      </Text>
    </Section>
  );
}

interface TextSettingProps {
  name: 'driverName' | 'driverIdPrefix';
  label: string;
  keyboard: KeyboardKind;
  maxLength: number;
}

/** Saves on every keystroke, so that there is no Save button to forget. */
function TextSetting({
  name,
  label,
  keyboard,
  maxLength,
}: TextSettingProps): ReactElement {
  const storedText = useSetting(name);
  const updateSettings = useUpdateSettings();
  const [editedText, setEditedText] = useState<string | null>(null);
  const text = editedText ?? storedText;
  const error =
    text.length > maxLength ? describeExcessLength(text, maxLength) : undefined;

  function handleChangeText(nextText: string): void {
    setEditedText(nextText);
    if (nextText.length <= maxLength) {
      updateSettings({[name]: collapseWhitespace(nextText)});
    }
  }

  function handleBlur(): void {
    if (!error) {
      setEditedText(null);
    }
  }

  return (
    <Field label={label} error={error}>
      <Input
        aria-label={label}
        isInvalid={error !== undefined}
        value={text}
        {...KEYBOARDS[keyboard]}
        onChangeText={handleChangeText}
        onBlur={handleBlur}
      />
    </Field>
  );
}
