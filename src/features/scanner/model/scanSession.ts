import {createStore, type StoreApi} from 'zustand/vanilla';
import type {ScanMode} from '@/entities/reading/model/readScan';
import {
  type RecognitionServices,
  recognizeImage,
} from '@/entities/reading/model/recognizeImage';
import type {PlainDate} from '@/shared/lib/plainDate';
import type {CameraHandle} from '@/shared/services/camera';
import {addFrame, EMPTY_SCAN_RESULTS, type ScanResults} from './scanResults';

/** The pause before each frame, in which the camera focuses. */
const FRAME_DELAY_MS = 250;
/** A capture fails occasionally, for example while the camera reconfigures. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 3;

/** Owns the files of its frames. A frame that finishes after its `signal` aborts is discarded. */
export interface ScanSession {
  results: StoreApi<ScanResults>;
  /** Adds the image as one frame. The caller removes `imagePath`. */
  scanImage(imagePath: string, signal: AbortSignal): Promise<void>;
  /** Scans one frame after another until `signal` aborts. Rejects after repeated failures. */
  scanCamera(camera: CameraHandle, signal: AbortSignal): Promise<void>;
  /** Clears the results and removes the retained frame. */
  clearResults(): Promise<void>;
}

export function createScanSession(
  services: RecognitionServices,
  mode: ScanMode,
  today: PlainDate,
): ScanSession {
  const {fileSystem} = services;
  const results = createStore(() => EMPTY_SCAN_RESULTS);

  function getRetainedPath(): string | undefined {
    return results.getState().receipt?.imagePath;
  }

  async function removeUnlessRetained(path: string | undefined): Promise<void> {
    if (path !== undefined && path !== getRetainedPath()) {
      await fileSystem.removePath(path);
    }
  }

  async function setResults(nextResults: ScanResults): Promise<void> {
    const previousPath = getRetainedPath();
    results.setState(nextResults);
    await removeUnlessRetained(previousPath);
  }

  async function scanImage(
    imagePath: string,
    signal: AbortSignal,
  ): Promise<void> {
    const image = await recognizeImage(services, imagePath);
    try {
      if (!signal.aborted) {
        await setResults(addFrame(results.getState(), image, mode, today));
      }
    } finally {
      await removeUnlessRetained(image.path);
    }
  }

  async function scanCamera(
    camera: CameraHandle,
    signal: AbortSignal,
  ): Promise<void> {
    let failureCount = 0;
    await waitForNextFrame();
    while (!signal.aborted) {
      try {
        const capturePath = await camera.capturePhoto();
        await scanImage(capturePath, signal).finally(() =>
          fileSystem.removePath(capturePath),
        );
        failureCount = 0;
      } catch (error) {
        failureCount += 1;
        if (failureCount === MAX_CONSECUTIVE_FAILURE_COUNT) {
          throw error;
        }
      }
      await waitForNextFrame();
    }
  }

  return {
    results,
    scanImage,
    scanCamera,
    clearResults: () => setResults(EMPTY_SCAN_RESULTS),
  };
}

function waitForNextFrame(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, FRAME_DELAY_MS));
}
