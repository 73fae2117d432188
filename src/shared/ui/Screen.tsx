import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {ScreenHeader, type ScreenHeaderProps} from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
}

export function Screen({children, ...headerProps}: ScreenProps): ReactElement {
  return (
    <View
      className={`flex-1 ${headerProps.isOverlay ? 'bg-overlay' : 'bg-page'}`}>
      <ScreenHeader {...headerProps} />
      {children}
    </View>
  );
}
