import {createPressable} from '@gluestack-ui/core/pressable/creator';
import type {ReactElement, ReactNode} from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
} from 'react-native';

const BasePressable = createPressable({Root: NativePressable});

interface PressableProps extends Omit<
  NativePressableProps,
  'children' | 'onPress'
> {
  children?: ReactNode;
  onPress(): void;
}

/** A button-role surface with pressed and disabled feedback. `onPress` receives no event. */
export function Pressable({
  className = '',
  onPress,
  ...props
}: PressableProps): ReactElement {
  return (
    <BasePressable
      role="button"
      className={`active:opacity-60 ${props.disabled ? 'opacity-40' : ''} ${className}`}
      onPress={() => onPress()}
      {...props}
    />
  );
}
