import path from 'node:path';
import {createWorker, OEM, type Worker} from 'tesseract.js';
import type {TextRecognizer} from '@/shared/services/textRecognizer';
import {recognizeWithTesseract} from '../fakes/tesseractLines';

/** Starts a worker for each call, so that none keeps the process alive. */
export const nodeTextRecognizer: TextRecognizer = {
  async recognizeLines(imagePath) {
    const worker = await createTesseractWorker();
    try {
      return await recognizeWithTesseract(worker, imagePath);
    } finally {
      await worker.terminate();
    }
  },
};

export function createTesseractWorker(): Promise<Worker> {
  const modelPath =
    require.resolve('@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz');
  return createWorker('eng', OEM.LSTM_ONLY, {
    langPath: path.dirname(modelPath),
    cacheMethod: 'none',
  });
}
