import type {ReactElement} from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import {useTheme} from './theme/ThemeProvider';
import type {ColorToken, TextVariant} from './theme/tokens';
import {useTextStyle} from './theme/useTextStyle';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  maxFontSizeMultiplier?: number;
}

/** `maxFontSizeMultiplier` limits the product of the app's text scale and the system's. */
export function Text({
  variant = 'body',
  color = 'foreground',
  maxFontSizeMultiplier,
  style,
  ...props
}: TextProps): ReactElement {
  const {textScale} = useTheme();
  const textStyle = useTextStyle(variant, color, maxFontSizeMultiplier);
  return (
    <NativeText
      maxFontSizeMultiplier={
        maxFontSizeMultiplier && Math.max(1, maxFontSizeMultiplier / textScale)
      }
      style={[textStyle, style]}
      {...props}
    />
  );
}
