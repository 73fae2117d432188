import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from './Icon';
import {Text} from './Text';
import {type Tone, TONE_STYLES} from './theme/tokens';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}

export function Badge({label, tone, icon}: BadgeProps): ReactElement {
  const {className, color} = TONE_STYLES[tone];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-2xl px-2.5 py-1 ${className}`}>
      {icon && <Icon as={icon} color={color} size={14} />}
      <Text variant="badge" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
