import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Pressable} from '@/components/ui/Pressable';
import {ListRow} from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, because the platform's control is too small for a gloved thumb. */
export function SwitchRow({
  title,
  subtitle,
  isOn,
  onChange,
}: SwitchRowProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      accessibilityHint={subtitle}
      onPress={() => onChange(!isOn)}>
      <ListRow
        title={title}
        subtitle={subtitle}
        trailing={
          <View
            className={`h-8 w-[52px] justify-center rounded-full px-1 ${isOn ? 'items-end bg-primary' : 'items-start bg-outline'}`}>
            <View
              className={`h-6 w-6 rounded-full ${isOn ? 'bg-on-primary' : 'bg-on-solid'}`}
            />
          </View>
        }
      />
    </Pressable>
  );
}
