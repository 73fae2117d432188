import type {InitialState} from '@react-navigation/native';
import {type ReactElement, useEffect, useState} from 'react';
import {useErrorBoundary} from 'react-error-boundary';
import {View} from 'react-native';
import {AppNavigation} from '../navigation/AppNavigation';
import {LogbookProvider} from '../providers/LogbookProvider';
import type {AppRuntime} from './appRuntime';
import {loadLaunchState} from './launchState';
import type {Logbook} from './openLogbook';

interface Launch {
  logbook: Logbook;
  initialState: InitialState;
}

async function prepareLaunch(runtime: AppRuntime): Promise<Launch> {
  const logbook = await runtime.getLogbook();
  return {
    logbook,
    initialState: await loadLaunchState(
      logbook,
      runtime.services.keyValueStore,
    ),
  };
}

/** Opens the logbook, then shows the first screen. A failure goes to the error boundary. */
export function Startup({runtime}: {runtime: AppRuntime}): ReactElement {
  const [launch, setLaunch] = useState<Launch | null>(null);
  const {showBoundary} = useErrorBoundary();

  useEffect(() => {
    prepareLaunch(runtime).then(setLaunch, showBoundary);
  }, [runtime, showBoundary]);

  if (!launch) {
    // Continues the colour of the native launch screen.
    return <View className="flex-1 bg-header" />;
  }
  return (
    <LogbookProvider logbook={launch.logbook}>
      <AppNavigation initialState={launch.initialState} />
    </LogbookProvider>
  );
}
