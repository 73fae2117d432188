import type {TextStyle} from 'react-native';
import {useTheme} from './ThemeProvider';
import {type ColorToken, type TextVariant, TYPE_SCALE} from './tokens';

export function useTextStyle(
  variant: TextVariant,
  color: ColorToken,
  maxScale = Infinity,
): TextStyle {
  const {palette, textScale} = useTheme();
  const scale = Math.min(textScale, maxScale);
  const {fontSize, lineHeight, fontWeight} = TYPE_SCALE[variant];
  return {
    color: palette[color],
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
    fontWeight,
  };
}
