import {useEffect, useRef, useState} from 'react';
import {AbortError} from '@/shared/lib/abort';
import {describeFailure} from '@/shared/lib/errors';
import type {TaskControls} from './backupContext';

export interface BackupTaskState {
  /** From 0 to 1 while a task runs. */
  progress: number | null;
  failureMessage: string | null;
  /** Never rejects. A call made while an earlier one is running is ignored. */
  run(task: (controls: TaskControls) => Promise<void>): Promise<void>;
  cancel(): void;
}

/** Long work with progress, which the driver cancels by a button or by leaving the screen. */
export function useBackupTask(failureSummary: string): BackupTaskState {
  const controllerRef = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState<number | null>(null);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    progress,
    failureMessage,
    async run(task) {
      if (controllerRef.current) {
        return;
      }
      controllerRef.current = new AbortController();
      const {signal} = controllerRef.current;
      setFailureMessage(null);
      setProgress(0);
      try {
        // Whole percentages, so that thousands of files cause at most a hundred renders.
        await task({
          signal,
          onProgress: fraction => setProgress(Math.floor(fraction * 100) / 100),
        });
      } catch (error) {
        if (!signal.aborted && !(error instanceof AbortError)) {
          setFailureMessage(describeFailure(error, failureSummary));
        }
      } finally {
        controllerRef.current = null;
        setProgress(null);
      }
    },
    cancel: () => controllerRef.current?.abort(),
  };
}
