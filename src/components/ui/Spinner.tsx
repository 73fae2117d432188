import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {useTheme} from './theme/ThemeProvider';
import type {ColorToken} from './theme/tokens';

interface SpinnerProps {
  color?: ColorToken;
  size?: 'small' | 'large';
}

export function Spinner({
  color = 'primary',
  size = 'small',
}: SpinnerProps): ReactElement {
  const {palette} = useTheme();
  return (
    <ActivityIndicator
      aria-label="Working"
      color={palette[color]}
      size={size}
    />
  );
}
