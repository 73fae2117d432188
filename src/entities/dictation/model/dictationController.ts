import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import type {Services} from '@/shared/services/services';
import {
  createInitialState,
  type DictationEvent,
  type DictationMode,
  type DictationState,
  type DictationStatus,
  getNextState,
  getTimeoutMs,
} from './dictationState';
import {createSessionManager, type SessionManager} from './sessionManager';

export interface DictationHandle {
  /** Ends the dictation after the final result. */
  stop(): void;
  /** Ends the dictation at once. */
  interrupt(): void;
}

type StateListener = (state: DictationState) => void;

export interface DictationController {
  /** Interrupts the previous dictation, so that only one listens at a time. */
  startDictation(mode: DictationMode, listener: StateListener): DictationHandle;
}

export const [DictationControllerContext, useDictationController] =
  createRequiredContext<DictationController>('DictationController');

export function createDictationController({
  permissions,
  speechRecognizer,
}: Pick<Services, 'permissions' | 'speechRecognizer'>): DictationController {
  const sessionManager = createSessionManager(speechRecognizer);
  let currentHandle: DictationHandle | null = null;

  return {
    startDictation(mode, listener) {
      currentHandle?.interrupt();
      const dispatch = runStateMachine(mode, sessionManager, listener);
      permissions.requestPermission('dictation').then(
        isGranted =>
          dispatch(
            isGranted
              ? {type: 'authorized'}
              : {type: 'error', code: 'permissionDenied'},
          ),
        () => dispatch({type: 'error', code: 'failed'}),
      );
      currentHandle = {
        stop: () => dispatch({type: 'stop'}),
        interrupt: () => dispatch({type: 'interrupt'}),
      };
      return currentHandle;
    },
  };
}

/** Performs the side effects of one dictation's transitions, and returns its dispatch function. */
function runStateMachine(
  mode: DictationMode,
  sessionManager: SessionManager,
  listener: StateListener,
): (event: DictationEvent) => void {
  let state = createInitialState(mode);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function dispatch(event: DictationEvent): void {
    const previousState = state;
    state = getNextState(state, event);
    if (state === previousState) {
      return;
    }
    restartTimer();
    if (state.status !== previousState.status) {
      enterStatus(state.status);
    }
    listener(state);
  }

  function restartTimer(): void {
    clearTimeout(timer);
    const timeoutMs = getTimeoutMs(state);
    if (timeoutMs !== null) {
      timer = setTimeout(() => dispatch({type: 'timeout'}), timeoutMs);
    }
  }

  function enterStatus(status: DictationStatus): void {
    if (status === 'starting' || status === 'restarting') {
      sessionManager.startSession(dispatch);
    } else if (status === 'stopping') {
      sessionManager.stopSession();
    } else if (status === 'idle') {
      sessionManager.releaseSession();
    }
  }

  listener(state);
  return dispatch;
}
