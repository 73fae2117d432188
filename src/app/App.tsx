import type {ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {ThemeProvider} from '@/components/ui/theme/ThemeProvider';
import {ServicesContext} from '@/shared/services/services';
import {RecoveryScreen} from './screens/RecoveryScreen';
import type {AppRuntime} from './startup/appRuntime';
import {Startup} from './startup/Startup';

export function App({runtime}: {runtime: AppRuntime}): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={runtime.services}>
            <ThemeProvider>
              <StatusBar barStyle="light-content" />
              <ErrorBoundary
                fallbackRender={({error, resetErrorBoundary}) => (
                  <RecoveryScreen
                    error={error}
                    onRetry={resetErrorBoundary}
                    onReplaceDatabase={runtime.replaceCorruptDatabase}
                  />
                )}>
                <Startup runtime={runtime} />
              </ErrorBoundary>
            </ThemeProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
