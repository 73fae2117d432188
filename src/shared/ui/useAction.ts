import {useRef, useState} from 'react';
import {describeFailure} from '@/shared/lib/errors';
import {showToast} from './toast';

export interface Action<Args extends unknown[] = []> {
  /** Never rejects. A call made while an earlier one is running is ignored. */
  run(...args: Args): Promise<void>;
  isRunning: boolean;
}

export function showFailureToast(error: unknown, failureSummary: string): void {
  showToast({tone: 'danger', message: describeFailure(error, failureSummary)});
}

/** Wraps the task behind a button: it ignores a double tap, and shows a failure as a toast. */
export function useAction<Args extends unknown[]>(
  task: (...args: Args) => Promise<unknown>,
  failureSummary: string,
): Action<Args> {
  // A ref as well as state, because the second tap can arrive before the re-render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function run(...args: Args): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await task(...args);
    } catch (error) {
      showFailureToast(error, failureSummary);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return {run, isRunning};
}
