import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {type ReactElement, useEffect, useEffectEvent, useState} from 'react';
import {Platform, View} from 'react-native';
import {Button} from '@/components/ui/Button';
import {useTheme} from '@/components/ui/theme/ThemeProvider';
import type {DateTimePickerProps} from '@/shared/services/dateTimePicker';
import {Sheet} from '@/shared/ui/Sheet';

type Mode = DateTimePickerProps['mode'];

/** Values have no time zone. In UTC, no wall-clock time is skipped or repeated. */
const TIME_ZONE = 'UTC';

function parseValue(mode: Mode, value: string): Date {
  return new Date(
    mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`,
  );
}

function formatValue(mode: Mode, date: Date): string {
  const isoString = date.toISOString();
  return mode === 'date' ? isoString.slice(0, 10) : isoString.slice(11, 16);
}

function AndroidDateTimePicker({
  mode,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  // The library's component reopens the dialog, losing the selection, whenever a callback changes.
  const handleConfirm = useEffectEvent(onConfirm);
  const handleCancel = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: parseValue(mode, value),
      timeZoneName: TIME_ZONE,
      is24Hour: true,
      onValueChange: (_event, date) => handleConfirm(formatValue(mode, date)),
      onDismiss: () => handleCancel(),
      onError: () => handleCancel(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode, value]);

  return null;
}

function IosDateTimePicker({
  mode,
  label,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const {palette} = useTheme();
  const [pickedDate, setPickedDate] = useState(() => parseValue(mode, value));

  return (
    <Sheet title={label} onClose={onCancel}>
      <View className="items-center">
        <NativeDateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          locale="en-GB"
          timeZoneName={TIME_ZONE}
          accentColor={palette.primary}
          value={pickedDate}
          onValueChange={(_event, date) => setPickedDate(date)}
        />
      </View>
      <Button
        label="Done"
        onPress={() => onConfirm(formatValue(mode, pickedDate))}
      />
    </Sheet>
  );
}

export const DeviceDateTimePicker =
  Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker;
