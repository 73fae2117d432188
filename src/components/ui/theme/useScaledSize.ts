import {useWindowDimensions} from 'react-native';
import {useTheme} from './ThemeProvider';

/** Scales a layout size in step with text, by both the app's setting and the system's. */
export function useScaledSize(size: number): number {
  const {textScale} = useTheme();
  const {fontScale} = useWindowDimensions();
  return size * textScale * fontScale;
}
