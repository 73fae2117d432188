import type {ReactElement} from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import type {ColorToken, TextVariant} from './theme/tokens';
import {useTextStyle} from './theme/useTextStyle';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

export function Text({
  variant = 'body',
  color = 'foreground',
  style,
  ...props
}: TextProps): ReactElement {
  const textStyle = useTextStyle(variant, color);
  return <NativeText style={[textStyle, style]} {...props} />;
}
