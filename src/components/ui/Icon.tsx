import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useTheme} from './theme/ThemeProvider';
import type {ColorToken} from './theme/tokens';

interface IconProps {
  as: LucideIcon;
  color?: ColorToken;
  size?: number;
}

/** Decorative. The adjacent text or the enclosing control provides the accessible name. */
export function Icon({
  as: Glyph,
  color = 'foreground',
  size = 22,
}: IconProps): ReactElement {
  const {palette} = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={palette[color]} size={size} />
    </View>
  );
}
