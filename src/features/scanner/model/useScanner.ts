import {useCallback, useEffect, useState} from 'react';
import {useStore} from 'zustand';
import type {ScanMode} from '@/entities/reading/model/readScan';
import {useImageStorage} from '@/shared/files/imageStorage';
import {describeFailure} from '@/shared/lib/errors';
import {useToday} from '@/shared/lib/useNow';
import {useServices} from '@/shared/services/services';
import {useAction} from '@/shared/ui/useAction';
import type {ScanResults} from './scanResults';
import {createScanSession, type ScanSession} from './scanSession';

/** The camera frames after which a missing value is reported as not found. */
const SETTLED_FRAME_COUNT = 3;

/** One attempt at scanning. A change of mode or source starts another. */
interface Attempt {
  session: ScanSession;
  mode: ScanMode;
  /** The image picked from the library. Null when the source is the camera. */
  imagePath: string | null;
  failureMessage: string | null;
}

export interface Scanner extends Attempt {
  results: ScanResults;
  /** True once there has been time to find a value. */
  isSettled: boolean;
  /** True until the scan settles or fails. */
  isSearching: boolean;
  selectMode(mode: ScanMode): void;
  pickImage(): void;
  /** The scanner removes `imagePath` when it is done with it. */
  scanImage(imagePath: string): void;
  restartCamera(): void;
  reportFailure(error: unknown): void;
}

export function useScanner(initialMode: ScanMode): Scanner {
  const {filePicker, fileSystem, textRecognizer} = useServices();
  const storage = useImageStorage();
  const today = useToday();

  function createAttempt(mode: ScanMode, imagePath: string | null): Attempt {
    const session = createScanSession(
      {...storage, textRecognizer},
      mode,
      today,
    );
    return {session, mode, imagePath, failureMessage: null};
  }

  const [attempt, setAttempt] = useState(() =>
    createAttempt(initialMode, null),
  );
  const {session, mode, imagePath} = attempt;
  const results = useStore(session.results);
  const isSettled =
    results.frameCount >= (imagePath === null ? SETTLED_FRAME_COUNT : 1);

  const reportFailure = useCallback(
    (error: unknown) => {
      const failureMessage = describeFailure(
        error,
        imagePath === null
          ? 'The camera could not scan.'
          : 'The picture could not be read.',
      );
      setAttempt(current =>
        current.session === session ? {...current, failureMessage} : current,
      );
    },
    [session, imagePath],
  );

  useEffect(() => {
    const controller = new AbortController();
    if (imagePath !== null) {
      session.scanImage(imagePath, controller.signal).catch(reportFailure);
    }
    return () => {
      controller.abort();
      session.clearResults();
    };
  }, [session, imagePath, reportFailure]);

  useEffect(
    () => () => {
      if (imagePath !== null) {
        fileSystem.removePath(imagePath);
      }
    },
    [fileSystem, imagePath],
  );

  const pickImage = useAction(async () => {
    const [image] = await filePicker.pickImages(1);
    if (image) {
      setAttempt(createAttempt(mode, image.path));
    }
  }, 'The picture could not be opened.');

  return {
    ...attempt,
    results,
    isSettled,
    isSearching: !isSettled && attempt.failureMessage === null,
    selectMode: nextMode => setAttempt(createAttempt(nextMode, imagePath)),
    pickImage: pickImage.run,
    scanImage: path => setAttempt(createAttempt(mode, path)),
    restartCamera: () => setAttempt(createAttempt(mode, null)),
    reportFailure,
  };
}
