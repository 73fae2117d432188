import type {
  BackgroundHandler,
  BackgroundTask,
} from '@/shared/services/backgroundTask';

interface FakeBackgroundTask extends BackgroundTask {
  /** Runs the handler, as the system would, if the task is enabled. */
  triggerTask(signal: AbortSignal): Promise<void>;
}

export function createFakeBackgroundTask(): FakeBackgroundTask {
  let handler: BackgroundHandler | undefined;
  let isTaskEnabled = false;

  return {
    registerHandler(newHandler) {
      handler = newHandler;
    },
    async setEnabled(isEnabled) {
      isTaskEnabled = isEnabled;
    },
    async triggerTask(signal) {
      if (isTaskEnabled) {
        await handler?.(signal);
      }
    },
  };
}
