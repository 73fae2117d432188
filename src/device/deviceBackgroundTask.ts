import BackgroundFetch from 'react-native-background-fetch';
import type {
  BackgroundHandler,
  BackgroundTask,
} from '@/shared/services/backgroundTask';

const INTERVAL_MINUTES = 15;

export function createDeviceBackgroundTask(): BackgroundTask {
  let handler: BackgroundHandler | undefined;
  let controller: AbortController | undefined;

  async function runTask(taskId: string): Promise<void> {
    controller = new AbortController();
    try {
      await handler?.(controller.signal);
    } finally {
      BackgroundFetch.finish(taskId);
    }
  }

  function abortTask(taskId: string): void {
    controller?.abort();
    BackgroundFetch.finish(taskId);
  }

  return {
    registerHandler(newHandler) {
      handler = newHandler;
      // Android delivers both events here once the app has been closed.
      BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
        timeout ? abortTask(taskId) : runTask(taskId),
      );
    },
    async setEnabled(isEnabled) {
      if (!isEnabled) {
        await BackgroundFetch.stop();
        return;
      }
      await BackgroundFetch.configure(
        {
          minimumFetchInterval: INTERVAL_MINUTES,
          requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
          stopOnTerminate: false,
          startOnBoot: true,
          enableHeadless: true,
        },
        runTask,
        abortTask,
      );
    },
  };
}
