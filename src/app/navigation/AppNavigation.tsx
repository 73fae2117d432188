import {
  DefaultTheme,
  type InitialState,
  NavigationContainer,
} from '@react-navigation/native';
import {type ReactElement, useMemo} from 'react';
import {useTheme} from '@/components/ui/theme/ThemeProvider';
import {ConfirmationHost} from '@/shared/ui/ConfirmationHost';
import {SheetHost} from '@/shared/ui/SheetHost';
import {ToastHost} from '@/shared/ui/ToastHost';
import {RootStack} from './RootStack';

export function AppNavigation({
  initialState,
}: {
  initialState: InitialState;
}): ReactElement {
  const {palette} = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: {...DefaultTheme.colors, background: palette.page},
    }),
    [palette],
  );

  return (
    <NavigationContainer
      initialState={initialState}
      theme={theme}
      documentTitle={{enabled: false}}>
      <ToastHost>
        <SheetHost>
          <RootStack />
          <ConfirmationHost />
        </SheetHost>
      </ToastHost>
    </NavigationContainer>
  );
}
