import modelUrl from '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz?url';
import pLimit from 'p-limit';
import {createWorker, OEM, type Worker} from 'tesseract.js';
import workerUrl from 'tesseract.js/dist/worker.min.js?url';
import coreUrl from 'tesseract.js-core/tesseract-core-simd-lstm.wasm.js?url';
import type {TextLine, TextRecognizer} from '@/shared/services/textRecognizer';
import {recognizeWithTesseract} from '../../fakes/tesseractLines';
import type {BrowserFileSystem} from './browserFileSystem';
import {prefetchAsset} from './prefetchAsset';

/** tesseract.js, served from the preview's own origin. The worker starts on first use. */
export function createBrowserTextRecognizer(
  fileSystem: BrowserFileSystem,
): TextRecognizer {
  const assetUrls = Promise.all([
    prefetchAsset(workerUrl),
    prefetchAsset(coreUrl),
    prefetchAsset(modelUrl),
  ]);
  const runExclusive = pLimit(1);
  let worker: Worker | undefined;
  // Every frame of a sample is identical, and recognizing one takes seconds.
  let lastResult: {imageBase64: string; lines: TextLine[]} | undefined;

  async function startWorker(): Promise<Worker> {
    const [workerPath, corePath, modelPath] = await assetUrls;
    // The fragments satisfy tesseract.js, which expects a `.js` suffix and appends the model's file name.
    return createWorker('eng', OEM.LSTM_ONLY, {
      workerPath,
      workerBlobURL: false,
      corePath: `${corePath}#.js`,
      langPath: `${modelPath}#`,
      cacheMethod: 'none',
    });
  }

  async function recognizeLines(imagePath: string): Promise<TextLine[]> {
    const image = fileSystem.readBlob(imagePath);
    const imageBase64 = await fileSystem.readBase64(imagePath);
    if (lastResult?.imageBase64 !== imageBase64) {
      worker ??= await startWorker();
      const lines = await recognizeWithTesseract(worker, image);
      lastResult = {imageBase64, lines};
    }
    return lastResult.lines;
  }

  return {recognizeLines: imagePath => runExclusive(recognizeLines, imagePath)};
}
