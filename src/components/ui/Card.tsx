import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {SHADOWS} from './theme/tokens';

export function Card({className = '', ...props}: ViewProps): ReactElement {
  return (
    <View
      className={`rounded-2xl bg-surface p-4 ${className}`}
      style={SHADOWS.card}
      {...props}
    />
  );
}
