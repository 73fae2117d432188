import {type ReactElement, useState} from 'react';
import {Button} from '@/components/ui/Button';
import type {DateTimePickerProps} from '@/shared/services/dateTimePicker';
import {Sheet} from '@/shared/ui/Sheet';

export function BrowserDateTimePicker({
  mode,
  label,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [pickedValue, setPickedValue] = useState(value);
  return (
    <Sheet title={label} onClose={onCancel}>
      <input
        className="date-time-input"
        type={mode}
        aria-label={`Pick a ${mode}`}
        defaultValue={value}
        onChange={event => setPickedValue(event.target.value)}
      />
      <Button
        label="Done"
        isDisabled={pickedValue === ''}
        onPress={() => onConfirm(pickedValue)}
      />
    </Sheet>
  );
}
