import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from './Icon';
import {Pressable} from './Pressable';
import {Text} from './Text';

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  role?: 'button' | 'radio' | 'checkbox';
  /** Only for the `radio` and `checkbox` roles. */
  isSelected?: boolean;
  onPress(): void;
}

/** The pill is 40 points high inside a 48-point touch target. */
export function Chip({
  label,
  icon,
  role = 'button',
  isSelected,
  onPress,
}: ChipProps): ReactElement {
  const color = isSelected ? 'on-primary' : 'foreground';
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      className="max-w-full py-1"
      onPress={onPress}>
      <View
        className={`min-h-10 min-w-12 flex-row items-center justify-center gap-1.5 rounded-3xl px-4 py-1 ${isSelected ? 'bg-primary' : 'bg-neutral-tint'}`}>
        {icon && <Icon as={icon} color={color} size={17} />}
        <Text
          variant="label"
          color={color}
          // A suggestion may be a long name. An option must be readable in full.
          numberOfLines={role === 'button' ? 1 : undefined}
          className="shrink">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
