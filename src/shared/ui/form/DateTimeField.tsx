import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {Keyboard, View} from 'react-native';
import {Icon} from '@/components/ui/Icon';
import {IconButton} from '@/components/ui/IconButton';
import {Pressable} from '@/components/ui/Pressable';
import {Text} from '@/components/ui/Text';
import {formatTime, getLondonDate} from '@/shared/lib/londonTime';
import {formatDate} from '@/shared/lib/plainDate';
import {useServices} from '@/shared/services/services';
import {useDisclosure} from '../useDisclosure';
import {Field} from './Field';

const MODES = {
  date: {
    icon: Calendar,
    placeholder: 'Choose a date',
    formatValue: formatDate,
    getDefaultValue: getLondonDate,
  },
  time: {
    icon: Clock,
    placeholder: 'Choose a time',
    formatValue: String,
    getDefaultValue: formatTime,
  },
};

interface DateTimeFieldProps {
  mode: keyof typeof MODES;
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`, by `mode`. */
  value: string | null;
  error?: string;
  warning?: string;
  onChange(value: string): void;
  /** Makes the field optional. */
  onClear?(): void;
}

export function DateTimeField({
  mode,
  label,
  value,
  error,
  warning,
  onChange,
  onClear,
}: DateTimeFieldProps): ReactElement {
  const {DateTimePicker, clock} = useServices();
  const picker = useDisclosure();
  const {icon, placeholder, formatValue, getDefaultValue} = MODES[mode];
  const displayText = value ? formatValue(value) : placeholder;

  return (
    <Field label={label} error={error} warning={warning}>
      <View
        className={`flex-row items-center rounded-xl border bg-surface ${error ? 'border-danger' : 'border-outline'}`}>
        <Pressable
          aria-label={`${label}: ${displayText}`}
          className="min-h-12 flex-1 flex-row items-center gap-2 py-2 pl-3 pr-1"
          onPress={() => {
            Keyboard.dismiss();
            picker.open();
          }}>
          <Icon as={icon} color="primary" size={20} />
          <Text color={value ? 'foreground' : 'muted'} className="flex-1">
            {displayText}
          </Text>
        </Pressable>
        {onClear && value ? (
          <IconButton
            icon={X}
            label={`Clear ${label.toLowerCase()}`}
            color="muted"
            onPress={onClear}
          />
        ) : null}
      </View>
      {picker.isOpen && (
        <DateTimePicker
          mode={mode}
          label={label}
          value={value ?? getDefaultValue(clock.now())}
          onCancel={picker.close}
          onConfirm={pickedValue => {
            picker.close();
            onChange(pickedValue);
          }}
        />
      )}
    </Field>
  );
}
