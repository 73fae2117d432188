import {createDictationController} from '@/entities/dictation/model/dictationController';
import type {DictationState} from '@/entities/dictation/model/dictationState';
import {assertEqual, type ServiceChecks} from './serviceCheck';

export const speechRecognizerChecks: ServiceChecks = {
  'opens and closes the microphone': async services => {
    const finalState = await new Promise<DictationState>(resolve => {
      const controller = createDictationController(services);
      const handle = controller.startDictation('phrase', state => {
        if (state.status === 'listening') {
          handle.stop();
        } else if (state.status === 'idle') {
          resolve(state);
        }
      });
    });
    assertEqual(finalState.errorCode, null);
  },
};
