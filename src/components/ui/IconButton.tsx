import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {Icon} from './Icon';
import {Pressable} from './Pressable';
import type {ColorToken} from './theme/tokens';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  color?: ColorToken;
  isDisabled?: boolean;
  className?: string;
  onPress(): void;
}

export function IconButton({
  icon,
  label,
  color = 'primary',
  isDisabled,
  className = '',
  onPress,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      aria-label={label}
      disabled={isDisabled}
      className={`h-12 w-12 items-center justify-center rounded-full ${className}`}
      onPress={onPress}>
      <Icon as={icon} color={color} />
    </Pressable>
  );
}
