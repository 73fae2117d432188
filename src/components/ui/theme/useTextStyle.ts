import type {TextStyle} from 'react-native';
import {useTheme} from './ThemeProvider';
import {type ColorToken, type TextVariant, TYPE_SCALE} from './tokens';

export function useTextStyle(
  variant: TextVariant,
  color: ColorToken,
): TextStyle {
  const {palette, textScale} = useTheme();
  const {fontSize, lineHeight, fontWeight} = TYPE_SCALE[variant];
  return {
    color: palette[color],
    fontSize: fontSize * textScale,
    lineHeight: lineHeight * textScale,
    fontWeight,
  };
}
