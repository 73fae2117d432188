import type {AppRuntime} from '@/app/startup/appRuntime';
import type {Conditions, ConditionsStore} from '../fakes/conditions';
import {insertSampleLog, type SampleLogOptions} from '../sampleData/sampleLog';
import {type CameraSource, setCameraSource} from './cameraSource';
import {startTimer, timeNextInteraction, waitForText} from './interactionTimer';

/** What the panel, end-to-end tests and benchmarks use to control the preview. */
export interface DevApi {
  runtime: AppRuntime;
  setConditions(changes: Partial<Conditions>): void;
  setCameraSource(source: CameraSource): void;
  loadSampleLog(options: SampleLogOptions): Promise<void>;
  timeNextInteraction(text: string): Promise<number>;
  /** The time from start-up until the URL's `launchText` parameter is visible. */
  launchDurationMs: Promise<number> | null;
}

declare global {
  var platebookDev: DevApi;
}

export function createDevApi(
  runtime: AppRuntime,
  conditions: ConditionsStore,
): DevApi {
  const launchText = new URLSearchParams(location.search).get('launchText');
  const getElapsedMs = startTimer();

  return {
    runtime,
    setConditions(changes) {
      conditions.setState(changes);
      // On a phone these change outside the app, which notices on returning to the foreground.
      document.dispatchEvent(new Event('visibilitychange', {bubbles: true}));
    },
    setCameraSource,
    async loadSampleLog(options) {
      await insertSampleLog(
        await runtime.getLogbook(),
        runtime.services,
        options,
      );
    },
    timeNextInteraction,
    launchDurationMs:
      launchText === null ? null : waitForText(launchText).then(getElapsedMs),
  };
}
