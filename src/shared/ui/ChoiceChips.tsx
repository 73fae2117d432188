import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Chip} from '@/components/ui/Chip';
import {getKeys} from '@/shared/lib/object';

export interface ChoiceChipsProps<Value extends string> {
  label: string;
  /** One chip per entry, in key order. */
  optionLabels: Record<Value, string>;
  optionIcons?: Record<Value, LucideIcon>;
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
}

/** A radio group whose `label` only screen readers get. */
export function ChoiceChips<Value extends string>({
  label,
  optionLabels,
  optionIcons,
  value,
  onChange,
}: ChoiceChipsProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap gap-x-2">
      {getKeys(optionLabels).map(option => (
        <Chip
          key={option}
          role="radio"
          label={optionLabels[option]}
          icon={optionIcons?.[option]}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}
